import type { AlertPage } from "@concrete/domain";
import { expect, it } from "vitest";
import type { Client } from "../support/client.js";
import { useTestApi } from "../support/test-api.js";
import { useFirm } from "./fixtures.js";

const api = useTestApi();
const firm = useFirm(api);

const unreadJobs = async (client: Client) => (await client.get<AlertPage>("/alerts")).unreadJobIds.sort();

it("reads one job's alerts or all, but no later one and nobody else's", async () => {
  const { cam, dee } = firm;
  const [first, second] = [await firm.scheduled(), await firm.scheduled()];
  const throughId = (await cam.get<AlertPage>("/alerts")).items[0]?.id;
  const later = await firm.scheduled();

  await cam.send("POST", "/alerts/read", { throughId, jobId: first.id });
  expect(await unreadJobs(cam)).toEqual([second.id, later.id].sort());
  await cam.send("POST", "/alerts/read", { throughId });
  expect(await unreadJobs(cam)).toEqual([later.id]);
  expect(await unreadJobs(dee)).toHaveLength(3);
});
