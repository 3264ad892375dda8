import { type JobSheet, showDayAndTime } from "@concrete/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { jobPath } from "../../../api/jobs";
import { ActionButton, AppText, ButtonRow, LoadState, Page, Panel, StatusPill } from "../../../components";
import { useCached } from "../../../hooks/useCached";
import { useSession, useToday } from "../../../hooks/useSession";
import { useTeam } from "../../../hooks/useTeam";
import { useAppNavigation } from "../../../navigation/routes";
import { AskForPhotos } from "./AskForPhotos";
import { StagePanels } from "./StagePanels";
import { useGaps } from "./useGaps";
import { nameGaps, nameJob } from "../wording";

/** A job's proof of work by stage. Like the report, it shows only photos that have reached the server. */
export function JobProof({ jobId }: { jobId: string }): ReactElement {
  const { data: job, error, refresh } = useCached<JobSheet>(jobPath(jobId));
  const { bottom } = useSafeAreaInsets();
  return (
    <Page onRefresh={refresh} style={{ marginBottom: bottom }}>
      {job ? <Proof job={job} /> : <LoadState what="the photos" error={error} onRetry={refresh} />}
    </Page>
  );
}

function Proof({ job }: { job: JobSheet }): ReactElement {
  const navigation = useAppNavigation();
  const { company } = useSession();
  const today = useToday();
  const { nameOf } = useTeam();
  const { signOff } = job;
  const missing = useGaps(job);
  const isFixable = job.status === "in_progress" && missing.length > 0;
  return (
    <>
      <Panel>
        <View style={styles.heading}>
          <AppText variant="sheetTitle" heading={2} style={styles.name}>
            {nameJob(job)}
          </AppText>
          <StatusPill status={job.status} />
        </View>
        <View style={styles.facts}>
          <AppText variant="supporting" numberOfLines={3}>
            {[job.client, job.address, job.suburb].filter(Boolean).join(" · ")}
          </AppText>
          {signOff && (
            <AppText variant="supporting">
              Signed off by {nameOf(signOff.signedBy)},{" "}
              {showDayAndTime(signOff.signedAt, company.timeZone, today)}
            </AppText>
          )}
          <AppText variant="row" tone={missing.length === 0 ? "good" : isFixable ? "warning" : "error"}>
            {nameGaps(missing, job.status)}
          </AppText>
        </View>
        <ButtonRow>
          {isFixable && <AskForPhotos job={job} />}
          <ActionButton
            variant="outline"
            label="Open job sheet"
            onPress={() => navigation.navigate("JobSheet", { jobId: job.id })}
          />
        </ButtonRow>
      </Panel>
      <StagePanels job={job} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "flex-start", gap: 8 },
  name: { flex: 1 },
  facts: { gap: 4, marginTop: -4 },
});
