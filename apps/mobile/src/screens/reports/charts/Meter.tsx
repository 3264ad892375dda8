import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";

interface MeterProps {
  part: number;
  whole: number;
  color: string;
  /** The paint of the whole, if it is drawn. */
  track?: { fill: string; stroke?: string };
  height?: number;
}

/** A part above zero always shows. */
const SHORTEST_PERCENT = 2;

/** One level bar. The figures beside it are its text equivalent. */
export function Meter({ part, whole, color, track, height = 8 }: MeterProps): ReactElement {
  const percent = part > 0 ? Math.max(SHORTEST_PERCENT, (100 * part) / whole) : 0;
  const frame = { height, borderRadius: 4, overflow: "hidden", backgroundColor: track?.fill } as const;
  return (
    <View aria-hidden style={frame}>
      <Svg width="100%" height={height}>
        {track?.stroke && (
          <Rect width="100%" height={height} rx={4} fill="none" stroke={track.stroke} strokeWidth={2} />
        )}
        <Rect width={`${percent}%`} height={height} rx={4} fill={color} />
      </Svg>
    </View>
  );
}
