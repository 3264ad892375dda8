import type { Place } from "@concrete/domain";
import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";

export const NO_PLACE: Place = { lat: null, lng: null };

const FIX_WAIT_MS = 8000;
const RECENT_MS = 60_000;

async function findPlace(): Promise<Place> {
  if (!(await requestForegroundPermissionsAsync()).granted) return NO_PLACE;
  const { coords } =
    (await getLastKnownPositionAsync({ maxAge: RECENT_MS })) ??
    (await getCurrentPositionAsync({ accuracy: Accuracy.High }));
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Never holds up a save: with no permission or no fix in time, there are no coordinates. */
export async function currentPlace(): Promise<Place> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tooLate = new Promise<Place>((resolve) => {
    timer = setTimeout(() => resolve(NO_PLACE), FIX_WAIT_MS);
  });
  const place = await Promise.race([findPlace().catch(() => NO_PLACE), tooLate]);
  clearTimeout(timer);
  return place;
}
