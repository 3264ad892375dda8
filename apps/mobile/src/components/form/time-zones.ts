import { zoneNames } from "@concrete/domain";

import type { Choice } from "../dialogs/ChoiceSheet";

const PLACE_ZONE = /^(Africa|America|Antarctica|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

export function showZone(zone: string): string {
  return zone.replaceAll("_", " ");
}

/** The current zone, then the others of its region, then the rest of the world. */
export function zoneChoices(current: string): Choice<string>[] {
  const places = zoneNames().filter((zone) => PLACE_ZONE.test(zone));
  const region = `${current.split("/")[0]}/`;
  const ordered = new Set([current, ...places.filter((zone) => zone.startsWith(region)), ...places, "UTC"]);
  return [...ordered].map((zone) => ({ value: zone, label: showZone(zone) }));
}
