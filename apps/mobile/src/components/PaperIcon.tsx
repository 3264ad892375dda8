import SquareIcon from "lucide-react-native/icons/square";
import SquareCheckIcon from "lucide-react-native/icons/square-check";
import type { ReactElement } from "react";

import { Icon, type IconSource } from "./Icon";
import { ICONS } from "./icon-set";

const BY_PAPER_NAME: Record<string, IconSource | undefined> = {
  ...ICONS,
  close: "x",
  magnify: "search",
  "menu-down": "chevron-down",
  "checkbox-marked": SquareCheckIcon,
  "checkbox-blank-outline": SquareIcon,
};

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
  return <Icon name={BY_PAPER_NAME[name] ?? SquareIcon} size={size} color={color} />;
}
