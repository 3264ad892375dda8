import { type Instant, type Place, toInstant } from "@concrete/domain";
import {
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

/** EXIF writes "2027:01:06 09:30:00", in the phone's own zone unless it also gives an offset. */
function exifTime(exif: ImagePickerAsset["exif"]): number | undefined {
  const [written, offset] = [exif?.DateTimeOriginal, exif?.OffsetTimeOriginal].map((value: unknown) =>
    typeof value === "string" ? value.trim() : "",
  );
  return Date.parse(`${written?.replace(/^(\d{4}):(\d\d):(\d\d) /, "$1-$2-$3T")}${offset}`) || undefined;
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

/** Call it straight after the pick. A gallery picture never gets today's position. */
export async function placeOfPhoto({ source }: PickedPhoto): Promise<Place> {
  return source === "camera" ? currentPlace() : NO_PLACE;
}
