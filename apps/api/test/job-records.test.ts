import { measurements, photos } from "@concrete/database";
import { type Job, LIMITS, type Photo } from "@concrete/domain";
import { eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { beforeAll, describe, expect, it, vi } from "vitest";

import { PhotoStore, PhotoStoreDown } from "../src/infra/storage/photo-store.js";
import { pictureAllowance, printPicture } from "../src/modules/records/print-picture.js";
import { copyJob } from "./support/copy-job.js";
import { addOrder, at, days, enterJob, type JobEntry, TRENCH } from "./support/job-book.js";
import { CAN_READ_FILES, readPdf } from "./support/read-files.js";
import { type Person, useTestApi } from "./support/test-api.js";

const api = useTestApi({ now: at("02-03 08:00") });
const JANUARY = "/reports/records.pdf?from=2027-01-01&to=2027-01-31";
const COUNCIL = "Ōtaki–Kāpiti Council";
const PATH = { shape: "slab", lengthM: 90, widthM: 1.5, depthM: 0.1, wastePct: 10 } as const;
const KERB = { shape: "kerb", lengthM: 12.345, widthM: 0.3, depthM: 0.2, wastePct: 10 } as const;

let owner: Person, worker: Person, footpath: Job;

async function addPhoto(job: Job, fields: object, orientation = 1): Promise<Photo> {
  const picture = sharp({ create: { width: 64, height: 48, channels: 3, background: "grey" } });
  const form = new FormData();
  for (const [name, value] of Object.entries({ stage: "pour", takenAt: at("01-12 09:30"), ...fields }))
    form.set(name, String(value));
  form.set(
    "file",
    new Blob([new Uint8Array(await picture.withMetadata({ orientation }).jpeg().toBuffer())]),
    "a.jpg",
  );
  return worker.post(`/jobs/${job.id}/photos`, form);
}

function jobFor(client: string, entry: JobEntry = {}): Promise<Job> {
  return enterJob(owner, { ...days("01-11", "01-12"), client, assigneeIds: [worker.id], ...entry });
}

async function repeatRow(
  table: typeof photos | typeof measurements,
  id: string,
  changes: object[],
): Promise<void> {
  const [{ seq: _, ...row }] = await api.db.select().from(table).where(eq(table.id, id));
  const copies = changes.map((change) => ({ ...row, ...change, id: randomUUID() }));
  while (copies.length > 0) await api.db.insert(table).values(copies.splice(0, 500));
}

beforeAll(async () => {
  owner = await api.newOwner({ companyName: "Whānau Concrete" });
  worker = await api.newCrew(owner, "Nguyễn Thị Hường");
  footpath = await jobFor(COUNCIL, {
    status: "in_progress",
    clientRef: "004512",
    suburb: "Waikanae",
    quotedPrice: "48213.57",
    notes: "Secretnote",
    parts: [PATH, KERB, TRENCH],
  });
  await addOrder(owner, footpath, { supplier: "Secretsupplier", quantity: 77.7 });
  await owner.post(`/jobs/${footpath.id}/tasks`, { title: "Secrettask", assigneeId: worker.id, done: true });
  await addPhoto(footpath, { stage: "finish", caption: "Broom finish" }, 6);
  await addPhoto(footpath, {
    stage: "before",
    caption: "Đường cũ".normalize("NFD"),
    lat: -33.87,
    lng: 151.21,
  });
  const checklist = { "Joints done": true, "Site clean and safe": false };
  const signOff = { checklist, signedAt: at("01-12 15:05"), lat: -33.871, lng: 151.212 };
  await worker.post(`/jobs/${footpath.id}/sign-off`, signOff);
  await addPhoto(footpath, { stage: "boxing" });
  await worker.post(`/jobs/${footpath.id}/measurements`, {
    ...KERB,
    label: "Extra",
    savedAt: at("01-12 10:00"),
  });

  await jobFor(COUNCIL.toUpperCase(), { signedAt: at("01-11 15:00"), quotedPrice: "100.00" });
  await jobFor(COUNCIL, { signedAt: at("02-01 07:00"), address: "Secretfebruary" });
  await jobFor(COUNCIL, { status: "in_progress", address: "Secretunfinished" });
  await jobFor("Secretclient", { signedAt: at("01-12 15:00") });
});

describe.skipIf(!CAN_READ_FILES)("read back", () => {
  it("a job's record holds its details, quantities, sign-off and photos", async () => {
    const { text, pages, pictures } = await readPdf(owner, `/jobs/${footpath.id}/record.pdf`);
    for (const words of [
      "Whānau Concrete",
      `J-0001 Footpath 1 King St, Waikanae Client ${COUNCIL} Client ref 004512`,
      "Mon 11 Jan 2027, 7:00 am to Tue 12 Jan 2027, 3:00 pm",
      "Bay 90 × 1.5 × 0.1 m Slab 135.00 – – 13.500 –",
      "Extra Late: received after the job closed, and not counted 12.345 × 0.3 × 0.2 m Kerb – – – – –",
      "Total 135.00 12.345 – 14.241 3.125",
      "Signed off by Nguyễn Thị Hường Time Tue 12 Jan 2027, 3:05 pm Place -33.87100, 151.21200",
      "✓ Joints done ✗ Site clean and safe (not ticked)",
      "Before Đường cũ Nguyễn Thị Hường · Tue 12 Jan 2027, 9:30 am -33.87000, 151.21000 Boxing",
      "No location recorded Late: received Wed 3 Feb 2027, 8:00 am",
      "Finish Broom finish",
      `Page ${pages.length} of ${pages.length}`,
    ])
      expect(text).toContain(words);
    expect(pictures.map(({ width, height }) => `${width}×${height}`)).toEqual(["64×48", "64×48", "48×64"]);
    for (const { xPpi, yPpi } of pictures) expect(xPpi).toBe(yPpi);
  });

  it("a pack opens with the client's completed jobs, each with its page", async () => {
    const { text, pages } = await readPdf(owner, `${JANUARY}&client=otaki-kapiti council`);
    expect(text).toContain(`${COUNCIL} 2 jobs completed, 1–31 Jan 2027`);
    expect(pages[0]).toMatch(/J-0002 Footpath +11 Jan 2027[ –]+2\n[^]*Concrete not measured[^]*J-0001/);
    const page = Number(/J-0001 .* (\d+)\n/.exec(pages[0])?.[1]);
    expect(pages.findIndex((words) => words.includes("Job record J-0001"))).toBe(page - 1);
  });

  it("holds nothing private, and prices only when asked", async () => {
    await owner.post(`/jobs/${footpath.id}/review`, { outcome: "rework", note: "Secretreview" });
    for (const path of [`${JANUARY}&client=${COUNCIL}&`, `/jobs/${footpath.id}/record.pdf?`]) {
      expect((await readPdf(owner, path)).text).not.toMatch(/Secret|\$|48.?213|77\.7|rework|overrun|price/i);
      const { text } = await readPdf(owner, `${path}prices=true`);
      expect(text).toContain("Price $48,213.57 ex. tax");
      expect(text).not.toMatch(/Secret|77\.7|rework/i);
    }
  });

  it("200 photos, 200 measurements and the longest texts flow over pages", async () => {
    const wide = "W".repeat(LIMITS.textLength);
    const job = await jobFor(wide, {
      status: "in_progress",
      jobType: wide,
      address: wide,
      suburb: wide,
      clientRef: wide,
    });
    const caption = Array.from({ length: 100 }, (_, n) => `w${100 + n}`).join("\n") + ".";
    const numbered = Array.from({ length: 200 }, (_, n) => `No${n}x`);
    const photo = await addPhoto(job, { stage: "before", caption: caption.replaceAll("\n", " ") }, 6);
    await repeatRow(
      photos,
      photo.id,
      numbered.map((words) => ({ stage: "finish", caption: `Photo${words}` })),
    );
    const part = await owner.post<{ id: string }>(`/jobs/${job.id}/measurements`, { ...PATH, label: wide });
    await repeatRow(
      measurements,
      part.id,
      numbered.map((words) => ({ label: `Part${words}` })),
    );
    await worker.post(`/jobs/${job.id}/sign-off`, { checklist: {}, signedAt: at("01-12 15:00") });

    const { text, pages, pictures, reach } = await readPdf(owner, `${JANUARY}&client=${wide}&prices=true`);
    expect(text).toContain(caption.replaceAll("\n", " "));
    expect(text.match(/PhotoNo\d+x/g)).toEqual(numbered.map((words) => `Photo${words}`));
    expect(text.match(/PartNo\d+x/g)).toEqual(numbered.map((words) => `Part${words}`));
    expect(text).toContain("Total 27,135.00");
    expect(pictures).toHaveLength(201);
    for (const page of pages.filter((words) => words.includes("PartNo"))) expect(page).toContain("Poured");
    expect(reach.right).toBeLessThan(556);
    expect(reach.bottom).toBeLessThan(787);
  });

  it("marks characters that it cannot print, and says so on their page", async () => {
    const job = await jobFor("王 Homes 👍");
    const { pages } = await readPdf(owner, `/jobs/${job.id}/record.pdf`);
    expect(pages[0]).toMatch(/� Homes �[^]*Not measured[^]*Not signed off[^]*� stands for a character/);
    expect((await readPdf(owner, `/jobs/${footpath.id}/record.pdf`)).text).not.toContain("�");
  });

  it("names a lost or damaged picture as missing, beside its caption", async () => {
    const job = await jobFor("Bayside");
    const store = api.app.get(PhotoStore);
    await store.remove((await addPhoto(job, { caption: "Lost" })).storagePath);
    await store.put((await addPhoto(job, { caption: "Damaged" })).storagePath, Buffer.from("no picture"));
    await addPhoto(job, { caption: "Kept" });
    const { text, pictures } = await readPdf(owner, `/jobs/${job.id}/record.pdf`);
    expect(text).toMatch(/Picture missing.* 1 of 3 Lost .*Picture missing.* 2 of 3 Damaged .* 3 of 3 Kept/);
    expect(pictures).toHaveLength(1);
  });
});

it("a store that is down fails the request, and does not pass for lost pictures", async () => {
  const get = vi.spyOn(api.app.get(PhotoStore), "get").mockRejectedValue(new PhotoStoreDown(null));
  const { status } = await owner
    .send("GET", `/jobs/${footpath.id}/record.pdf`)
    .finally(() => get.mockRestore());
  expect(status).toBe(503);
});

it("a pack with no client, no jobs or too many says how to narrow it", async () => {
  const job = await jobFor("Busy", { signedAt: at("01-12 15:00") });
  const refusal = async (client: string): Promise<string> => {
    const { status, body } = await owner.send("GET", `${JANUARY}&client=${client}`);
    return `${status} ${body.message}`;
  };
  expect(await refusal(" ")).toMatch(/^400 Choose a client/);
  expect(await refusal("Nobody")).toBe(
    "400 No job for Nobody was signed off in 1–31 Jan 2027. Choose another range or client.",
  );
  const [photo] = await api.db.select().from(photos).where(eq(photos.jobId, job.id));
  await repeatRow(photos, photo.id, Array(LIMITS.packPhotos).fill({}));
  expect(await refusal("Busy")).toMatch(/^400 A PDF holds up to 2,000 photos.* Choose a shorter range/);
  await copyJob(
    api.db,
    job.id,
    Array.from({ length: LIMITS.packJobs }, (_, n) => ({ number: 1000 + n })),
  );
  expect(await refusal("Busy")).toMatch(/^400 A PDF holds up to 200 jobs.* Choose a shorter range/);
});

it("a cancelled pack stops reading photos, and frees the next one's turn", async () => {
  const job = await jobFor("Hasty", { signedAt: at("01-12 15:00") });
  const [photo] = await api.db.select().from(photos).where(eq(photos.jobId, job.id));
  await repeatRow(photos, photo.id, Array(1500).fill({}));
  const get = vi.spyOn(api.app.get(PhotoStore), "get");
  const cancel = new AbortController();
  const headers = { authorization: `Bearer ${owner.token}` };
  const sent = fetch(`${api.url}${JANUARY}&client=Hasty`, { headers, signal: cancel.signal }).catch(
    () => null,
  );
  await vi.waitFor(() => expect(get).toHaveBeenCalled(), { timeout: 30_000, interval: 5 });
  cancel.abort();
  await sent;
  expect((await owner.send("GET", `${JANUARY}&client=${COUNCIL}`)).status).toBe(200);
  expect(get.mock.calls.length).toBeLessThan(1500);
  get.mockRestore();
});

it("even the busiest picture fits its share of a file that can be emailed", async () => {
  const noise = { type: "gaussian", mean: 128, sigma: 90 } as const;
  const busy = await sharp({ create: { width: 800, height: 600, channels: 3, background: "grey", noise } })
    .jpeg()
    .toBuffer();
  const { jpeg, width, height } = await printPicture(busy, pictureAllowance(300));
  expect(jpeg.length * 300).toBeLessThan(19e6);
  expect(width / height).toBeCloseTo(4 / 3, 1);
});
