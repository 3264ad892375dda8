import { LIMITS, SHAPES } from "@concrete/domain";
import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";
import { View } from "react-native";

import { AppText, ChoiceField, TextField } from "../../components";
import { layout } from "../jobs/layout";
import { wordChoices } from "../jobs/forms/choices";
import type { TypedMeasurement } from "./measurement-values";

const SIDES = [
  { name: "lengthM", label: "Length" },
  { name: "widthM", label: "Width" },
  { name: "depthM", label: "Depth" },
] as const;

export function DimensionInputs({ control }: { control: Control<TypedMeasurement> }): ReactElement {
  const shape = useWatch({ control, name: "shape" });
  return (
    <>
      <ChoiceField control={control} name="shape" label="Shape" choices={wordChoices(SHAPES)} />
      <View style={layout.stack}>
        <View style={layout.fields}>
          {SIDES.map((side) => (
            <TextField
              key={side.name}
              control={control}
              {...side}
              suffix="m"
              keyboardType="decimal-pad"
              style={layout.narrowField}
            />
          ))}
        </View>
        <AppText variant="supporting">
          In metres: 100 mm is 0.1.{shape === "kerb" && " Width and depth are the kerb's cross-section."}
        </AppText>
      </View>
      <View style={layout.fields}>
        <TextField
          control={control}
          name="wastePct"
          label="Waste"
          suffix="%"
          hint={`0 to ${LIMITS.wastePct}`}
          keyboardType="decimal-pad"
          style={layout.field}
        />
        {shape === "excavation" && (
          <TextField
            control={control}
            name="bulking"
            label="Bulking factor"
            hint={`${LIMITS.minBulking} to ${LIMITS.maxBulking}`}
            keyboardType="decimal-pad"
            style={layout.field}
          />
        )}
      </View>
    </>
  );
}
