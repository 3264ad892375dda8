/** Replaces every native module that the data layer uses. The app's own device files run unchanged. */
import type initSqlJs from "sql.js";

import type * as Images from "./device/images";
import type * as Sqlite from "./device/sqlite";

jest.mock("expo-file-system", () => jest.requireActual<object>("./device/file-system"));
jest.mock("expo-image-manipulator", () => jest.requireActual<object>("./device/images"));
jest.mock("expo-notifications", () => jest.requireActual<object>("./device/notifications"));
jest.mock("@react-native-community/netinfo", () => jest.requireActual<object>("./device/netinfo"));
jest.mock("@sentry/react-native", () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock("expo-crypto", () => jest.requireActual<object>("node:crypto"));

jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: () =>
    jest
      .requireActual<typeof Sqlite>("./device/sqlite")
      .openMemoryDatabase(jest.requireActual<typeof initSqlJs>("sql.js/dist/sql-wasm-inline.js")),
}));

jest.mock("expo-secure-store", () => {
  const keychain = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void keychain.set(key, value),
    deleteItemAsync: async (key: string) => void keychain.delete(key),
  };
});

jest.mock("expo-sharing", () => ({
  isAvailableAsync: jest.fn(async () => true),
  shareAsync: jest.fn(async () => undefined),
}));

jest.mock("expo-haptics", () => ({
  NotificationFeedbackType: { Success: "success", Error: "error" },
  selectionAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: -33.87, longitude: 151.21 } })),
}));

jest.mock("expo-image-picker", () => {
  const { PICKED_URI, putPicture } = jest.requireActual<typeof Images>("./device/images");
  const pick = async (): Promise<object> => ({
    canceled: false,
    assets: [{ uri: putPicture(PICKED_URI, "jpeg 4032x3024") }],
  });
  return {
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
    launchCameraAsync: jest.fn(pick),
    launchImageLibraryAsync: jest.fn(pick),
  };
});
