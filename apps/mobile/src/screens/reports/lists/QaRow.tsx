import type { ReportJob } from "@concrete/domain";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText, Icon, Tappable } from "../../../components";
import { colors, space } from "../../../theme";
import { ConcernLine } from "../../review/ConcernLine";
import { OUTCOME_LABELS } from "../../review/review-state";
import { jobSite } from "../../schedule/wording";
import { AskForPhotos } from "../photos/AskForPhotos";
import { useWidth } from "../useWidth";
import { nameJob } from "../wording";
import { GapsLine } from "./GapsLine";
import { rowStyles } from "./row-styles";

/** Below this, the button's words go on two lines to leave the job's name some room. */
const ROOM_FOR_WIDE_BUTTON = 330;
const NARROW_BUTTON = 88;

/** A job with its concerns, missing stages and review. One in progress can still be asked for photos. */
export function QaRow({
  job,
  selected,
  onPress,
}: {
  job: ReportJob;
  selected?: boolean;
  onPress: () => void;
}): ReactElement {
  const [width, onLayout] = useWidth(2);
  const { fontScale } = useWindowDimensions();
  const isFixable = job.status === "in_progress" && job.missingStages.length > 0;
  return (
    <View onLayout={onLayout} style={[rowStyles.row, styles.frame, selected && rowStyles.selected]}>
      <Tappable aria-current={selected} onPress={onPress} style={styles.job}>
        <View style={rowStyles.words}>
          <AppText variant="row" numberOfLines={2}>
            {nameJob(job)}
          </AppText>
          <AppText variant="caption" numberOfLines={2}>
            {job.client} · {jobSite(job)}
          </AppText>
          <ConcernLine state={job} />
          {(job.missingStages.length > 0 || !job.hasConcern) && <GapsLine job={job} />}
          {(job.hasConcern || job.reviewOutcome) && (
            <AppText variant="supporting">
              {job.reviewOutcome ? OUTCOME_LABELS[job.reviewOutcome] : "Not reviewed yet"}
            </AppText>
          )}
        </View>
        {!isFixable && <Icon name="chevron-right" size={16} color={colors.secondary} />}
      </Tappable>
      {isFixable && (
        <AskForPhotos
          key={job.missingStages.join()}
          job={job}
          style={width < ROOM_FOR_WIDE_BUTTON * fontScale && { maxWidth: NARROW_BUTTON * fontScale }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingVertical: 0, paddingLeft: 0 },
  job: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingVertical: 8,
    paddingLeft: space.card,
  },
});
