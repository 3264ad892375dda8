/** The native side of expo-location, after LocationModule.swift and LocationModule.kt, which agree here. */
import type { LocationLastKnownOptions } from "expo-location";

import { nativeModule, permission } from "./native-module";

interface Fix {
  latitude: number;
  longitude: number;
  /** In metres. */
  accuracy: number;
}

export const ON_SITE: Fix = { latitude: -33.87, longitude: 151.21, accuracy: 8 };

const USUAL = {
  /** The user's answer to the prompt. */
  allowed: true as boolean | Promise<boolean>,
  lastKnown: null as (Fix & { ageMs: number }) | null,
  current: ON_SITE as Fix | Promise<Fix>,
};

export const gps = { ...USUAL };

export function resetLocation(): void {
  Object.assign(gps, USUAL);
}

export const locationModule = nativeModule({
  requestForegroundPermissionsAsync: async () => permission(await gps.allowed),
  getCurrentPositionAsync: async () => ({ coords: await gps.current }),
  async getLastKnownPositionAsync({
    maxAge = Infinity,
    requiredAccuracy = Infinity,
  }: LocationLastKnownOptions) {
    const coords = gps.lastKnown;
    return coords && coords.ageMs <= maxAge && coords.accuracy <= requiredAccuracy ? { coords } : null;
  },
});
