import { memo, type ReactElement } from "react";

import { colors } from "../../theme";
import type { IconName } from "./icon-set";
import { IconDrawing } from "./IconDrawing";

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
  strokeWidth?: number;
}

export type DrawingProps = Required<IconProps>;

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export const Icon = memo(function Icon({
  name,
  size = 18,
  color = colors.navy,
  strokeWidth = 2,
}: IconProps): ReactElement {
  return <IconDrawing name={name} size={size} color={color} strokeWidth={strokeWidth} />;
});
