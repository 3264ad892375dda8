import { type JobFields, showSite } from "@concrete/domain";
import { Linking, Platform } from "react-native";

type Site = Pick<JobFields, "lat" | "lng" | "address" | "suburb">;

function mapsLink(site: Site): string {
  const { lat, lng } = site;
  const query = encodeURIComponent(lat !== null && lng !== null ? `${lat},${lng}` : showSite(site));
  return Platform.select({
    ios: `https://maps.apple.com/?q=${query}`,
    android: `geo:0,0?q=${query}`,
    default: `https://www.google.com/maps/search/?api=1&query=${query}`,
  });
}

/** Hands the pin, or else the address, to the device's maps app. */
export async function openInMaps(site: Site): Promise<void> {
  try {
    await Linking.openURL(mapsLink(site));
  } catch (cause) {
    throw new Error("No maps app could be opened.", { cause });
  }
}
