import { randomUUID } from "node:crypto";
import { type Job, LIMITS, type Photo } from "@concrete/domain";
import sharp from "sharp";
import { beforeAll, describe, expect, it, vi } from "vitest";
import { PhotoStore, PhotoStoreDown } from "../../src/infra/storage/photo-store.js";
import { START_TIME, useTestApi } from "../support/test-api.js";
import {
  addPhoto,
  blankPicture,
  photoForm,
  sheetOf,
  SMALL_PNG,
  storedPictures,
  useFirm,
  verdict,
} from "./fixtures.js";

const api = useTestApi();
const firm = useFirm(api);
let job: Job;
let path: string;

beforeAll(async () => {
  job = await firm.started();
  path = `/jobs/${job.id}/photos`;
});

async function download(photo: Photo, query = ""): Promise<Buffer> {
  const answer = await firm.dee.send("GET", `${path}/${photo.id}/file${query}`);
  expect(answer.headers.get("content-type")).toBe("image/jpeg");
  return answer.bytes;
}

async function expectRefused(body: unknown, expected: (number | string)[], headers = {}): Promise<void> {
  const before = [await storedPictures(api), await sheetOf(firm.owner, job)];
  expect(verdict(await firm.cam.send("POST", path, body, headers))).toEqual(expected);
  expect([await storedPictures(api), await sheetOf(firm.owner, job)]).toEqual(before);
}

describe("an upload", () => {
  it("records the stage, time and place that the phone stamped", async () => {
    const sent = {
      id: randomUUID(),
      stage: "pour",
      caption: "Bay 2 – côté",
      takenAt: "2026-12-01T03:00:00.000Z",
    };
    const photo = await firm.cam.post<Photo>(path, photoForm({ ...sent, lat: "-33.9", lng: "151.2" }));
    expect(photo).toMatchObject({
      ...sent,
      lat: -33.9,
      lng: 151.2,
      uploadState: "done",
      receivedAt: START_TIME,
    });
    expect(photo.storagePath).toMatch(/\.jpg$/);
    expect((await sheetOf(firm.owner, job)).photos).toContainEqual(photo);
  });

  it("takes a future time as now, and an empty part as absent", async () => {
    const photo = await firm.cam.post(
      path,
      photoForm({ takenAt: "2031-01-01T00:00:00Z", caption: "", lat: "", lng: "" }),
    );
    expect(photo).toMatchObject({ takenAt: START_TIME, caption: null, lat: null, lng: null });
  });

  it("is turned upright, stripped of EXIF and given a thumbnail of the same proportions", async () => {
    const sideways = blankPicture(1600, 1200)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: "Home address" } });
    const bytes = await sideways.jpeg().toBuffer();
    expect(bytes.includes("Home address")).toBe(true);
    const photo = await firm.cam.post<Photo>(path, photoForm({}, bytes));
    const full = await sharp(await download(photo)).metadata();
    expect([full.width, full.height, full.exif, full.orientation]).toEqual([
      1200,
      1600,
      undefined,
      undefined,
    ]);
    expect(await sharp(await download(photo, "?size=thumb")).metadata()).toMatchObject({
      width: 360,
      height: 480,
    });
  });

  it.each(["png", "webp"] as const)("serves a %s as a JPEG, whatever it was called", async (format) => {
    const photo = await firm.cam.post<Photo>(
      path,
      photoForm({}, await blankPicture().toFormat(format).toBuffer()),
    );
    expect((await sharp(await download(photo)).metadata()).format).toBe("jpeg");
  });

  it("takes a strip that is longer than a JPEG can be", async () => {
    const photo = await firm.cam.post<Photo>(
      path,
      photoForm({}, await blankPicture(70_000, 2).png().toBuffer()),
    );
    expect((await sharp(await download(photo)).metadata()).width).toBe(8192);
  });
});

