import { createElement, type CSSProperties, type ReactElement } from "react";

import type { DrawingProps } from "./Icon";
import { ICONS } from "./icon-set";

const RIGID: CSSProperties = { flexShrink: 0 };

/** Plain SVG: through react-native-svg, each stroke of an icon would cost as much as a view. */
export function IconDrawing({ name, size, color, strokeWidth }: DrawingProps): ReactElement {
  return (
    <svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
      style={RIGID}
    >
      {ICONS[name].__iconData.node.map(([shape, attributes]) => createElement(shape, attributes))}
    </svg>
  );
}
