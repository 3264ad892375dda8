/** Stands in for expo-file-system, in memory. It fails where the real one does. */
import type { UploadOptions, UploadResult } from "expo-file-system";

/** File contents by URI. */
export const disk = new Map<string, Uint8Array>();
const folders = new Set(["file:///documents", "file:///cache"]);

export const Paths = { document: "file:///documents", cache: "file:///cache" };
export const UploadType = { BINARY_CONTENT: 0, MULTIPART: 1 };

/** By default an upload reports progress in steps, and reaches the test's `fetch` with its fields as JSON. */
export const upload = jest.fn(
  async (url: string, options: UploadOptions, _bytes: Uint8Array): Promise<UploadResult> => {
    for (const bytesSent of [25, 50, 100]) options.onProgress?.({ bytesSent, totalBytes: 100 });
    const response = await fetch(url, {
      method: "POST",
      headers: options.headers,
      body: JSON.stringify(options.parameters),
    });
    return { status: response.status, body: await response.text(), headers: {} };
  },
);

export class File {
  readonly uri: string;

  constructor(...parts: string[]) {
    this.uri = parts.join("/");
  }

  get exists(): boolean {
    return disk.has(this.uri);
  }

  get parentDirectory(): { uri: string; create(): void } {
    const uri = this.uri.slice(0, this.uri.lastIndexOf("/"));
    return { uri, create: () => void folders.add(uri) };
  }

  create({ overwrite = false } = {}): void {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    this.write(new Uint8Array());
  }

  write(bytes: Uint8Array): void {
    if (!folders.has(this.parentDirectory.uri)) throw new Error(`No folder for ${this.uri}`);
    disk.set(this.uri, bytes);
  }

  bytesSync(): Uint8Array {
    const bytes = disk.get(this.uri);
    if (!bytes) throw new Error(`${this.uri} does not exist`);
    return bytes;
  }

  delete(): void {
    if (!disk.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }

  async copy(to: File, options?: { overwrite?: boolean }): Promise<void> {
    to.create(options);
    to.write(this.bytesSync());
  }

  upload(url: string, options: UploadOptions): Promise<UploadResult> {
    return upload(url, options, this.bytesSync());
  }
}
