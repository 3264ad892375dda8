import { useEffect, useRef, useState } from "react";

import type { FileType } from "../platform/file-types";
import { shareDownload } from "../platform/sharing";
import { useAttempt } from "./useAttempt";

export interface SharedFile {
  path: string;
  name: string;
  type: FileType;
}

export interface FileShare {
  /** Fetches the file, and opens the share sheet once it is whole. */
  start: (file: SharedFile) => void;
  /** The file that is being fetched, or that could not be. */
  file: SharedFile | null;
  busy: boolean;
  /** Null until the first bytes arrive. */
  percent: number | null;
  failure: string | null;
  /** Cancels the download, or puts its failure away. */
  dismiss: () => void;
}

/** The server makes a whole file before it sends any of it, and a large pack of photos takes a while. */
const MAKING_MS = 300_000;

/** One download at a time, which ends with its screen. */
export function useFileShare(): FileShare {
  const { busy, failure, run } = useAttempt();
  const [file, setFile] = useState<SharedFile | null>(null);
  const [percent, setPercent] = useState<number | null>(null);
  const download = useRef<AbortController | null>(null);
  useEffect(() => () => download.current?.abort(), []);

  const start = (wanted: SharedFile): void => {
    if (download.current) return;
    const { signal } = (download.current = new AbortController());
    const onProgress = (fraction: number): void => setPercent(Math.floor(fraction * 100));
    setFile(wanted);
    setPercent(null);
    void run(() =>
      shareDownload(wanted.path, wanted.name, wanted.type, { signal, onProgress, waitMs: MAKING_MS }).finally(
        () => (download.current = null),
      ),
    );
  };
  const dismiss = (): void => {
    download.current?.abort();
    setFile(null);
  };
  return { start, dismiss, file: busy || failure ? file : null, busy, percent, failure };
}
