import { epochMs, type Instant, isDay, type Place, toInstant } from "@concrete/domain";
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import { currentPlace, NO_PLACE } from "./location";

export type PhotoOrigin = "camera" | "gallery";

export interface PickedPhoto {
  uri: string;
  takenAt: Instant;
  source: PhotoOrigin;
}

export type PickResult =
  { outcome: "picked"; photo: PickedPhoto } | { outcome: "cancelled" } | { outcome: "refused" };

/** A camera photo that is older than this may have been taken somewhere else. */
const SAME_PLACE_MS = 5 * 60_000;

/**
 * EXIF writes "2027:01:06 09:30:00", in the phone's own zone unless it also gives an offset. A camera
 * with no clock writes zeros, which Hermes would read as the year -1.
 */
function exifTime(exif: ImagePickerAsset["exif"]): number | undefined {
  const [written = "", offset = ""] = [exif?.DateTimeOriginal, exif?.OffsetTimeOriginal].map(
    (value: unknown) => (typeof value === "string" ? value.trim() : ""),
  );
  const day = written.slice(0, 10).replaceAll(":", "-");
  if (!isDay(day)) return undefined;
  return (
    Date.parse(`${day}T${written.slice(11)}${/^[+-]\d\d:\d\d$/.test(offset) ? offset : ""}`) || undefined
  );
}

/** A gallery picture keeps the time that it was taken, when it says so. */
function takenAt({ exif, file }: ImagePickerAsset, source: PhotoOrigin): Instant {
  const recorded = source === "gallery" ? (exifTime(exif) ?? file?.lastModified) : undefined;
  return toInstant(recorded ?? Date.now());
}

/** The gallery is the system's own picker, which needs no permission. */
export async function pickPhoto(source: PhotoOrigin): Promise<PickResult> {
  if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) return { outcome: "refused" };
  const launch = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launch({ mediaTypes: ["images"], quality: 1, exif: true })).assets?.[0];
  if (!asset) return { outcome: "cancelled" };
  return { outcome: "picked", photo: { uri: asset.uri, takenAt: takenAt(asset, source), source } };
}

/** Android may end the app while its camera or gallery is open. This gives that pick's photo, once. */
export async function pendingPhoto(source: PhotoOrigin, openedAt: Instant): Promise<PickedPhoto | null> {
  const result = await getPendingResultAsync();
  const asset = result && "assets" in result ? result.assets?.[0] : undefined;
  if (!asset) return null;
  return { uri: asset.uri, takenAt: toInstant(exifTime(asset.exif) ?? epochMs(openedAt)), source };
}

/** Call it straight after the pick. A gallery picture never gets today's position. */
export async function placeOfPhoto({ source, takenAt }: PickedPhoto): Promise<Place> {
  return source === "camera" && Date.now() - epochMs(takenAt) < SAME_PLACE_MS ? currentPlace() : NO_PLACE;
}
