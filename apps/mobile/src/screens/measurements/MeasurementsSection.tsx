import { capitalise, isClosed, type Measurement, showM3 } from "@concrete/domain";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "../../components";
import type { ShownSheet } from "../../hooks/useJobs";
import { useAppNavigation } from "../../navigation/routes";
import { confirmAndDelete } from "../jobs/feedback";
import { LateBadge } from "../jobs/LateBadge";
import { layout } from "../jobs/layout";
import { PartRow, SheetSection } from "../jobs/sheet/SheetSection";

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
      {job.measurements.map((part) => (
        <PartRow
          key={part.id}
          name={part.label}
          mark={part}
          actions={
            canEdit && {
              onEdit: () => open(part.id),
              onDelete: () => confirmAndDelete("measurement", part, part.label),
            }
          }
        >
          <AppText variant="row">{part.label}</AppText>
          {part.late && (
            <View style={layout.wrap}>
              <LateBadge uncounted={part.uncounted} />
            </View>
          )}
          <AppText variant="supporting">{sizeLine(part)}</AppText>
          <AppText>
            Volume {showM3(part.volumeM3)} · order {showM3(part.orderM3)}
          </AppText>
        </PartRow>
      ))}
    </SheetSection>
  );
});
