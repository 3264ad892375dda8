import {
  isClosed,
  type Job,
  plannedSpan,
  showJobTimes,
  showPrice,
  showSite,
  showUnevenDays,
} from "@concrete/domain";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton, AppText, ButtonRow, Panel, StatusPill } from "../../../components";
import type { ShownJob } from "../../../hooks/useJobs";
import { useSession, useToday } from "../../../hooks/useSession";
import { useTeam } from "../../../hooks/useTeam";
import { useAppNavigation } from "../../../navigation/routes";
import { openInMaps } from "../../../platform/maps";
import { attempt } from "../feedback";
import { layout } from "../layout";
import { SyncBadge } from "../SyncBadge";
import { jobHeading } from "../wording";
import { NextStepButton } from "./NextStepButton";

function Detail({ label, text }: { label: string; text: string | null | undefined }): ReactElement | null {
  if (!text) return null;
  return (
    <View style={styles.detail}>
      <AppText variant="supporting" style={styles.label}>
        {label}
      </AppText>
      <AppText selectable style={layout.fill}>
        {text}
      </AppText>
    </View>
  );
}

function useDates({ startAt, endAt }: Job): string {
  const zone = useSession().company.timeZone;
  const today = useToday();
  return startAt && endAt ? showJobTimes({ startAt, endAt }, zone, today) : "No date yet";
}

/** Only where the dates do not tell them: a day off, a closed day or an extra Saturday. */
function useUnevenDays(job: Job): string | null {
  const { company } = useSession();
  const today = useToday();
  if (!job.startAt || !job.endAt || isClosed(job.status)) return null;
  return showUnevenDays({ ...job, ...plannedSpan(job.startAt, job.endAt, company.timeZone) }, company, today);
}

export const JobSummary = memo(function JobSummary({ job }: { job: ShownJob }): ReactElement {
  const navigation = useAppNavigation();
  const isManager = useSession().user.role === "manager";
  const { nameOf } = useTeam();
  const dates = useDates(job);
  const unevenDays = useUnevenDays(job);
  return (
    <Panel>
      <AppText variant="sheetTitle" heading={2}>
        {jobHeading(job)}
      </AppText>
      <View style={layout.wrap}>
        <StatusPill status={job.status} />
        <SyncBadge sync={job.sync} />
        {isClosed(job.status) && <AppText variant="supporting">Read-only</AppText>}
      </View>
      <Detail label="Site" text={showSite(job)} />
      <Detail label="When" text={dates} />
      <Detail label="Working days" text={unevenDays} />
      <Detail label="Client" text={job.client} />
      <Detail label="Client ref" text={job.clientRef} />
      <Detail label="Crew" text={job.assigneeIds.map(nameOf).join(", ") || "Nobody yet"} />
      <Detail label="Quoted" text={job.quotedPrice && showPrice(job.quotedPrice)} />
      <Detail label="Notes" text={job.notes} />
      <NextStepButton job={job} />
      <ButtonRow>
        <ActionButton
          variant="outline"
          icon="map-pin"
          label="Open in maps"
          onPress={() => attempt(() => openInMaps(job))}
        />
        {isManager && (
          <ActionButton
            variant="outline"
            icon="pencil"
            label={isClosed(job.status) ? "Edit notes" : "Edit job"}
            onPress={() => navigation.navigate("JobEditor", { jobId: job.id })}
          />
        )}
      </ButtonRow>
    </Panel>
  );
});

const styles = StyleSheet.create({
  detail: { flexDirection: "row", alignItems: "baseline", gap: 8 },
  label: { width: "20%", maxWidth: 110 },
});
