import { openDatabaseAsync } from "expo-sqlite";

import type { DeviceStore } from "../../offline/device-store";
import { createSqlStore } from "./sql-store";

let opening: Promise<DeviceStore> | undefined;

export function openDeviceStore(): Promise<DeviceStore> {
  opening ??= openDatabaseAsync("concrete-jobs.db").then(createSqlStore);
  return opening;
}
