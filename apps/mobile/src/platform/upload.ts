import { UploadType } from "expo-file-system";

import type { Upload } from "../api/transport";
import { NetworkError, type RawResponse } from "../api/http";
import { keptFile } from "./storage/files";
import { watchForStall } from "./stall";

/** Native `fetch` takes no file parts. `File.upload` resolves for error statuses too. */
export async function uploadFile({ url, headers, fields, file, onProgress }: Upload): Promise<RawResponse> {
  const kept = keptFile(file);
  if (!kept.exists) throw new Error("This photo is no longer on this device.");
  const abort = new AbortController();
  const stall = watchForStall(() => abort.abort());
  try {
    const { status, body } = await kept.upload(url, {
      httpMethod: "POST",
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      mimeType: "image/jpeg",
      headers,
      parameters: fields,
      // A background session would wait silently for a connection, and hold up the Outbox.
      sessionType: "foreground",
      signal: abort.signal,
      onProgress: ({ bytesSent, totalBytes }) => {
        stall.moved();
        if (totalBytes > 0) onProgress(bytesSent / totalBytes);
      },
    });
    return { status, text: body };
  } catch {
    throw new NetworkError();
  } finally {
    stall.end();
  }
}
