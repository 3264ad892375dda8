import type { Place } from "@concrete/domain";
import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
} from "expo-location";

import { startDeadline } from "../api/deadline";

export const NO_PLACE: Place = { lat: null, lng: null };

/** A browser's prompt can be left unanswered. */
const PROMPT_WAIT_MS = 60_000;
const FIX_WAIT_MS = 8000;
const RECENT_MS = 15_000;
/** An "approximate location" is kilometres out, and would put the evidence on another site. */
const ACCURACY_M = 100;
/** Without `maximumAge`, a browser gives its last fix however old that is. */
const FRESH_FIX = { accuracy: Accuracy.High, maximumAge: RECENT_MS };

/** Null if the work fails or takes too long. */
async function within<T>(waitMs: number, work: Promise<T>): Promise<T | null> {
  const deadline = startDeadline(waitMs);
  const result = await deadline.race(work).catch(() => null);
  deadline.clear();
  return result;
}

async function findFix(): Promise<LocationObject> {
  const recent = await getLastKnownPositionAsync({ maxAge: RECENT_MS, requiredAccuracy: ACCURACY_M });
  return recent ?? getCurrentPositionAsync(FRESH_FIX);
}

/** Never stops a save: with no permission, or no close fix in time, there are no coordinates. */
export async function currentPlace(): Promise<Place> {
  if (!(await within(PROMPT_WAIT_MS, requestForegroundPermissionsAsync()))?.granted) return NO_PLACE;
  const coords = (await within(FIX_WAIT_MS, findFix()))?.coords;
  if (!coords || (coords.accuracy ?? Infinity) > ACCURACY_M) return NO_PLACE;
  return { lat: coords.latitude, lng: coords.longitude };
}
