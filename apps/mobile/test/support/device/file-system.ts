/** The native side of expo-file-system, in memory. It fails where the real one does. */
import type { UploadOptions, UploadResult } from "expo-file-system";

import { nativeModule, SharedObject } from "./native-module";

/** File contents by URI. */
export const disk = new Map<string, Uint8Array>();
const folders = new Set(["file:///documents/", "file:///cache/"]);

/** By default an upload reports progress in steps, and reaches the test's server with its fields as JSON. */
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

class FileSystemPath {
  constructor(readonly uri: string) {}

  validatePath(): void {
    if (!this.uri.startsWith("file:///")) throw new Error(`${this.uri} is not absolute`);
  }
}

class FileSystemDirectory extends FileSystemPath {
  create(): void {
    folders.add(this.uri.replace(/\/?$/, "/"));
  }
}

class FileSystemFile extends FileSystemPath {
  get exists(): boolean {
    return disk.has(this.uri);
  }

  get size(): number {
    return disk.get(this.uri)?.length ?? 0;
  }

  create({ overwrite = false } = {}): void {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    this.write(new Uint8Array());
  }

  write(bytes: Uint8Array, { append = false } = {}): void {
    if (!folders.has(this.uri.replace(/[^/]*$/, ""))) throw new Error(`No folder for ${this.uri}`);
    disk.set(this.uri, append ? Uint8Array.from(Buffer.concat([this.bytesSync(), bytes])) : bytes);
  }

  bytesSync(): Uint8Array {
    const bytes = disk.get(this.uri);
    if (!bytes) throw new Error(`${this.uri} does not exist`);
    return bytes;
  }

  async bytes(): Promise<Uint8Array> {
    return this.bytesSync();
  }

  delete(): void {
    if (!disk.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }

  async copy(to: FileSystemFile, options?: { overwrite?: boolean }): Promise<void> {
    to.create(options);
    to.write(this.bytesSync());
  }
}

class FileSystemUploadTask extends SharedObject {
  private onCancel?: (error: Error) => void;

  start(url: string, file: FileSystemFile, options: UploadOptions): Promise<UploadResult> {
    return new Promise((resolve, reject) => {
      this.onCancel = reject;
      const onProgress = (progress: unknown): void => this.emit("progress", progress);
      upload(url, { ...options, onProgress }, file.bytesSync()).then(resolve, reject);
    });
  }

  cancel(): void {
    this.onCancel?.(new Error("The upload was cancelled."));
  }
}

export const fileSystemModule = nativeModule({
  documentDirectory: "file:///documents/",
  cacheDirectory: "file:///cache/",
  FileSystemDirectory,
  FileSystemFile,
  FileSystemUploadTask,
});
