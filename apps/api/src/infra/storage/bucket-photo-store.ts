import { Client } from "minio";
import { buffer } from "node:stream/consumers";
import type { BucketSettings } from "../../settings.js";
import { withTimeout } from "../with-timeout.js";
import { orStoreDown, PhotoStore } from "./photo-store.js";

const TRANSFER_TIMEOUT_MS = 60_000;
const OPEN_TIMEOUT_MS = 30_000;

/** minio has no timeout of its own, so a silent store would stall a request for ever. */
function ask<T>(limitMs: number, work: () => Promise<T>): Promise<T> {
  return orStoreDown(() => withTimeout(limitMs, work()));
}

/** Photos in any S3-compatible store. */
export class BucketPhotoStore extends PhotoStore {
  private constructor(
    private readonly client: Client,
    private readonly bucket: string,
  ) {
    super();
  }

  /** Makes the bucket if it is not there. */
  static async open({ endpoint, bucket, ...account }: BucketSettings): Promise<BucketPhotoStore> {
    const client = new Client({
      ...account,
      endPoint: endpoint.hostname,
      port: endpoint.port ? Number(endpoint.port) : undefined,
      retryOptions: { maximumRetryCount: 3 },
      useSSL: endpoint.protocol === "https:",
    });
    await ask(OPEN_TIMEOUT_MS, async () => {
      if (await client.bucketExists(bucket)) return;
      await client.makeBucket(bucket, account.region).catch(async (error: unknown) => {
        // Another server may have made it meanwhile.
        if (!(await client.bucketExists(bucket))) throw error;
      });
    });
    return new BucketPhotoStore(client, bucket);
  }

  async put(key: string, bytes: Buffer): Promise<void> {
    await ask(TRANSFER_TIMEOUT_MS, () =>
      this.client.putObject(this.bucket, key, bytes, bytes.length, { "Content-Type": "image/jpeg" }),
    );
  }

  get(key: string): Promise<Buffer | null> {
    return ask(TRANSFER_TIMEOUT_MS, async () => {
      try {
        return await buffer(await this.client.getObject(this.bucket, key));
      } catch (error) {
        if ((error as { code?: string }).code === "NoSuchKey") return null;
        throw error;
      }
    });
  }

  remove(key: string): Promise<void> {
    return ask(TRANSFER_TIMEOUT_MS, () => this.client.removeObject(this.bucket, key));
  }

  check(): Promise<void> {
    return orStoreDown(async () => {
      if (!(await this.client.bucketExists(this.bucket))) throw new Error("The bucket is gone.");
    });
  }
}
