import { Image } from "expo-image";

/** Drops the pictures that were downloaded for viewing. Unsent photos are kept elsewhere. */
export async function forgetViewedPhotos(): Promise<void> {
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
