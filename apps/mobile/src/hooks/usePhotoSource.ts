import type { Photo } from "@concrete/domain";
import type { ImageSource } from "expo-image";
import { useMemo } from "react";

import { photoFileOf } from "../api/changes";
import { headersFor } from "../api/http";
import { photoFilePath, type PhotoSize } from "../api/jobs";
import { useWorkspace } from "./useSession";
import { keptFile } from "../platform/storage/files";

/** Where expo-image finds a photo: on the device until it is sent, and then on the server, with the token. */
export function usePhotoSource(
  { id, jobId, storagePath }: Pick<Photo, "id" | "jobId" | "storagePath">,
  size: PhotoSize = "thumb",
  /** Only a browser fetches the bytes itself. Here expo-image does, and reports its own failure. */
  _onError?: () => void,
): ImageSource | null {
  const { connection } = useWorkspace();
  return useMemo(
    () =>
      storagePath
        ? { uri: connection.serverUrl + photoFilePath({ id, jobId }, size), headers: headersFor(connection) }
        : { uri: keptFile(photoFileOf(id)).uri },
    [connection, id, jobId, size, storagePath],
  );
}
