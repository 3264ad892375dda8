import { showDayRange } from "@concrete/domain";
import { scaleBand, scaleLinear } from "d3-scale";
import { type ReactElement, useState } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";

import { AppText, IconAction, Tappable } from "../../../components";
import { colors, radii } from "../../../theme";
import { Bar } from "./Bar";
import { type ChartProps, firstPick, runAround, tallest } from "./columns";

const SCALE_WIDTH = 48;
const HEADROOM = 8;
const AXIS_LABEL_WIDTH = 46;

/** Thin columns against a scale. One is picked at a time, and its exact figures are read out underneath. */
export function DenseColumns({
  title,
  columns,
  tick,
  plotHeight,
  width,
  onOpen,
}: ChartProps): ReactElement | null {
  const { fontScale } = useWindowDimensions();
  const [chosen, setChosen] = useState<number | null>(null);
  const index = chosen ?? firstPick(columns);
  const pick = (next: number): void => setChosen(Math.max(0, Math.min(columns.length - 1, next)));

  const scaleWidth = SCALE_WIDTH * fontScale;
  const plotWidth = width - scaleWidth;
  const { start, size } = runAround(index, columns.length, plotWidth);
  const run = columns.slice(start, start + size);
  const picked = columns[index];
  const [first, last] = [run[0], run.at(-1)];
  if (!picked || !first || !last) return null;

  const base = plotHeight + HEADROOM;
  const top = tallest(columns);
  const y = scaleLinear([0, top || 1], [0, plotHeight]).nice(3);
  const ticks = top === 0 ? [0] : y.ticks(3).filter((value) => top < 1 || Number.isInteger(value));
  const x = scaleBand(
    Array.from({ length: size }, (_, n) => n),
    [0, plotWidth],
  )
    .paddingInner(0.3)
    .paddingOuter(0.15);
  const labelWidth = AXIS_LABEL_WIDTH * fontScale;
  const labelEvery = Math.ceil(labelWidth / x.step());
  const labelLeft = (n: number): number => (n + 0.5) * x.step() - labelWidth / 2;

  return (
    <View style={styles.chart}>
      {size < columns.length && (
        <View style={styles.stepper}>
          <IconAction
            icon="chevrons-left"
            label="Earlier"
            disabled={start === 0}
            onPress={() => pick(start - 1)}
          />
          <AppText variant="label" align="center" style={styles.fill}>
            {showDayRange(first.from, last.to)}
          </AppText>
          <IconAction
            icon="chevrons-right"
            label="Later"
            disabled={start + size >= columns.length}
            onPress={() => pick(start + size)}
          />
        </View>
      )}
      <View
        accessible
        role="img"
        aria-label={`${title}, ${showDayRange(first.from, last.to)}. The buttons below read out each period.`}
        style={{ paddingLeft: scaleWidth }}
      >
        {ticks.map((value) => (
          <AppText
            key={value}
            variant="caption"
            align="right"
            numberOfLines={1}
            style={[styles.tick, { width: scaleWidth + 4, top: base - y(value) - 8 * fontScale }]}
          >
            {tick(value)}
          </AppText>
        ))}
        <View>
          <Svg width={plotWidth} height={base}>
            <Rect x={(index - start) * x.step()} width={x.step()} height={base} fill={colors.muted} />
            {ticks.map((value) => (
              <Line
                key={value}
                x2={plotWidth}
                y1={base - y(value) - 0.5}
                y2={base - y(value) - 0.5}
                stroke={value === 0 ? colors.axis : colors.divider}
              />
            ))}
            {run.map((column, n) => (
              <Bar
                key={column.from}
                column={column}
                scale={y}
                x={x(n) ?? 0}
                width={x.bandwidth()}
                base={base}
              />
            ))}
          </Svg>
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.targets]}>
            {run.map((column, n) => (
              <Pressable
                key={column.from}
                tabIndex={-1}
                onPress={() => pick(start + n)}
                style={{ width: x.step() }}
              />
            ))}
          </View>
        </View>
        <View style={{ height: 6 + 34 * fontScale }}>
          <View style={[styles.marker, { left: (index - start) * x.step(), width: x.step() }]} />
          {run.map(
            (column, n) =>
              n % labelEvery === 0 &&
              labelLeft(n) + labelWidth <= plotWidth + 12 && (
                <AppText
                  key={column.from}
                  variant="caption"
                  align="center"
                  style={[styles.axis, { left: labelLeft(n), width: labelWidth }]}
                >
                  {column.start}
                </AppText>
              ),
          )}
        </View>
      </View>
      <View style={[styles.stepper, styles.reading]}>
        <IconAction
          icon="chevron-left"
          label="Previous period"
          disabled={index === 0}
          onPress={() => pick(index - 1)}
        />
        <Tappable
          aria-label={`${picked.name}: ${picked.reading}`}
          aria-live="polite"
          onPress={() => onOpen(picked)}
          style={styles.picked}
        >
          <AppText variant="label" color={colors.navy} align="center">
            {picked.name}
          </AppText>
          <AppText variant="supporting" color={colors.link} weight="600" align="center">
            {picked.reading}
          </AppText>
        </Tappable>
        <IconAction
          icon="chevron-right"
          label="Next period"
          disabled={index === columns.length - 1}
          onPress={() => pick(index + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 4 },
  fill: { flex: 1 },
  stepper: { flexDirection: "row", alignItems: "center" },
  tick: { position: "absolute", left: -10 },
  marker: { position: "absolute", top: 1, height: 4, borderRadius: 2, backgroundColor: colors.navy },
  axis: { position: "absolute", top: 7 },
  targets: { flexDirection: "row" },
  reading: { backgroundColor: colors.tint, borderRadius: radii.control },
  picked: { flex: 1, justifyContent: "center", paddingVertical: 6 },
});
