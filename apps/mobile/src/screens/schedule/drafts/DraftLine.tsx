import { type DraftJob, showPrice } from "@concrete/domain";
import type { ReactElement } from "react";

import { AppText } from "../../../components";
import { JobLine } from "../JobLine";
import type { JobActions, JobStart } from "../useJobActions";
import { dotted, jobSite, jobTitle } from "../wording";

interface DraftLineProps {
  draft: DraftJob;
  start?: JobStart;
  actions: JobActions;
}

export function DraftLine({ draft, start, actions }: DraftLineProps): ReactElement {
  return (
    <JobLine
      jobRef={draft.ref}
      onOpen={() => actions.openJob(draft.id)}
      action={{ label: "Place", onPress: () => actions.show({ kind: "place", draft, start }) }}
    >
      <AppText variant="row" numberOfLines={2}>
        {jobTitle(draft)}
      </AppText>
      <AppText variant="supporting" numberOfLines={2}>
        {jobSite(draft)}
      </AppText>
      <AppText variant="supporting" numberOfLines={1}>
        {dotted(showPrice(draft.quotedPrice), draft.client)}
      </AppText>
    </JobLine>
  );
}
