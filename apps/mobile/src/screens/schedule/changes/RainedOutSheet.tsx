import { type Day, type PlannedJob, type PlanResult, showCount, showDay, worksOn } from "@concrete/domain";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { ActionButton, AppText, ListRow, TickRow } from "../../../components";
import { useSession, useToday } from "../../../hooks/useSession";
import { jobTitle, shortDay } from "../wording";
import { planStyles, Shift, Subheading } from "./plan-layout";
import { PlanSheet } from "./PlanSheet";
import { usePlan } from "./usePlan";

const PLACE_LENGTH = 40;

interface RainedOutSheetProps {
  day: Day;
  /** The open jobs that work on that day. */
  jobs: PlannedJob[];
  onMove: (job: PlannedJob) => void;
  onClose: () => void;
}

function titleWithPlace(job: PlannedJob): string {
  const letters = [...job.place];
  return `${jobTitle(job)}, ${letters.slice(0, PLACE_LENGTH).join("")}${letters.length > PLACE_LENGTH ? "…" : ""}`;
}

function LostDay({ job, after }: { job: PlannedJob; after?: PlanResult["jobs"][number] }): ReactElement {
  const today = useToday();
  if (!after || after.firstDay === job.firstDay) {
    return <Shift from={`Ends ${shortDay(job.lastDay)}`} to={after && showDay(after.lastDay, today)} />;
  }
  const end = showDay(after.lastDay, today);
  return (
    <Shift
      from={`Starts ${shortDay(job.firstDay)}`}
      to={after.lastDay === after.firstDay ? end : `${shortDay(after.firstDay)}, ends ${end}`}
    />
  );
}

export function RainedOutSheet({ day, jobs, onMove, onClose }: RainedOutSheetProps): ReactElement {
  const today = useToday();
  const [goingAhead, setGoingAhead] = useState<string[]>([]);
  const { company } = useSession();
  const movable = jobs.filter((job) => worksOn(job, day, company));
  const apart = jobs.filter((job) => !movable.includes(job));
  const ticked = movable.filter((job) => !goingAhead.includes(job.id));
  const plan = usePlan(
    ticked.map((job) => ({ jobId: job.id, loseDay: day })),
    (result) => `${showCount(result.jobs.length, "job")} moved.`,
    onClose,
  );
  const after = new Map(plan.preview?.jobs.map((job) => [job.id, job]));

  return (
    <PlanSheet
      icon="cloud-rain"
      title={`Rained out: ${showDay(day, today)}`}
      subtitle="Untick anything that can still go ahead."
      plan={plan}
      confirmLabel={`Move ${showCount(ticked.length, "job")} and tell crew`}
      prompt={movable.length > 0 ? "Tick the jobs that lose the day." : "Move each job by itself."}
      onClose={onClose}
    >
      {movable.length > 0 && (
        <View>
          <Subheading>{`${showCount(ticked.length, "job loses", "jobs lose")} a day`}</Subheading>
          {movable.map((job) => (
            <TickRow
              key={job.id}
              label={titleWithPlace(job)}
              detail={
                ticked.includes(job) ? (
                  <LostDay job={job} after={after.get(job.id)} />
                ) : (
                  "Goes ahead as planned"
                )
              }
              checked={ticked.includes(job)}
              disabled={plan.locked}
              onChange={(checked) =>
                setGoingAhead((ids) => (checked ? ids.filter((id) => id !== job.id) : [...ids, job.id]))
              }
              style={planStyles.divided}
            />
          ))}
        </View>
      )}
      {apart.length > 0 && (
        <View>
          <Subheading>Not moved with the rest</Subheading>
          <AppText variant="supporting">A job that ends on a weekend needs dates of your choosing.</AppText>
          {apart.map((job) => (
            <ListRow
              key={job.id}
              title={titleWithPlace(job)}
              detail={`Ends ${showDay(job.lastDay, today)}`}
              trailing={
                <ActionButton
                  variant="outline"
                  label="Move"
                  aria-label={`Move: ${job.ref}`}
                  onPress={() => onMove(job)}
                />
              }
              style={planStyles.bare}
            />
          ))}
        </View>
      )}
    </PlanSheet>
  );
}
