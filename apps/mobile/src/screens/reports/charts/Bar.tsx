import type { ReactElement } from "react";
import { Rect } from "react-native-svg";

import { tones } from "../../../theme";
import { barHeight, type Column, UNFINISHED } from "./columns";

interface BarProps {
  column: Column;
  scale: (value: number) => number;
  x: number;
  width: number;
  /** The y of the axis. The drawing must end there: the lower corners are hidden beyond it. */
  base: number;
}

/** One column's solid part, in front of its whole. */
export function Bar({ column, scale, x, width, base }: BarProps): ReactElement {
  const radius = Math.min(4, width / 4);
  const shape = (value = 0): { y: number; height: number } => {
    const height = barHeight(value, scale);
    return { y: base - height, height: height && height + radius };
  };
  const isFinished = column.value >= (column.whole ?? 0);
  return (
    <>
      {!isFinished && (
        <Rect {...shape(column.whole)} {...UNFINISHED} x={x + 0.5} width={width - 1} rx={radius} />
      )}
      <Rect
        {...shape(column.value)}
        x={x}
        width={width}
        rx={isFinished ? radius : 0}
        fill={tones.good.solid}
      />
    </>
  );
}
