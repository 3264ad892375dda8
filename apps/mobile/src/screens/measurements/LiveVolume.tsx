import { measure, showM3 } from "@concrete/domain";
import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components";
import { colors, radii, space } from "../../theme";
import { layout } from "../jobs/layout";
import { readDimensions, type TypedMeasurement } from "./measurement-values";

function Figure({ label, m3 }: { label: string; m3: number | undefined }): ReactElement {
  return (
    <View role="group" aria-label={label} style={layout.narrowField}>
      <AppText variant="label">{label}</AppText>
      <AppText variant="figure">{m3 === undefined ? "–" : showM3(m3)}</AppText>
    </View>
  );
}

/** The volume and the amount to order as the sizes are typed, or why there is none. */
export function LiveVolume({ control }: { control: Control<TypedMeasurement> }): ReactElement {
  const typed = useWatch({ control, compute: (values: TypedMeasurement) => values });
  const { fields, problems } = readDimensions(typed);
  const result = problems.length === 0 ? measure(fields) : undefined;
  const isFilledIn = [typed.lengthM, typed.widthM, typed.depthM].every((text) => text.trim() !== "");
  return (
    <View aria-live="polite" style={styles.box}>
      <View style={layout.fields}>
        <Figure label="Volume" m3={result?.volumeM3} />
        <Figure label="Order" m3={result?.orderM3} />
      </View>
      <AppText variant="caption">
        {(isFilledIn && problems[0]?.message) || "The order adds waste and rounds up to 0.2 m³."}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: 2, padding: space.card, borderRadius: radii.card, backgroundColor: colors.selected },
});
