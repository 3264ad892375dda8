import { openDatabaseAsync } from "expo-sqlite";

import type { DeviceStore } from "./device-store-types";
import { createSqlStore } from "./sql-store";

let opening: Promise<DeviceStore> | undefined;

export function openDeviceStore(): Promise<DeviceStore> {
  opening ??= openDatabaseAsync("concrete-jobs.db").then(createSqlStore);
  return opening;
}
