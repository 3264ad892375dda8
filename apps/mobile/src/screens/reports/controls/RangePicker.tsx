import {
  type DayRange,
  presetRange,
  RANGE_PRESET_LABELS,
  RANGE_PRESETS,
  type RangePreset,
  rangeProblems,
  showDayRange,
} from "@concrete/domain";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import type { StyleProp, ViewStyle } from "react-native";

import {
  ActionButton,
  type Choice,
  ChoiceSheet,
  DayField,
  PickerButton,
  resolverOf,
  Sheet,
} from "../../../components";
import { useSession, useToday } from "../../../hooks/useSession";
import type { RangeChoice } from "../useReport";

interface RangePickerProps {
  choice: RangeChoice;
  /** The days that the choice comes to. */
  range: DayRange;
  onChoose: (choice: RangeChoice) => void;
  style: StyleProp<ViewStyle>;
}

export function RangePicker({ choice, range, onChoose, style }: RangePickerProps): ReactElement {
  const { financialYearStartMonth } = useSession().company;
  const today = useToday();
  const [sheet, setSheet] = useState<"presets" | "custom" | null>(null);
  const close = (): void => setSheet(null);

  const presetChoice = (value: RangePreset): Choice<RangePreset> => {
    const { from, to } = presetRange(value, today, financialYearStartMonth);
    return { value, label: RANGE_PRESET_LABELS[value], detail: showDayRange(from, to, today) };
  };
  const isPreset = typeof choice === "string";
  const label = isPreset ? RANGE_PRESET_LABELS[choice] : showDayRange(range.from, range.to, today);
  return (
    <>
      <PickerButton
        active
        icon="calendar"
        label={label}
        aria-label={`Range: ${label}`}
        onPress={() => setSheet("presets")}
        style={style}
      />
      {sheet === "presets" && (
        <ChoiceSheet<RangePreset | "custom">
          title="Range"
          choices={[
            ...RANGE_PRESETS.map(presetChoice),
            { value: "custom", label: "Custom range", detail: "Choose the first and last day" },
          ]}
          selected={isPreset ? choice : "custom"}
          onChoose={(value) => (value === "custom" ? setSheet("custom") : onChoose(value))}
          onClose={close}
        />
      )}
      {sheet === "custom" && <CustomRangeSheet range={range} onChoose={onChoose} onClose={close} />}
    </>
  );
}

function CustomRangeSheet({
  range,
  onChoose,
  onClose,
}: Pick<RangePickerProps, "range" | "onChoose"> & { onClose: () => void }): ReactElement {
  const { control, handleSubmit } = useForm<DayRange>({
    defaultValues: { from: range.from, to: range.to },
    resolver: resolverOf(rangeProblems),
  });
  const apply = handleSubmit((days) => {
    onClose();
    onChoose(days);
  });
  return (
    <Sheet
      title="Custom range"
      subtitle="Both days are included."
      onClose={onClose}
      footer={<ActionButton label="Show report" onPress={apply} />}
    >
      <DayField control={control} name="from" label="First day" />
      <DayField control={control} name="to" label="Last day" />
    </Sheet>
  );
}
