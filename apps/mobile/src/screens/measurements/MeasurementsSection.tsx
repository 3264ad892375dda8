import { capitalise, isClosed, type Measurement, showM3 } from "@concrete/domain";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "../../components";
import type { ShownSheet } from "../../hooks/useJobs";
import { useAppNavigation } from "../../navigation/routes";
import { confirmAndDelete } from "../jobs/feedback";
import { LateBadge } from "../jobs/LateBadge";
import { layout } from "../jobs/layout";
import { ItemRow, SheetSection } from "../jobs/sheet/SheetSection";
import { QuantityTotals } from "./QuantityTotals";

function sizeLine({ shape, lengthM, widthM, depthM, wastePct, bulking }: Measurement): string {
  const size = `${capitalise(shape)} ${lengthM} × ${widthM} × ${depthM} m`;
  return [size, ...(bulking === null ? [] : [`bulking ${bulking}`]), `${wastePct}% waste`].join(" · ");
}

export const MeasurementsSection = memo(function MeasurementsSection({
  job,
}: {
  job: ShownSheet;
}): ReactElement {
  const navigation = useAppNavigation();
  const canEdit = !isClosed(job.status);
  const open = (measurementId?: string): void =>
    navigation.navigate("MeasurementForm", { jobId: job.id, measurementId });
  return (
    <SheetSection
      title="Measurements"
      empty="Not measured."
      add={canEdit && { label: "Add measurement", onPress: () => open() }}
    >
      {job.measurements.map((measurement) => (
        <ItemRow
          key={measurement.id}
          name={measurement.label}
          mark={measurement}
          actions={
            canEdit && {
              onEdit: () => open(measurement.id),
              onDelete: () => confirmAndDelete("measurement", measurement, measurement.label),
            }
          }
        >
          <AppText variant="row">{measurement.label}</AppText>
          {measurement.late && (
            <View style={layout.wrap}>
              <LateBadge uncounted={measurement.uncounted} />
            </View>
          )}
          <AppText variant="supporting">{sizeLine(measurement)}</AppText>
          <AppText>
            Volume {showM3(measurement.volumeM3)} · order {showM3(measurement.orderM3)}
          </AppText>
        </ItemRow>
      ))}
      {job.measurements.length > 0 && <QuantityTotals measurements={job.measurements} />}
    </SheetSection>
  );
});
