import { compareText, type ChangedJob, showCount, showDay, showDayRange } from "@concrete/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import { TickRow } from "../../../components";
import { useToday } from "../../../hooks/useSession";
import { Capped } from "../Capped";
import { jobTitle, shortDay } from "../wording";
import { planStyles, Shift, Subheading } from "./plan-layout";
import type { Plan } from "./usePlan";

const STREET_LENGTH = 40;

const HEADINGS = {
  lost_day: ["job is held up", "jobs are held up"],
  pushed: ["later job is pushed", "later jobs are pushed"],
} as const;

function titleWithStreet(job: ChangedJob): string {
  const letters = [...job.address];
  return `${jobTitle(job)}, ${letters.slice(0, STREET_LENGTH).join("")}${letters.length > STREET_LENGTH ? "…" : ""}`;
}

function NewDays({ job }: { job: ChangedJob }): ReactElement {
  const today = useToday();
  const was = job.was ?? job;
  const end = showDay(job.lastDay, today);
  if (job.firstDay === was.firstDay)
    return <Shift from={`Ends ${shortDay(was.lastDay)}`} to={job.lastDay !== was.lastDay && end} />;
  return (
    <Shift
      from={`Starts ${shortDay(was.firstDay)}`}
      to={job.lastDay === job.firstDay ? end : `${shortDay(job.firstDay)}, ends ${end}`}
    />
  );
}

/** The jobs that change for one cause, each with a tick. Unticking one leaves it in its place in the list. */
export function ChangedJobs({
  plan,
  cause,
}: {
  plan: Plan;
  cause: keyof typeof HEADINGS;
}): ReactElement | null {
  const today = useToday();
  const { jobs = [], stayed = [] } = plan.preview ?? {};
  const rank = (job: ChangedJob): string => `${(job.was ?? job).firstDay} ${job.ref}`;
  const listed = [...jobs, ...stayed]
    .filter((job) => job.cause === cause)
    .sort((a, b) => compareText(rank(a), rank(b)));
  if (listed.length === 0) return null;
  const isTicked = ({ id }: ChangedJob): boolean => !plan.leftJobIds.includes(id);
  const [one, many] = HEADINGS[cause];
  return (
    <View>
      <Subheading>{showCount(listed.filter(isTicked).length, one, many)}</Subheading>
      <Capped items={listed} first={15} what="jobs">
        {(job) => {
          const { firstDay, lastDay } = job.was ?? job;
          return (
            <TickRow
              key={job.id}
              label={titleWithStreet(job)}
              detail={
                isTicked(job) ? <NewDays job={job} /> : `Stays on ${showDayRange(firstDay, lastDay, today)}`
              }
              checked={isTicked(job)}
              disabled={plan.locked}
              onChange={(moves) => plan.setJobMoves(job.id, moves)}
              style={planStyles.divided}
            />
          );
        }}
      </Capped>
    </View>
  );
}
