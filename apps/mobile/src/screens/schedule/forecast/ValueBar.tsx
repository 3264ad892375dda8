import { type ForecastWeek, moneyToCents } from "@concrete/domain";
import type { ReactElement } from "react";
import Svg, { Rect } from "react-native-svg";

import { colors, tones } from "../../../theme";

/** Keeps a small week in sight beside a very large one. */
const LEAST_PERCENT = 4;

interface ValueBarProps {
  week: ForecastWeek;
  /** The value that fills the whole length. */
  mostCents: number;
  selected: boolean;
  /** A bar with a width stands upright. One without lies across its row. */
  size: { width?: number; height: number };
}

/** A week's value, with the part that is signed off in green. The words beside it give the same figures. */
export function ValueBar({ week, mostCents, selected, size }: ValueBarProps): ReactElement {
  const segments = [
    { cents: moneyToCents(week.quotedValue), fill: selected ? colors.navy : tones.info.solid },
    { cents: moneyToCents(week.doneValue), fill: tones.good.solid },
  ].filter(({ cents }) => cents > 0);
  return (
    <Svg aria-hidden width="100%" {...size}>
      {(segments.length > 0 ? segments : [{ cents: 0, fill: colors.axis }]).map(({ cents, fill }) => {
        const length = Math.max(LEAST_PERCENT, (100 * cents) / Math.max(1, mostCents));
        const extent = size.width
          ? { y: `${100 - length}%`, width: "100%", height: `${length}%` }
          : { width: `${length}%`, height: "100%" };
        return <Rect key={fill} {...extent} rx={3} fill={fill} />;
      })}
    </Svg>
  );
}
