/** Puts the cache, the Outbox and its sender together on this device, for one user on one server. */
import { ALERTS_PATH, syncAlerts } from "../api/alerts";
import { isEvidence, type SavedChange } from "../api/changes";
import { getIfChanged, getAllPages } from "../api/client";
import { ApiError, type Connection, request } from "../api/http";
import { closedJobsPath, getUnclosedJobs, UNCLOSED_JOBS_PATH } from "../api/jobs";
import { ATTENTION_PATH, getAttention } from "../api/schedule";
import { TEAM_PATH } from "../api/team";
import { createTransport, type Transport } from "../api/transport";
import { reportCrash } from "../platform/crash-reports";
import { newId } from "../platform/ids";
import { uploadFile } from "../platform/upload";
import { openDeviceStore } from "../platform/storage/device-store";
import { removeKeptFile } from "../platform/storage/files";
import { dropOutdatedResponses } from "../offline/cache/cache-versions";
import { createDeviceClock, type DeviceClock, inServerTime } from "../offline/outbox/device-clock";
import { prefetchPaths, unsentSheetPaths } from "./needed-paths";
import { readKeptWork } from "./kept-work";
import { createOutbox } from "../offline/outbox/outbox";
import { resendLateEvidence } from "../offline/outbox/outbox-upgrade";
import { createReadCache, type ReadCache } from "../offline/cache/read-cache";
import { cacheSavedRecord } from "../offline/cache/saved-records";
import { createSender } from "../offline/outbox/sender";
import { networkStore, signedInAccount, type Workspace } from "./state";

const CLOCK_SETTING = "clock";

function transportInServerTime(connection: Connection, clock: DeviceClock): Transport {
  const transport = createTransport(connection, uploadFile);

  /** Unless that was just done, or no item carries a time. */
  async function compareClocks(items: readonly SavedChange[]): Promise<void> {
    if (clock.isFresh() || !items.some(({ change }) => isEvidence(change) || change.entity === "signOff"))
      return;
    await request(connection, { method: "GET", path: "/health" }).catch((error: unknown) => {
      if (!(error instanceof ApiError)) throw error;
    });
  }

  return {
    async send(item, onProgress) {
      await compareClocks([item]);
      return transport.send(inServerTime(item, clock.last()), onProgress);
    },
    async sendBatch(items) {
      await compareClocks(items);
      return transport.sendBatch(items.map((item) => inServerTime(item, clock.last())));
    },
  };
}

export async function openWorkspace(
  server: Connection,
  userId: string,
  onUnauthorised: () => void,
): Promise<Workspace> {
  const device = await openDeviceStore();
  const owner = userId;
  const clock = createDeviceClock(await device.readSetting(CLOCK_SETTING), (reading) => {
    device.writeSetting(CLOCK_SETTING, reading).catch(reportCrash);
  });
  const connection = { ...server, onClockOffset: clock.recordOffset };
  const outbox = createOutbox({
    storage: device.outboxOf(owner),
    removeFile: removeKeptFile,
    newId,
    readClock: clock.last,
  });
  const cache: ReadCache = createReadCache({
    storage: device.cacheOf(owner),
    read(path) {
      if (path === UNCLOSED_JOBS_PATH) return getUnclosedJobs(cache.peek(path));
      if (path === ATTENTION_PATH) return getAttention(cache.peek(path));
      if (path === ALERTS_PATH) return syncAlerts(cache.peek(path));
      return path === TEAM_PATH ? getAllPages(path) : getIfChanged(path, cache.peek(path));
    },
    async keptPaths() {
      await cache.load([UNCLOSED_JOBS_PATH]);
      const account = signedInAccount();
      const ahead = account ? prefetchPaths(account) : [];
      return [
        UNCLOSED_JOBS_PATH,
        TEAM_PATH,
        closedJobsPath(),
        ALERTS_PATH,
        ...ahead,
        ...unsentSheetPaths(outbox),
      ];
    },
    onError: reportCrash,
  });
  const sender = createSender({
    outbox,
    transport: transportInServerTime(connection, clock),
    isOnline: () => networkStore.getState().online,
    async onSent(item, savedRecord) {
      await cacheSavedRecord(cache, item.change, savedRecord);
    },
    onServerResponded: () => cache.invalidate(),
    onUnauthorised,
    onError: reportCrash,
  });
  const [keptWork] = await Promise.all([
    readKeptWork(),
    outbox.load().then(() => resendLateEvidence(outbox)),
    dropOutdatedResponses(device, owner).catch(() => cache.clear()),
  ]);
  const keptForOthers = keptWork.filter((work) => work.userId !== userId);
  return { owner, connection, cache, outbox, sender, keptForOthers };
}
