import { companies } from "@concrete/database";
import type { Job, JobSheet, Photo } from "@concrete/domain";
import { Logger } from "@nestjs/common";
import { sql } from "drizzle-orm";
import { once } from "node:events";
import { mkdtemp, open, readdir, rename, rm, type FileHandle } from "node:fs/promises";
import { request } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from "vitest";
import { FolderPhotoStore } from "../src/infra/storage/folder-photo-store.js";
import { PhotoStore, PhotoStoreDown } from "../src/infra/storage/photo-store.js";
import { startServer } from "../src/server.js";
import { enterJob } from "./support/job-book.js";
import { Relay } from "./support/relay.js";
import { photoForm } from "./support/scene.js";
import { makeScratchStores } from "./support/scratch-stores.js";
import { START_TIME, TestApi, type Person } from "./support/test-api.js";

const api = new TestApi();
const relays: { DATABASE_URL?: Relay; S3_ENDPOINT?: Relay } = {};
let owner: Person;
let job: Job;

beforeAll(async () => {
  const stores = await makeScratchStores();
  for (const setting of ["DATABASE_URL", "S3_ENDPOINT"] as const) {
    const address = stores.env[setting];
    if (!address) continue;
    relays[setting] = await new Relay(new URL(address)).open();
    stores.env[setting] = relays[setting].url;
  }
  await api.start(stores);
  owner = await api.newOwner();
});
beforeEach(async () => {
  vi.spyOn(Logger.prototype, "error").mockImplementation(() => undefined);
  job = await enterJob(owner, { status: "draft" });
});
afterEach(() => vi.restoreAllMocks());
afterAll(async () => {
  await api.stop();
  Object.values(relays).forEach((relay) => relay.close());
});

const newPhoto = (): Promise<FormData> => photoForm({ stage: "before", takenAt: START_TIME });
const savedPhotos = async (): Promise<Photo[]> => (await owner.get<JobSheet>(`/jobs/${job.id}`)).photos;

async function withoutPhotoStore(work: () => Promise<void>): Promise<void> {
  if (relays.S3_ENDPOINT) return relays.S3_ENDPOINT.cutDuring(work);
  const folder = join(api.dataDir, "photos");
  await rename(folder, `${folder}-away`);
  await work().finally(() => rename(`${folder}-away`, folder));
}

describe("the photo store", () => {
  it("gives back what was put, and nothing once it is removed", async () => {
    const store = api.app.get(PhotoStore);
    await store.put("a/b/c.jpg", Buffer.from("picture"));
    expect(await store.get("a/b/c.jpg")).toEqual(Buffer.from("picture"));
    await store.remove("a/b/c.jpg");
    await store.remove("a/b/c.jpg");
    expect(await store.get("a/b/c.jpg")).toBeNull();
  });

  it("gives 503 while it is down, leaves other work alone, and takes the retry", async () => {
    const path = `/jobs/${job.id}/photos`;
    const first = await owner.post<Photo>(path, await newPhoto());
    const key = { "idempotency-key": "retried-photo" };
    await withoutPhotoStore(async () => {
      const upload = await owner.send("POST", path, await newPhoto(), key);
      expect([upload.status, upload.headers.get("retry-after")]).toEqual([503, "10"]);
      expect((await owner.send("GET", `${path}/${first.id}/file`)).status).toBe(503);
      const health = await api.nobody.send("GET", "/health/deps");
      expect(health.body).toMatchObject({ statusCode: 503, problems: [{ field: "photos" }] });
      expect(await savedPhotos()).toHaveLength(1);
    });
    await owner.post(path, await newPhoto(), key);
    expect(await savedPhotos()).toHaveLength(2);
  });

  it("keeps nothing of an upload that is cut short", async () => {
    const form = new Response(await newPhoto());
    const bytes = Buffer.from(await form.arrayBuffer());
    const put = vi.spyOn(api.app.get(PhotoStore), "put");
    const headers = { "content-type": form.headers.get("content-type") ?? "" };
    const cut = bytes.subarray(0, -100);
    expect((await owner.send("POST", `/jobs/${job.id}/photos`, cut, headers)).status).toBe(400);

    const dropped = request(`${api.url}/jobs/${job.id}/photos`, {
      method: "POST",
      headers: { ...headers, "content-length": bytes.length, authorization: `Bearer ${owner.token}` },
    });
    dropped.write(cut);
    await once(api.app.getHttpServer(), "request");
    expect(await savedPhotos()).toEqual([]);
    await once(dropped.destroy(), "error");
    expect(await savedPhotos()).toEqual([]);
    expect(put).not.toHaveBeenCalled();
  });
});

