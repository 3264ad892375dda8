import { Readable } from "node:stream";

import { StreamableFile } from "@nestjs/common";

/** Makes the whole file first, so that its size can be stated and a failure is an error, not a short file. */
export async function fileDownload(
  fileName: string,
  type: string,
  content: AsyncIterable<string | Uint8Array>,
): Promise<StreamableFile> {
  const chunks: Buffer[] = [];
  for await (const chunk of content) chunks.push(Buffer.from(chunk));
  return new StreamableFile(Readable.from(chunks, { objectMode: false }), {
    type,
    disposition: `attachment; filename="${fileName}"`,
    length: chunks.reduce((sum, chunk) => sum + chunk.length, 0),
  });
}
