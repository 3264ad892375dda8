import { randomUUID } from "node:crypto";
import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Client } from "minio";
import pg from "pg";
import type { Environment } from "../../src/settings.js";

export interface ScratchStores {
  env: Environment & { DATA_DIR: string };
  remove(): Promise<void>;
}

async function runOnServer(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

function freshBucket(): Environment {
  const { TEST_S3_ENDPOINT, TEST_S3_ACCESS_KEY, TEST_S3_SECRET_KEY } = process.env;
  if (!TEST_S3_ENDPOINT) return {};
  return {
    S3_ENDPOINT: TEST_S3_ENDPOINT,
    S3_BUCKET: `test-${randomUUID()}`,
    S3_ACCESS_KEY: TEST_S3_ACCESS_KEY,
    S3_SECRET_KEY: TEST_S3_SECRET_KEY,
  };
}

/** Settings for empty stores: a folder, or the throwaway servers at TEST_DATABASE_URL and TEST_S3_ENDPOINT. */
export async function makeScratchStores(): Promise<ScratchStores> {
  const folder = await mkdtemp(join(tmpdir(), "concrete-test-"));
  const env = { PORT: "0", DATA_DIR: folder, ...freshBucket() };
  const removeFolder = (): Promise<void> => rm(folder, { recursive: true, force: true });
  const server = process.env.TEST_DATABASE_URL;
  if (!server) return { env, remove: removeFolder };

  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await runOnServer(server, `create database ${name}`);
  return {
    env: { ...env, DATABASE_URL: Object.assign(new URL(server), { pathname: `/${name}` }).href },
    remove: async (): Promise<void> => {
      await runOnServer(server, `drop database ${name} with (force)`);
      await removeFolder();
    },
  };
}

/** The name of every file in the photo store that these settings name. */
export async function listPhotoStore(env: ScratchStores["env"]): Promise<string[]> {
  const { S3_ENDPOINT, S3_BUCKET = "", S3_ACCESS_KEY: accessKey, S3_SECRET_KEY: secretKey } = env;
  if (!S3_ENDPOINT) return readdir(env.DATA_DIR, { recursive: true });
  const { hostname, port } = new URL(S3_ENDPOINT);
  const client = new Client({ endPoint: hostname, port: Number(port), useSSL: false, accessKey, secretKey });
  return (await client.listObjectsV2(S3_BUCKET, "", true).toArray()).map(({ name }) => name);
}
