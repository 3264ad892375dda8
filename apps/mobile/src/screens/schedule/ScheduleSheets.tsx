import type { WeekView } from "@concrete/domain";
import type { ReactElement } from "react";

import { ChangeCrewSheet } from "./changes/ChangeCrewSheet";
import { CloseDaysSheet } from "./changes/CloseDaysSheet";
import { DaysSheet } from "./changes/DaysSheet";
import { GoAheadSheet } from "./changes/GoAheadSheet";
import { NewDaySheet } from "./changes/NewDaySheet";
import { RainedOutSheet } from "./changes/RainedOutSheet";
import { usualCrews } from "./crew/usual-crews";
import { DraftsSheet } from "./drafts/DraftsSheet";
import { PlaceSheet } from "./drafts/PlaceSheet";
import { WeekSharesSheet } from "./forecast/WeekSharesSheet";
import { LeaveSheet } from "./leave/LeaveSheet";
import type { JobActions, OpenSheet } from "./useJobActions";
import { CellSheet, JobActionsSheet } from "./week/ActionSheets";
import { DaySheet } from "./week/DaySheet";

interface ScheduleSheetsProps {
  sheet: OpenSheet;
  week: WeekView | undefined;
  actions: JobActions;
}

/** Whichever of the tab's sheets is open. */
export function ScheduleSheets({ sheet, week, actions }: ScheduleSheetsProps): ReactElement | null {
  const onClose = (): void => actions.show(null);
  switch (sheet.kind) {
    case "cell":
      return <CellSheet {...sheet} actions={actions} onClose={onClose} />;
    case "choose":
      return <JobActionsSheet {...sheet} actions={actions} onClose={onClose} />;
    case "move":
    case "newEnd":
      return <NewDaySheet mode={sheet.kind} job={sheet.job} onClose={onClose} />;
    case "changeCrew":
      return <ChangeCrewSheet {...sheet} onClose={onClose} />;
    case "days":
      return <DaysSheet {...sheet} onClose={onClose} />;
    case "goAhead":
      return <GoAheadSheet {...sheet} onClose={onClose} />;
    case "day":
      return week ? <DaySheet {...sheet} week={week} actions={actions} onClose={onClose} /> : null;
    case "rainedOut":
      return <RainedOutSheet {...sheet} onClose={onClose} />;
    case "close":
      return <CloseDaysSheet {...sheet} onClose={onClose} />;
    case "leave":
      return <LeaveSheet {...sheet} onClose={onClose} />;
    case "drafts":
      return <DraftsSheet {...sheet} actions={actions} onClose={onClose} />;
    case "place":
      return <PlaceSheet {...sheet} crews={week ? usualCrews(week) : []} onClose={onClose} />;
    case "shares":
      return <WeekSharesSheet {...sheet} onOpenJob={actions.openJob} onClose={onClose} />;
  }
}
