import { compareText, isOneOf, type JobSheet, QA_STAGES } from "@concrete/domain";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useLayout } from "../../../hooks/useLayout";
import { PhotoViewer } from "../../photos/PhotoViewer";
import { StagePanel } from "./StagePanel";
import { useGaps } from "./useGaps";

/** Defects lead, so that nobody has to scroll to find them. */
const STAGE_ORDER = ["defect", ...QA_STAGES] as const;

/** A job's photos by stage. The viewer steps through all of them, in the same order. */
export function StagePanels({ job }: { job: JobSheet }): ReactElement {
  const { gap } = useLayout();
  const missing = useGaps(job);
  const [viewedId, setViewedId] = useState<string | null>(null);
  const oldestFirst = [...job.photos].sort((a, b) => compareText(a.takenAt, b.takenAt));
  const stages = STAGE_ORDER.map((stage) => ({
    stage,
    photos: oldestFirst.filter((photo) => photo.stage === stage),
  })).filter(({ stage, photos }) => photos.length > 0 || isOneOf(missing, stage));
  return (
    <View style={[styles.stages, { gap }]}>
      {stages.map((group) => (
        <StagePanel key={group.stage} {...group} onOpen={setViewedId} />
      ))}
      {viewedId && (
        <PhotoViewer
          photos={stages.flatMap(({ photos }) => photos)}
          firstId={viewedId}
          jobRef={job.ref}
          onClose={() => setViewedId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stages: { flexDirection: "row", flexWrap: "wrap" } });
