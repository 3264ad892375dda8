import type { Photo } from "@concrete/domain";
import type { ImageSource } from "expo-image";
import { useEffect, useState } from "react";

import { photoFileOf } from "../api/changes";
import { getBytes } from "../api/client";
import { photoFilePath, type PhotoSize } from "../api/jobs";
import { keptBlob } from "../platform/storage/files.web";

/** An `img` element cannot send the token, so the bytes are fetched and shown from memory. */
export function usePhotoSource(
  { id, jobId, storagePath }: Pick<Photo, "id" | "jobId" | "storagePath">,
  size: PhotoSize = "thumb",
  onError?: () => void,
): ImageSource | null {
  const path = photoFilePath({ id, jobId }, size);
  const [loaded, setLoaded] = useState<{ path: string; source: { uri: string } } | null>(null);
  const isLoaded = loaded?.path === path;

  useEffect(() => {
    if (isLoaded) return undefined;
    let isCurrent = true;
    const read = async (): Promise<void> => {
      const blob = storagePath
        ? new Blob([await getBytes(path)], { type: "image/jpeg" })
        : await keptBlob(photoFileOf(id));
      if (isCurrent) setLoaded({ path, source: { uri: URL.createObjectURL(blob) } });
    };
    read().catch(() => isCurrent && onError?.());
    return () => {
      isCurrent = false;
    };
  }, [id, isLoaded, onError, path, storagePath]);

  useEffect(() => (loaded ? () => URL.revokeObjectURL(loaded.source.uri) : undefined), [loaded]);

  return isLoaded ? loaded.source : null;
}
