/** What a tap on a job, or on a person's day, offers. */
import { type Day, isOpen, type PlannedJob, showDay, showDayRange } from "@concrete/domain";
import type { ReactElement } from "react";

import { type Choice, ChoiceSheet, type IconName, STATUS_ICONS } from "../../../components";
import { useToday } from "../../../hooks/useSession";
import { useTeam } from "../../../hooks/useTeam";
import type { JobAction, JobActions } from "../useJobActions";
import { dotted, jobSite, jobTitle, listOf, stillOn } from "../wording";
import { cellStates, jobState } from "./cell-wording";
import { isOverdue, type LaidOutRow, type WeekCell } from "./week-layout";

type Offer = Choice<() => void>;

interface SheetProps {
  actions: JobActions;
  onClose: () => void;
}

interface JobActionsSheetProps extends SheetProps {
  job: PlannedJob;
  /** The person through whom the job was reached. */
  personId?: string;
  more?: Offer[];
}

const take = (offer: () => void): void => offer();

/** A job in progress that is overdue gets a new end; its start is history. */
export function JobActionsSheet({
  job,
  personId,
  more = [],
  actions,
  onClose,
}: JobActionsSheetProps): ReactElement {
  const today = useToday();
  const { nameOf } = useTeam();
  const open = isOpen(job.status);
  const started = job.status === "in_progress";
  const offer = (action: JobAction, label: string, detail: string, icon: IconName): Offer => ({
    value: () => actions.act(action, job, personId),
    label,
    detail,
    icon,
  });
  const offers = [
    offer("open", "Open", "The job sheet", "clipboard-list"),
    open &&
      !(started && isOverdue(job, today)) &&
      offer("move", "Move", "Start it on another day", "calendar-days"),
    started && offer("newEnd", "New end", "Finish it on another day", "alarm-clock"),
    open && offer("changeCrew", "Change crew", listOf(job.assigneeIds.map(nameOf)), "users"),
    open && offer("days", "Days", "Tick which days it works", "list-checks"),
  ].filter((each) => each !== false);
  return (
    <ChoiceSheet
      title={jobTitle(job)}
      subtitle={dotted(showDayRange(job.firstDay, job.lastDay, today), jobSite(job), job.client)}
      choices={[...offers, ...more]}
      onChoose={take}
      onClose={onClose}
    />
  );
}

function personOffers(row: LaidOutRow, cell: WeekCell, today: Day, actions: JobActions): Offer[] {
  const { day, leave, jobs } = cell;
  const start = { day, assigneeId: row.userId };
  const canTakeWork = row.active && !leave && !jobs.some(({ status }) => isOpen(status));
  const work: Offer[] = [
    {
      value: () => actions.show({ kind: "drafts", start }),
      label: "Place a draft",
      detail: "A job that is not yet scheduled",
      icon: "file-text",
    },
    { value: () => actions.newJob(start), label: "New job", detail: "Enter one for this day", icon: "plus" },
  ];
  const away: Offer = {
    value: () => actions.show({ kind: "leave", personId: row.userId, day, booked: leave }),
    label: leave ? "Remove leave" : "Book leave",
    detail: dotted(row.name, leave ? showDayRange(leave.from, leave.to, today) : showDay(day, today)),
    icon: "user-x",
  };
  return [...(canTakeWork ? work : []), ...(row.active || leave ? [away] : [])];
}

export function CellSheet({
  row,
  cell,
  ...sheet
}: SheetProps & { row: LaidOutRow; cell: WeekCell }): ReactElement {
  const today = useToday();
  const { actions, onClose } = sheet;
  const more = personOffers(row, cell, today, actions);
  const [first, second] = cell.jobs;
  if (first && !second) return <JobActionsSheet {...sheet} job={first} personId={row.userId} more={more} />;
  const jobs = cell.jobs.map((job): Offer => ({
    value: () => actions.act(isOpen(job.status) ? "choose" : "open", job, row.userId),
    label: jobTitle(job),
    detail: dotted(jobState(job, today), jobSite(job)),
    icon: STATUS_ICONS[job.status],
  }));
  return (
    <ChoiceSheet
      title={`${row.name}, ${showDay(cell.day, today)}`}
      subtitle={dotted(
        !row.active && "Deactivated",
        cell.clash && "Clash",
        ...cellStates(cell),
        cell.free && stillOn(row.overdueRefs),
      )}
      choices={[...jobs, ...more]}
      onChoose={take}
      onClose={onClose}
    />
  );
}