describe("a refused upload leaves nothing behind", () => {
  it("when it is not a whole JPEG, PNG or WebP", async () => {
    const noise = { type: "gaussian", mean: 128, sigma: 40 } as const;
    const jpeg = await sharp({ create: { width: 400, height: 400, channels: 3, background: "grey", noise } })
      .jpeg()
      .toBuffer();
    const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>');
    const gif = await blankPicture().gif().toBuffer();
    for (const bytes of [
      Buffer.alloc(0),
      svg,
      gif,
      jpeg.subarray(0, jpeg.length / 2),
      SMALL_PNG.subarray(0, 20),
    ]) {
      await expectRefused(photoForm({}, bytes), [400, "file"]);
    }
  });

  it("when it has too many bytes or pixels", async () => {
    const padded = Buffer.concat([SMALL_PNG], LIMITS.photoBytes + 1);
    await expectRefused(photoForm({}, padded), [413, "file"]);
    const huge = await blankPicture().jpeg().toBuffer();
    const frameHeader = huge.indexOf(Buffer.from("ffc0", "hex"));
    huge.writeUInt16BE(10_001, frameHeader + 5);
    huge.writeUInt16BE(10_000, frameHeader + 7);
    await expectRefused(photoForm({}, huge), [413, "file"]);
  });

  it("when a part is wrong or missing", async () => {
    const [fileless, twoFiles] = [photoForm(), photoForm()];
    fileless.delete("file");
    twoFiles.append("file", new Blob([new Uint8Array(SMALL_PNG)]), "second.png");
    await expectRefused(fileless, [400, "file"]);
    await expectRefused(twoFiles, [400, "file"]);
    await expectRefused({ stage: "before" }, [400, "file"]);
    await expectRefused(photoForm({ stage: "after" }), [400, "stage"]);
    await expectRefused(photoForm({ lat: "95", lng: "10" }), [400, "lat"]);
    await expectRefused(photoForm({ caption: "x".repeat(501) }), [400, "caption"]);
  });

  it("when the form is cut short", async () => {
    const cut = Buffer.from(
      '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc',
    );
    await expectRefused(cut, [400], { "content-type": "multipart/form-data; boundary=x" });
    await expectRefused(cut, [400], { "content-type": "multipart/form-data" });
  });

  it("when its id is taken, and the first photo keeps its picture", async () => {
    const first = await addPhoto(firm.cam, job);
    const picture = await download(first);
    await expectRefused(photoForm({ id: first.id }, await blankPicture(20, 20).png().toBuffer()), [409]);
    expect(await download(first)).toEqual(picture);
  });

  it("when the store is down, and the same key then works", async () => {
    const key = { "Idempotency-Key": randomUUID() };
    const put = vi.spyOn(api.app.get(PhotoStore), "put").mockRejectedValue(new PhotoStoreDown(null));
    await expectRefused(photoForm(), [503], key).finally(() => put.mockRestore());
    expect((await firm.cam.send("POST", path, photoForm(), key)).status).toBe(201);
  });
});

describe("a saved photo", () => {
  it("can change its stage and caption, but not its time", async () => {
    const at = `${path}/${(await addPhoto(firm.cam, job)).id}`;
    expect(await firm.cam.patch(at, { stage: "defect", caption: "Crack" })).toMatchObject({
      stage: "defect",
      caption: "Crack",
    });
    expect(verdict(await firm.cam.send("PATCH", at, { changes: { takenAt: START_TIME } }))).toEqual([
      400,
      "takenAt",
    ]);
  });

  it("is deleted, with its files, by its author or a manager only", async () => {
    const before = await storedPictures(api);
    const [first, second] = [await addPhoto(firm.cam, job), await addPhoto(firm.cam, job)];
    expect((await firm.dee.send("DELETE", `${path}/${first.id}`)).status).toBe(403);
    await firm.cam.delete(`${path}/${first.id}`);
    await firm.owner.delete(`${path}/${second.id}`);
    expect(await storedPictures(api)).toEqual(before);
  });
});
