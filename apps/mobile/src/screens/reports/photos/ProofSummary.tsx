import { type JobSheet, showSite } from "@concrete/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton, AppText, Panel, StatusPill } from "../../../components";
import { useTeam } from "../../../hooks/useTeam";
import { useAppNavigation } from "../../../navigation/routes";
import { layout } from "../../jobs/layout";
import { useShowWhen } from "../../jobs/wording";
import { ConcernLine } from "../../review/ConcernLine";
import { reviewStateOf } from "../../review/review-state";
import { GapsLine } from "../lists/GapsLine";
import { nameJob } from "../wording";
import { AskForPhotos } from "./AskForPhotos";
import { useGaps } from "./useGaps";

/** Which job this is, who signed it off, and what counts against it. */
export function ProofSummary({ job }: { job: JobSheet }): ReactElement {
  const navigation = useAppNavigation();
  const { nameOf } = useTeam();
  const showWhen = useShowWhen();
  const missingStages = useGaps(job);
  const state = reviewStateOf(job);
  const { signOff, status } = job;
  return (
    <Panel>
      <View style={styles.heading}>
        <AppText variant="sheetTitle" heading={2} style={layout.fill}>
          {nameJob(job)}
        </AppText>
        {!state.hasConcern && <StatusPill status={status} />}
      </View>
      <View style={styles.facts}>
        <AppText variant="supporting" numberOfLines={3}>
          {[job.client, job.clientRef, showSite(job)].filter(Boolean).join(" · ")}
        </AppText>
        {signOff && (
          <AppText variant="supporting">
            Signed off by {nameOf(signOff.signedBy)}, {showWhen(signOff.signedAt)}
          </AppText>
        )}
        <ConcernLine state={state} />
        <GapsLine job={{ ...state, status, missingStages }} />
      </View>
      <View style={layout.wrap}>
        {status === "in_progress" && missingStages.length > 0 && <AskForPhotos job={job} />}
        <ActionButton
          variant="outline"
          label="Open job sheet"
          onPress={() => navigation.navigate("JobSheet", { jobId: job.id })}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "flex-start", gap: 8 },
  facts: { gap: 4, marginTop: -4 },
});
