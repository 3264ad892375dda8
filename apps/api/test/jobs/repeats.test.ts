import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
import { companies, idempotencyKeys, jobs } from "@concrete/database";
import { eq, sql } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { PhotoStore } from "../../src/infra/storage/photo-store.js";
import { backUp } from "../../src/operator/backup.js";
import { databaseContents } from "../support/database-contents.js";
import { useTestApi } from "../support/test-api.js";
import { blankPicture, FOOTPATH, photoForm, sheetOf, SLAB, TRUCK, useFirm } from "./fixtures.js";

const api = useTestApi();
const firm = useFirm(api);

/** Sends under one new key, as often as it is called. */
function keyed(method, path) {
  const headers = { "Idempotency-Key": randomUUID() };
  return (body?) => firm.owner.send(method, path, body, headers);
}

describe("a key that is used again", () => {
  it("is refused with another body, and changes nothing", async () => {
    const job = await firm.scheduled();
    const otherPicture = await blankPicture(9, 9).png().toBuffer();
    const at = `/jobs/${job.id}`;
    const move = (moveTo) => ({ changes: [{ jobId: job.id, moveTo }] });
    for (const [send, first, second] of [
      [keyed("POST", "/jobs"), FOOTPATH, { ...FOOTPATH, client: "Another" }],
      [keyed("POST", `${at}/measurements`), SLAB, { ...SLAB, lengthM: 11 }],
      [keyed("PATCH", at), { changes: { notes: "a" } }, { changes: { notes: "b" } }],
      [keyed("POST", `${at}/photos`), photoForm(), photoForm({ stage: "pour" })],
      [keyed("POST", `${at}/photos`), photoForm(), photoForm({}, otherPicture)],
      [keyed("POST", "/schedule/changes"), move("2027-01-18"), move("2027-01-19")],
    ]) {
      const saved = await send(first);
      expect(saved.status).toBeLessThan(300);
      const before = await databaseContents(api.db);
      expect((await send(second)).status).toBe(409);
      expect((await send(first)).body).toEqual(saved.body);
      expect(await databaseContents(api.db)).toEqual(before);
    }
  });

  it("is a repeat when only the order of fields or the phone's times differ", async () => {
    const job = await firm.started();
    const savedAt = "2027-01-10T20:00:00Z";
    const measure = keyed("POST", `/jobs/${job.id}/measurements`);
    const slab = await measure(SLAB);
    expect((await measure({ savedAt, ...Object.fromEntries(Object.entries(SLAB).reverse()) })).body).toEqual(
      slab.body,
    );
    const upload = keyed("POST", `/jobs/${job.id}/photos`);
    const photo = await upload(photoForm());
    expect((await upload(photoForm({ savedAt, takenAt: savedAt }))).body).toEqual(photo.body);
  });

  it("is a repeat when it was stored without its body's hash", async () => {
    const create = keyed("POST", "/jobs");
    const first = await create(FOOTPATH);
    await api.db.update(idempotencyKeys).set({ bodyHash: null });
    expect((await create(FOOTPATH)).body).toEqual(first.body);
  });
});

describe("the text of a deleted record", () => {
  async function backupHolds(word) {
    const archive = join(api.dataDir, `${randomUUID()}.tar.gz`);
    await backUp(api.db, api.app.get(PhotoStore), api.dataDir, archive);
    return gunzipSync(await readFile(archive))
      .toString()
      .toLowerCase()
      .includes(word.toLowerCase());
  }

  /** A draft with `word` in every text. `repeat` sends all of its writes again. */
  async function draftAbout(word) {
    const id = randomUUID();
    const at = `/jobs/${id}`;
    const texts = { jobType: word, client: word, clientRef: word, address: word, suburb: word };
    const writes = [
      [keyed("POST", "/jobs"), { id, ...texts, notes: `${word} 1`, assigneeIds: [firm.cam.id] }],
      [keyed("PATCH", at), { changes: { notes: `${word} 2` } }],
      [keyed("POST", `${at}/tasks`), { title: word, assigneeId: firm.cam.id }],
      [keyed("POST", `${at}/measurements`), { ...SLAB, label: word }],
      [keyed("POST", `${at}/materials`), { ...TRUCK, supplier: word, material: word }],
      [keyed("POST", `${at}/photos`), photoForm({ caption: word })],
    ];
    async function repeat() {
      const answers = [];
      for (const [send, body] of writes) answers.push(await send(body));
      return answers.map(({ status, body }) => [status, body.id, Object.keys(body)]);
    }
    return { id, at, repeat, first: await repeat() };
  }

  it("leaves the database with its draft, and repeats still change nothing", async () => {
    const { at, repeat, first } = await draftAbout("Wombat");
    expect(await backupHolds("Wombat")).toBe(true);
    await keyed("DELETE", at)();
    expect(await backupHolds("Wombat")).toBe(false);
    const before = await databaseContents(api.db);
    expect(await repeat()).toEqual(first);
    expect(await databaseContents(api.db)).toEqual(before);
  });

  it("leaves with the notices that quote it", async () => {
    const partner = await api.newCrew(firm.owner, "Partner");
    await firm.owner.patch(`/team/${partner.id}`, { role: "manager" });
    const { id, updatedAt } = await firm.draft();
    await partner.patch(`/jobs/${id}`, { notes: "Bilby" });
    expect((await firm.owner.patch(`/jobs/${id}`, { notes: "Dunnart" }, updatedAt)).editedBy).toBe("Partner");
    await firm.owner.delete(`/jobs/${id}`);
    expect(await backupHolds("Bilby")).toBe(false);
  });

  it("leaves with an item, while its neighbour's answer stays whole", async () => {
    const job = await firm.started();
    const path = `/jobs/${job.id}/measurements`;
    const [addKept, addGone] = [keyed("POST", path), keyed("POST", path)];
    const kept = await addKept(SLAB);
    await firm.owner.delete(`${path}/${(await addGone({ ...SLAB, label: "Numbat" })).body.id}`);
    expect(await backupHolds("Numbat")).toBe(false);
    expect((await addKept(SLAB)).body).toEqual(kept.body);
    await addGone({ ...SLAB, label: "Numbat" });
    expect((await sheetOf(firm.owner, job)).measurements).toEqual([kept.body]);
  });

  it("leaves at the first start, where an earlier version deleted the draft", async () => {
    const { id, repeat, first } = await draftAbout("Quokka");
    await api.db.delete(jobs).where(eq(jobs.id, id));
    await api.db.execute(sql`update ${companies} set figures_version = 2`);
    expect(await backupHolds("Quokka")).toBe(true);
    await api.restart();
    expect(await backupHolds("Quokka")).toBe(false);
    expect(await repeat()).toEqual(first);
  });
});
