/**
 * Puts a fake where each library meets its native code. The libraries' own JavaScript runs, and so do the
 * app's device files. Only those whose work is all native (SQLite, images, haptics, ids, Sentry) are replaced whole.
 */
import type * as Sharing from "expo-sharing";
import { NativeModules } from "react-native";
import type initSqlJs from "sql.js";

import { datePickerModules } from "./device/date-picker";
import { documentPickerModule } from "./device/document-picker";
import { fetchModule } from "./device/fetch";
import { disk, fileSystemModule } from "./device/file-system";
import * as mockImages from "./device/images";
import { locationModule } from "./device/location";
import { nativeModule } from "./device/native-module";
import { netInfoModule } from "./device/netinfo";
import { notificationModules } from "./device/notifications";
import { pickerModule } from "./device/picker";
import { openMemoryDatabase } from "./device/sqlite";

const keychain = new Map<string, string>();

const expoModules: Record<string, object | null> = {
  ...notificationModules,
  ExpoGo: null,
  ExpoDocumentPicker: documentPickerModule,
  ExpoFetchModule: fetchModule,
  ExpoLocation: locationModule,
  ExponentImagePicker: pickerModule,
  FileSystem: fileSystemModule,
  ExpoSecureStore: nativeModule({
    getValueWithKeyAsync: async (key: string) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value: string, key: string) => void keychain.set(key, value),
    deleteValueWithKeyAsync: async (key: string) => void keychain.delete(key),
  }),
  ExpoSharing: nativeModule({
    async shareAsync(uri: string) {
      if (!disk.has(uri)) throw new Error(`${uri} cannot be read`);
    },
  }),
};

const core = jest.requireMock<{ requireNativeModule: (name: string) => object | null }>("expo-modules-core");
const inPreset = core.requireNativeModule;
core.requireNativeModule = (name) => (expoModules[name] === undefined ? inPreset(name) : expoModules[name]);
jest.doMock("expo-modules-core", () => core);
for (const [name, value] of Object.entries({ ...datePickerModules, RNCNetInfo: netInfoModule }))
  Object.defineProperty(NativeModules, name, { value });

// A phone has React Native's FormData with Expo's additions, which takes a file that is no Blob. Jest has Node.js's.
const { default: PhoneFormData } = jest.requireActual<{ default: unknown }>(
  "react-native/Libraries/Network/FormData",
);
jest
  .requireActual<{ installFormDataPatch: (form: unknown) => void }>("expo/src/winter/FormData")
  .installFormDataPatch(PhoneFormData);
Object.assign(globalThis, { FormData: PhoneFormData });

// The real function, which tests can watch.
jest.mock("expo-sharing", () => {
  const sharing = jest.requireActual<typeof Sharing>("expo-sharing");
  return { ...sharing, shareAsync: jest.fn(sharing.shareAsync) };
});

jest.mock("expo-image-manipulator", () => mockImages);
jest.mock("@sentry/react-native", () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock("expo-crypto", () => jest.requireActual<object>("node:crypto"));

let database: Promise<object> | undefined;
jest.doMock("expo-sqlite", () => ({
  openDatabaseAsync: () =>
    (database ??= openMemoryDatabase(jest.requireActual<typeof initSqlJs>("sql.js/dist/sql-wasm-inline.js"))),
}));

jest.mock("expo-haptics", () => ({
  NotificationFeedbackType: { Success: "success", Error: "error" },
  selectionAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));
