import { expect, it } from "vitest";

import { Account } from "../scripts/sample/client.js";
import { emptyStores, serve } from "./processes.js";

const ROUNDS = 20;

it(
  `loses nothing acknowledged in ${ROUNDS} rounds of kill -9 while writing`,
  { timeout: 900_000 },
  async () => {
    const env = await emptyStores("embedded");
    let server = await serve(env);
    let owner = await Account.register(server.url);
    const acknowledged = new Map<string, string[]>();
    const restartMs = [];

    async function write(until: { killed: boolean }) {
      try {
        for (let n = 0; n < 1000; n += 1) {
          const { id } = await owner.addJob();
          acknowledged.set(id, []);
          acknowledged.get(id).push((await owner.addPhoto(id, "before")).id);
        }
      } catch (error) {
        if (!until.killed) throw error;
      }
    }

    for (let round = 0; round < ROUNDS; round += 1) {
      const until = { killed: false };
      const size = acknowledged.size;
      const writers = Promise.all([write(until), write(until), write(until)]);
      // More jobs than writers, so that a photo has been saved too; the kill comes at a different point each round.
      await expect.poll(() => acknowledged.size, { timeout: 60_000 }).toBeGreaterThan(size + 3 + (round % 5));
      until.killed = true;
      await server.stop("SIGKILL");
      await writers;
      const killedAt = Date.now();
      server = await serve(env);
      restartMs.push(Date.now() - killedAt);
      owner = owner.at(server.url);
    }

    for (const [id, photoIds] of acknowledged) {
      const stored = (await owner.get(`/jobs/${id}`)).photos.map((photo) => photo.id);
      expect(stored).toEqual(expect.arrayContaining(photoIds));
      for (const photoId of stored)
        expect(await owner.get(`/jobs/${id}/photos/${photoId}/file`)).not.toBe("");
    }
    const writes = acknowledged.size + [...acknowledged.values()].flat().length;
    console.log(`${writes} writes acknowledged; slowest restart ${Math.max(...restartMs)} ms`);
  },
);
