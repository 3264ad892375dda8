import { type ForecastWeek, moneyToCents } from "@concrete/domain";
import { scaleLinear } from "d3-scale";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { colors, tones } from "../../../theme";

const HEIGHT = 10;
/** Keeps a small week in sight beside a very large one. */
const LEAST_PERCENT = 2;

interface ValueBarProps {
  week: ForecastWeek;
  /** The value that fills the whole width. */
  mostCents: number;
  selected: boolean;
}

/** A week's value, with the part that is signed off in green. The words beside it give the same figures. */
export function ValueBar({ week, mostCents, selected }: ValueBarProps): ReactElement {
  const percent = scaleLinear([0, Math.max(1, mostCents)], [0, 100]);
  const segments = [
    { cents: moneyToCents(week.quotedValue), fill: selected ? colors.navy : tones.info.solid },
    { cents: moneyToCents(week.doneValue), fill: tones.good.solid },
  ].filter(({ cents }) => cents > 0);
  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT}>
        {segments.length === 0 && <Rect width="100%" height={HEIGHT} rx={3} fill={colors.divider} />}
        {segments.map(({ cents, fill }) => (
          <Rect
            key={fill}
            width={`${Math.max(LEAST_PERCENT, percent(cents))}%`}
            height={HEIGHT}
            rx={3}
            fill={fill}
          />
        ))}
      </Svg>
    </View>
  );
}
