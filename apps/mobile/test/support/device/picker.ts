/** The native side of expo-image-picker, after ImagePickerModule.swift and ImagePickerModule.kt. */
import { PICKED_URI, putPicture } from "./images";
import { isAndroid, nativeModule, permission } from "./native-module";

const USUAL = {
  cameraAllowed: true,
  /** With "endApp", the system ends the app while the picker is open, and the user then confirms a picture. */
  outcome: "pick" as "pick" | "cancel" | "endApp",
  exif: {} as Record<string, string>,
};

export const picker = { ...USUAL };
let pendingResult: object | null = null;

export function resetPicker(): void {
  Object.assign(picker, USUAL);
  pendingResult = null;
}

async function launch(): Promise<object> {
  if (picker.outcome === "cancel") return { canceled: true, assets: null };
  // Android's list of tags (ImagePickerConstants.kt) has no offsets.
  const exif = { ...picker.exif, ...(isAndroid && { OffsetTimeOriginal: undefined }) };
  const result = { canceled: false, assets: [{ uri: putPicture(PICKED_URI, "jpeg 4032x3024"), exif }] };
  if (picker.outcome === "pick") return result;
  pendingResult = result;
  return new Promise(() => undefined);
}

async function getPendingResultAsync(): Promise<object | null> {
  const result = pendingResult;
  pendingResult = null;
  return result;
}

export const pickerModule = nativeModule({
  requestCameraPermissionsAsync: async () => permission(picker.cameraAllowed),
  launchCameraAsync: () =>
    picker.cameraAllowed ? launch() : Promise.reject(new Error("No camera permission")),
  launchImageLibraryAsync: launch,
  ...(isAndroid && { getPendingResultAsync }),
});
