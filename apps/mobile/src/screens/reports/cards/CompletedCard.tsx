import { type Grouping, GROUPINGS, showCount, showM3, showMoney } from "@concrete/domain";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ChoiceChips, ChoiceSheet, Panel, PickerButton } from "../../../components";
import { ColumnChart } from "../charts/ColumnChart";
import { type Column, periodColumn } from "../charts/columns";
import { HOW_COUNTED } from "../counting";
import { type CardProps, COMPLETED } from "./card-props";
import { MEASURE_NAMES, type MeasureName, MEASURES } from "./measures";

const GROUPING_LABELS: Record<Grouping, string> = { week: "Weeks", month: "Months" };

export function CompletedCard({
  report,
  showJobs,
  onGroup,
}: CardProps & { onGroup: (grouping: Grouping) => void }): ReactElement {
  const [measureName, setMeasureName] = useState<MeasureName>("value");
  const [choosing, setChoosing] = useState(false);
  const measure = MEASURES[measureName];
  const title = `Completed per ${report.groupBy}`;
  const grouping = GROUPING_LABELS[report.groupBy];

  const columns = report.periods.map((period): Column => {
    const jobs = showCount(period.completedCount, "job");
    return {
      ...periodColumn(period, report),
      value: measure.amount(period),
      figure: measure.abbreviate(measure.amount(period)),
      note: measureName !== "count" && period.completedCount > 0 ? jobs : undefined,
      reading: `${jobs}, ${showMoney(period.completedValue)}, ${showM3(period.pouredM3)}`,
    };
  });

  return (
    <Panel title={title} explanation={HOW_COUNTED.completed}>
      <View style={styles.controls}>
        <ChoiceChips
          label="Figure to chart"
          choices={MEASURE_NAMES.map((value) => ({ value, label: MEASURES[value].short }))}
          chosen={measureName}
          onChoose={setMeasureName}
        />
        <PickerButton
          label={grouping}
          aria-label={`Group by: ${grouping}`}
          onPress={() => setChoosing(true)}
        />
      </View>
      <ColumnChart
        title={title}
        columns={columns}
        tick={measure.abbreviate}
        onOpen={({ from, to }) => showJobs(measure.title, measureName, { ...COMPLETED, from, to })}
      />
      {choosing && (
        <ChoiceSheet
          title="Group by"
          choices={GROUPINGS.map((value) => ({ value, label: GROUPING_LABELS[value] }))}
          selected={report.groupBy}
          onChoose={onGroup}
          onClose={() => setChoosing(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", gap: 8 },
});
