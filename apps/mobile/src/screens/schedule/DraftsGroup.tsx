import { dayOf, type Job, jobPlace, schedulingProblems, showDay } from "@concrete/domain";
import { memo, type ReactElement, useState } from "react";

import { AppText, errorText, Group, toast } from "../../components";
import { useSession, useToday } from "../../hooks/useSession";
import { useAppNavigation } from "../../navigation/routes";
import { submitChange } from "../../session/writes";
import { showSavedToast } from "../jobs/feedback";
import { Capped } from "./Capped";
import { JobLine } from "./JobLine";
import { dotted, jobTitle, listOf, type NameOf } from "./wording";

function DraftLine({ draft, nameOf }: { draft: Job; nameOf: NameOf }): ReactElement {
  const navigation = useAppNavigation();
  const zone = useSession().company.timeZone;
  const today = useToday();
  const [busy, setBusy] = useState(false);
  const jobId = draft.id;

  const schedule = async (): Promise<void> => {
    const [lack] = schedulingProblems(draft);
    if (lack) {
      toast(lack.message);
      return navigation.navigate("JobEditor", { jobId });
    }
    setBusy(true);
    try {
      const outcome = await submitChange({ entity: "job", op: "command", command: "schedule", jobId });
      if (outcome === "queued") toast("Saved. It joins the schedule once it is sent.");
      else showSavedToast(`${draft.ref} is scheduled`, outcome);
    } catch (error) {
      toast(errorText(error));
    }
    setBusy(false);
  };

  return (
    <JobLine
      jobRef={draft.ref}
      onOpen={() => navigation.navigate("JobSheet", { jobId })}
      action={{ label: "Schedule", busy, onPress: schedule }}
    >
      <AppText variant="row" numberOfLines={2}>
        {jobTitle(draft)}
      </AppText>
      <AppText variant="supporting" numberOfLines={1}>
        {dotted(jobPlace(draft), draft.client)}
      </AppText>
      <AppText variant="supporting" numberOfLines={2}>
        {dotted(
          draft.startAt ? showDay(dayOf(draft.startAt, zone), today) : "No date",
          listOf(draft.assigneeIds.map(nameOf)) || "No crew",
        )}
      </AppText>
    </JobLine>
  );
}

export const DraftsGroup = memo(function DraftsGroup({
  drafts,
  nameOf,
}: {
  drafts: readonly Job[];
  nameOf: NameOf;
}): ReactElement | null {
  if (drafts.length === 0) return null;
  return (
    <Group title="Drafts to schedule" tone="neutral" icon="pencil" count={drafts.length}>
      <Capped items={drafts} first={10} what="drafts">
        {(draft) => <DraftLine key={draft.id} draft={draft} nameOf={nameOf} />}
      </Capped>
    </Group>
  );
});
