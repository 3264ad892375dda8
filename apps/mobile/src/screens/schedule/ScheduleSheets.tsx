import { isOpen, type PlannedJob, showDayRange, type WeekView } from "@concrete/domain";
import type { ReactElement } from "react";

import { type Choice, ChoiceSheet, Sheet } from "../../components";
import { useToday } from "../../hooks/useSession";
import { ChangeCrewSheet } from "./changes/ChangeCrewSheet";
import { GoAheadSheet } from "./changes/GoAheadSheet";
import { NewDaySheet } from "./changes/NewDaySheet";
import { RainedOutSheet } from "./changes/RainedOutSheet";
import { WeekSharesSheet } from "./forecast/WeekSharesSheet";
import type { JobAction, JobActions, OpenSheet } from "./useJobActions";
import { DayJobs, daySummary, RainedOutButton } from "./week/DayJobs";
import { isOverdue, openJobsOfDay } from "./week/week-layout";
import { dotted, jobTitle, listOf, longDay, type NameOf } from "./wording";

interface ScheduleSheetsProps {
  sheet: OpenSheet;
  week: WeekView | undefined;
  nameOf: NameOf;
  actions: JobActions;
}

/** A job in progress that is overdue gets a new end; its start is history. */
function choicesFor(job: PlannedJob, overdue: boolean, nameOf: NameOf): Choice<JobAction>[] {
  const open = isOpen(job.status);
  const started = job.status === "in_progress";
  const choices: (Choice<JobAction> | false)[] = [
    { value: "open", label: "Open", detail: "The job sheet", icon: "clipboard-list" },
    open &&
      !(started && overdue) && {
        value: "move",
        label: "Move",
        detail: "Start it on another day",
        icon: "calendar-days",
      },
    started && { value: "newEnd", label: "New end", detail: "Finish it on another day", icon: "alarm-clock" },
    open && {
      value: "changeCrew",
      label: "Change crew",
      detail: listOf(job.assigneeIds.map(nameOf)),
      icon: "users",
    },
  ];
  return choices.filter((choice) => choice !== false);
}

/** Whichever of the tab's sheets is open. */
export function ScheduleSheets({ sheet, week, nameOf, actions }: ScheduleSheetsProps): ReactElement | null {
  const today = useToday();
  const close = (): void => actions.show(null);
  switch (sheet.kind) {
    case "choose": {
      const { job, personId } = sheet;
      return (
        <ChoiceSheet
          title={jobTitle(job)}
          subtitle={dotted(showDayRange(job.firstDay, job.lastDay, today), job.client, job.place)}
          choices={choicesFor(job, isOverdue(job, today), nameOf)}
          onChoose={(action) => actions.act(action, job, personId)}
          onClose={close}
        />
      );
    }
    case "move":
    case "newEnd":
      return <NewDaySheet mode={sheet.kind} job={sheet.job} onClose={close} />;
    case "changeCrew":
      return <ChangeCrewSheet job={sheet.job} personId={sheet.personId} onClose={close} />;
    case "goAhead":
      return <GoAheadSheet job={sheet.job} absentIds={sheet.absentIds} onClose={close} />;
    case "rainedOut":
      return (
        <RainedOutSheet
          day={sheet.day}
          jobs={sheet.jobs}
          onMove={(job) => actions.act(job.status === "in_progress" ? "newEnd" : "move", job)}
          onClose={close}
        />
      );
    case "shares":
      return <WeekSharesSheet weekStart={sheet.weekStart} onOpenJob={actions.openJob} onClose={close} />;
    case "day": {
      if (!week) return null;
      const { day, personId } = sheet;
      const list = { week, day, personId, nameOf, actions };
      const canRainOut = !personId && openJobsOfDay(week, day).length > 0;
      return (
        <Sheet
          title={longDay(day)}
          subtitle={daySummary(list)}
          footer={canRainOut && <RainedOutButton week={week} day={day} actions={actions} />}
          onClose={close}
        >
          <DayJobs {...list} />
        </Sheet>
      );
    }
  }
}
