import {
  commandRefusal,
  isOneOf,
  SIGN_OFF_CHECKLIST,
  SIGN_OFF_STAGES,
  type SignOffFields,
  signOffProblems,
  toInstant,
} from "@concrete/domain";
import { type ReactElement, useState } from "react";

import { ActionButton, AppText, FormPage, Notice, Panel, TickField } from "../../components";
import { useUnsentItems } from "../../hooks/useConnection";
import type { ShownSheet } from "../../hooks/useJobs";
import { useSession } from "../../hooks/useSession";
import { type ScreenProps, useAppNavigation } from "../../navigation/routes";
import type { OutboxItem } from "../../offline/outbox/outbox-item";
import { submitChange } from "../../session/writes";
import { newId } from "../../platform/ids";
import { currentPlace } from "../../platform/location";
import { showSavedToast } from "../jobs/feedback";
import { useRecordForm } from "../jobs/forms/useRecordForm";
import { lackingStages } from "../photos/stages";
import { FlaggedNotice, KeptWorkNotice } from "../unsent/UnsentNotices";
import { useScreenTitle } from "../jobs/useScreenTitle";
import { WithSheet } from "../jobs/WithSheet";
import { jobLine } from "../jobs/wording";
import { useLeave } from "../jobs/useLeave";

const UNTICKED: Record<string, boolean> = Object.fromEntries(SIGN_OFF_CHECKLIST.map((item) => [item, false]));

async function hereAndNow(): Promise<Omit<SignOffFields, "checklist">> {
  return { signedAt: toInstant(Date.now()), ...(await currentPlace()) };
}

/** A sign-off locks the job, so it cannot go ahead of the job's flagged items. It replaces a refused sign-off. */
function useBlockers(jobId: string): OutboxItem[] {
  const items = useUnsentItems().filter(({ change }) => change.jobId === jobId);
  const flagged = items.filter(({ change, flag }) => flag && change.entity !== "signOff");
  const isSignedAlready = items.some(({ change, flag }) => change.entity === "signOff" && !flag);
  // Bad signal alone must not stop anyone from signing on site.
  return isSignedAlready ? flagged : flagged.filter(({ flag }) => flag?.kind === "refused");
}

function SignOffForm({ job }: { job: ShownSheet }): ReactElement {
  const navigation = useAppNavigation();
  const leave = useLeave();
  const { user, company } = useSession();
  const [id] = useState(newId);
  const { form, busy, saving } = useRecordForm(UNTICKED, (fields) => ({ fields, problems: [] }));
  const refusal = busy ? null : commandRefusal("sign-off", job.status);
  const missing = signOffProblems(job);
  const qaGaps = lackingStages(job, company.qaStages).filter((stage) => !isOneOf(SIGN_OFF_STAGES, stage));
  const jobId = job.id;
  const blockers = useBlockers(jobId);

  const sign = saving(async (checklist) => {
    const fields = { checklist, ...(await hereAndNow()) };
    showSavedToast(
      "Job signed off",
      await submitChange({ entity: "signOff", op: "create", jobId, id, fields }),
    );
    leave();
  });

  const isBlocked = refusal !== null || missing.length > 0 || blockers.length > 0;
  return (
    <FormPage
      control={form.control}
      footer={
        <ActionButton
          icon="check"
          label="Complete sign-off"
          busy={busy}
          disabled={isBlocked}
          onPress={sign}
        />
      }
    >
      <AppText variant="row">{jobLine(job)}</AppText>
      {refusal ? <Notice tone="error" title={refusal} /> : null}
      <FlaggedNotice title="Send or discard these before you sign off" items={blockers} />
      <KeptWorkNotice jobId={jobId} />
      {missing.length > 0 && (
        <Notice tone="error" title="Still missing" lines={missing.map(({ message }) => message)} />
      )}
      {qaGaps.length > 0 && (
        <Notice
          tone="warning"
          title={`No ${qaGaps.join(" or ")} photo`}
          lines={["You can sign off without, but photos cannot be added afterwards."]}
        />
      )}
      {(qaGaps.length > 0 || missing.some(({ field }) => field === "photos")) && (
        <ActionButton
          variant="outline"
          icon="camera"
          label="Add photo"
          onPress={() => navigation.navigate("PhotoForm", { jobId })}
        />
      )}
      <Panel title="Checklist">
        {SIGN_OFF_CHECKLIST.map((item) => (
          <TickField key={item} control={form.control} name={item} label={item} />
        ))}
      </Panel>
      <AppText variant="supporting">
        You sign as {user.name}. The time is recorded, and your location if you allow it. The job then becomes
        read-only.
      </AppText>
    </FormPage>
  );
}

export function SignOffScreen({ jobId }: ScreenProps<"SignOff">): ReactElement {
  useScreenTitle("Sign-off");
  return <WithSheet jobId={jobId}>{(job) => <SignOffForm job={job} />}</WithSheet>;
}