describe("a photo folder", () => {
  let root: string;
  let files: FileHandle;
  beforeEach(async () => {
    root = await mkdtemp(join(tmpdir(), "concrete-photos-"));
    const handle = await open(join(root, "probe"), "w");
    files = Object.getPrototypeOf(handle) as FileHandle;
    await handle.close();
  });
  afterEach(() => rm(root, { recursive: true }));

  it("keeps no part of a photo that did not fit on the disk", async () => {
    const store = await FolderPhotoStore.open(join(root, "photos"));
    vi.spyOn(files, "sync").mockRejectedValueOnce(Object.assign(new Error("full"), { code: "ENOSPC" }));
    await expect(store.put("a/b.jpg", Buffer.from("picture"))).rejects.toThrow(PhotoStoreDown);
    expect(await readdir(join(root, "photos"), { recursive: true })).toEqual([".incoming"]);
  });

  it("refuses a key that leads outside it", async () => {
    const store = await FolderPhotoStore.open(join(root, "photos"));
    await expect(store.get("../probe")).rejects.toThrow("inside the photo folder");
  });
});

describe("the database", () => {
  it("gives 503 when its disk is full, and takes the retry", async () => {
    const save = () =>
      owner.send("PATCH", `/jobs/${job.id}`, { changes: { notes: "Gate" } }, { "idempotency-key": "n" });
    await api.db.execute(
      sql`create function no_room() returns trigger language plpgsql as 'begin raise disk_full; end'`,
    );
    await api.db.execute(sql`create trigger no_room before update on jobs execute function no_room()`);
    expect((await save()).status).toBe(503);
    await api.db.execute(sql`drop function no_room cascade`);
    expect((await save()).body).toMatchObject({ notes: "Gate" });
  });
});

if (process.env.TEST_DATABASE_URL) {
  describe("a PostgreSQL server", () => {
    it("gives 503, not a sign-out, while it is down, and recovers", async () => {
      await relays.DATABASE_URL?.cutDuring(async () => {
        expect((await owner.send("GET", "/jobs")).status).toBe(503);
        expect((await api.nobody.send("GET", "/health")).status).toBe(200);
        const health = await api.nobody.send("GET", "/health/deps");
        expect(health.body).toMatchObject({ statusCode: 503, problems: [{ field: "database" }] });
      });
      expect((await owner.send("GET", "/jobs")).status).toBe(200);
    });

    it("loses no pooled connection when many drop in the middle of transactions", async () => {
      for (let round = 0; round < 3; round++) {
        await Promise.all(Array.from({ length: 10 }, () => api.db.execute(sql`select pg_sleep(0.02)`)));
        await relays.DATABASE_URL?.cutDuring(async () => {
          const writes = Array.from({ length: 10 }, () => api.db.transaction((tx) => tx.$count(companies)));
          expect((await Promise.allSettled(writes)).map(({ status }) => status)).not.toContain("fulfilled");
        });
      }
      expect((await owner.send("GET", "/jobs")).status).toBe(200);
    });

    it("is migrated once when several servers start together", async () => {
      const stores = await makeScratchStores();
      const servers = await Promise.all([1, 2, 3].map(() => startServer({ env: stores.env })));
      const answers = await Promise.all(servers.map(({ url }) => fetch(`${url}/health/deps`)));
      expect(answers.map(({ status }) => status)).toEqual([200, 200, 200]);
      await Promise.all(servers.map((server) => server.close()));
      await stores.remove();
    });
  });
}
