import { type Connection, exchange, NetworkError, rawResponse, requireSuccess } from "./http";

export interface DownloadOptions {
  /** Cancels the download, which then rejects. */
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** How long the server may be silent. */
  waitMs?: number;
}

export type SaveChunk = (chunk: Uint8Array<ArrayBuffer>) => unknown;

/** A slow download may take as long as it needs, but one that stops moving is given up. */
const STALL_MS = 60_000;

/**
 * Hands a file to `save` as it arrives, and rejects unless it is ours and whole. Only the size that our
 * server states shows both: a Wi-Fi portal also responds with 200, and Android may end a cut body as if it were
 * complete (expo/expo#50213). The system's own downloader would hide that header, and a refusal's message.
 */
export async function downloadFile(
  connection: Connection,
  path: string,
  save: SaveChunk,
  { signal, onProgress, waitMs = STALL_MS }: DownloadOptions = {},
): Promise<void> {
  let saveFailure: Error | undefined;

  async function readFile(response: Response, restartDeadline: () => void): Promise<void> {
    if (!response.ok) requireSuccess(await rawResponse(response));
    const size = Number(response.headers.get("X-File-Size"));
    if (!size || !response.body) throw new NetworkError();
    const reader = response.body.getReader();
    let received = 0;
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      restartDeadline();
      try {
        save(chunk.value);
      } catch (cause) {
        saveFailure = new Error("The file could not be saved. Free some space on this device.", { cause });
        return reader.cancel();
      }
      received += chunk.value.length;
      onProgress?.(received / size);
    }
    if (received !== size) throw new NetworkError();
  }

  await exchange(connection, { method: "GET", path, signal, timeoutMs: waitMs }, readFile);
  if (saveFailure) throw saveFailure;
}
