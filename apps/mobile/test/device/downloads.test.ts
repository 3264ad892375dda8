import { shareAsync } from "expo-sharing";

import type { DownloadOptions } from "../../src/api/download";
import { CSV } from "../../src/platform/file-types";
import { shareDownload } from "../../src/platform/sharing";
import { enterAs, runApp, server, settle } from "../offline/running-app";
import { cutShort, fileResponse, inPieces } from "../support/device/fetch";
import { disk } from "../support/device/file-system";

const FILE = "\uFEFFClient\r\nŌtaki Council\r\n";
const URI = "file:///cache/jobs-A-B-Council.csv";
const UNREACHABLE = expect.stringContaining("Can't reach the server") as string;

runApp();
beforeEach(async () => {
  jest.mocked(shareAsync).mockClear();
  disk.delete(URI);
  await enterAs("sharer", "manager");
});

/** Gives "shared", or the reason why not. */
async function share(reply: object, options?: DownloadOptions): Promise<string> {
  server.replies.set("GET /reports/jobs.csv", reply);
  let outcome = "still waiting";
  shareDownload("/reports/jobs.csv", "jobs A/B Council.csv", CSV, options).then(
    () => (outcome = "shared"),
    (error: Error) => (outcome = error.message),
  );
  await settle(180_000);
  return outcome;
}

/** Half of the file every 45 seconds. */
function slowly(ending: "whole" | "drop" | "stall" = "whole"): Response {
  const bytes = Buffer.from(FILE);
  const pause = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 45_000));
  return inPieces(fileResponse(FILE), async function* () {
    await pause();
    yield bytes.subarray(0, bytes.length / 2);
    await (ending === "stall" ? new Promise(() => undefined) : pause());
    if (ending === "drop") throw new Error("The network connection was lost.");
    yield bytes.subarray(bytes.length / 2);
  });
}

function expectNothingShared(): void {
  expect(shareAsync).not.toHaveBeenCalled();
  expect(disk.has(URI)).toBe(false);
}

test("a file is written byte for byte, under a safe name, and the share sheet opens on it", async () => {
  for (let times = 0; times < 2; times += 1) expect(await share(fileResponse(FILE))).toBe("shared");
  expect(Buffer.from(disk.get(URI) ?? []).toString()).toBe(FILE);
  expect(shareAsync).toHaveBeenLastCalledWith(URI, expect.objectContaining({ mimeType: "text/csv" }));
});

test("a slow file takes as long as it needs, and shows its progress", async () => {
  const onProgress = jest.fn();
  expect(await share(slowly(), { onProgress })).toBe("shared");
  expect(onProgress.mock.calls.flat()).toEqual([0, expect.closeTo(0.5, 1), 1]);
  expect(Buffer.from(disk.get(URI) ?? []).toString()).toBe(FILE);
});

test.each([
  ["is cut at once", () => cutShort(fileResponse(FILE))],
  ["is cut later", () => slowly("drop")],
  ["stalls", () => slowly("stall")],
  ["a proxy ends early", () => new Response(FILE.slice(0, 9), { headers: fileResponse(FILE).headers })],
  ["is a Wi-Fi portal's page", () => new Response("<html>Sign in to Wi-Fi</html>")],
])("a download that %s is not shared", async (_name, reply) => {
  expect(await share(reply)).toEqual(UNREACHABLE);
  expectNothingShared();
});

test("a refused export shares nothing, and says why", async () => {
  expect(await share({ statusCode: 403, message: "Managers only." })).toBe("Managers only.");
  expectNothingShared();
});

test("a cancelled download leaves nothing", async () => {
  const cancel = new AbortController();
  const onProgress = (fraction: number): void => void (fraction > 0 && cancel.abort());
  expect(await share(slowly(), { signal: cancel.signal, onProgress })).toEqual(UNREACHABLE);
  expectNothingShared();
});

test("a full phone is not blamed on the connection", async () => {
  const write = jest.spyOn(disk, "set");
  const fillUp = (): Response => {
    write.mockImplementationOnce(() => {
      throw new Error("No space left on device");
    });
    return fileResponse(FILE);
  };
  expect(await share(fillUp)).toContain("Free some space");
  expectNothingShared();
});
