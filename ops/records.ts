import { createHash, randomBytes } from "node:crypto";
import sharp from "sharp";
import { expect } from "vitest";

import { Account } from "../scripts/sample/client.js";

export const RANGE = "from=2021-01-01&to=2021-12-31";

export async function fillCompany(url) {
  const owner = await Account.register(url, { email: "owner@example.com" });
  const crew = await owner.hire("Crew A");
  const job = {
    startAt: "2021-03-01T07:00:00+11:00",
    endAt: "2021-03-02T15:00:00+11:00",
    assigneeIds: [crew.id],
  };
  await owner.addJob({
    ...job,
    status: "completed",
    client: 'Ōtaki "North"',
    quotedPrice: "12345.50",
    signedAt: job.endAt,
    measurements: [{ label: "Path", shape: "slab", lengthM: 10, widthM: 3, depthM: 0.1 }],
    materials: [
      {
        supplier: "Readymix",
        material: "Concrete",
        unit: "m3",
        quantity: 3.4,
        deliveryAt: "2099-01-01T00:00:00Z",
      },
    ],
  });
  await owner.addJob({ ...job, quotedPrice: "100", tasks: [{ title: "Box up", assigneeId: crew.id }] });
  return owner;
}

/** Photos of a real size, which take a backup some time to copy. Answers with their ids. */
export async function addLargePhotos(owner, jobId, count) {
  const raw = { width: 1600, height: 1200, channels: 3 } as const;
  const noise = await sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
    .jpeg()
    .toBuffer();
  const ids = [];
  while (ids.length < count) ids.push((await owner.addPhoto(jobId, "before", undefined, noise)).id);
  return ids;
}

/** Every job sheet, both report files and a hash of each picture. */
export async function records(owner) {
  const { items } = await owner.get("/jobs");
  const sheets = await Promise.all(items.map((job) => owner.get(`/jobs/${job.id}`)));
  const pictures = [];
  for (const { jobId, id } of sheets.flatMap((sheet) => sheet.photos)) {
    for (const size of ["", "?size=thumb"]) {
      const answer = await fetch(`${owner.url}/jobs/${jobId}/photos/${id}/file${size}`, {
        headers: { authorization: `Bearer ${owner.token}` },
      });
      expect(answer.status).toBe(200);
      pictures.push(
        createHash("sha256")
          .update(Buffer.from(await answer.arrayBuffer()))
          .digest("hex"),
      );
    }
  }
  const files = await Promise.all(
    ["jobs", "summary"].map((name) => owner.get(`/reports/${name}.csv?${RANGE}`)),
  );
  return { sheets, pictures, files };
}
