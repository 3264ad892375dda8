import type { ReactElement } from "react";
import { View } from "react-native";

import { colors } from "../../theme";
import { type IconName, ICONS } from "./icon-set";

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
  strokeWidth?: number;
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 18, color = colors.navy, strokeWidth }: IconProps): ReactElement {
  const Drawing = ICONS[name];
  return (
    <View aria-hidden>
      <Drawing size={size} color={color} strokeWidth={strokeWidth} />
    </View>
  );
}
