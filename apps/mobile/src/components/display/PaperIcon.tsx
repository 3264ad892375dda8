import type { ReactElement } from "react";

import { Icon } from "./Icon";
import { type IconName, ICONS } from "./icon-set";

const BY_PAPER_NAME: Record<string, IconName | undefined> = {
  close: "x",
  magnify: "search",
  "menu-down": "chevron-down",
  "checkbox-marked": "square-check",
  "checkbox-blank-outline": "square",
};

function isOurs(name: string): name is IconName {
  return name in ICONS;
}

/** Metro and Jest put this in place of the icon font that Paper asks for. */
export default function PaperIcon({
  name,
  size,
  color,
}: {
  name: string;
  size: number;
  color: string;
}): ReactElement {
  return <Icon name={BY_PAPER_NAME[name] ?? (isOurs(name) ? name : "square")} size={size} color={color} />;
}
