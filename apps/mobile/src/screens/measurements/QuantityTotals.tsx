import {
  CONCRETE_SHAPES,
  jobConcrete,
  jobQuantities,
  litresToM3,
  type Measurement,
  showM3,
  toQuantities,
} from "@concrete/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components";
import { colors, radii } from "../../theme";
import { QUANTITIES } from "./quantities";

/** What a job's measurements come to. Only the kinds that it has are shown. */
export function QuantityTotals({
  measurements,
}: {
  measurements: readonly Measurement[];
}): ReactElement | null {
  const quantities = toQuantities(jobQuantities(measurements));
  const { measuredLitres, spoilLitres } = jobConcrete(measurements, []);
  const totals = [
    ...CONCRETE_SHAPES.map((shape) => ({
      ...QUANTITIES[shape],
      total: QUANTITIES[shape].amount(quantities),
    })),
    { title: "Concrete", unit: showM3, total: litresToM3(measuredLitres) },
    { title: "Spoil", unit: showM3, total: litresToM3(spoilLitres) },
  ].filter(({ total }) => total > 0);
  if (totals.length === 0) return null;
  return (
    <View style={styles.totals}>
      {totals.map(({ title, unit, total }) => (
        <View key={title} accessible role="group" aria-label={`${title}: ${unit(total)}`}>
          <AppText variant="caption">{title}</AppText>
          <AppText variant="section">{unit(total)}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 20,
    rowGap: 6,
    padding: 8,
    borderRadius: radii.control,
    backgroundColor: colors.tint,
  },
});
