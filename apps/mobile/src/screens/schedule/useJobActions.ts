import {
  type AwaitedDelivery,
  type Day,
  type DraftJob,
  type Leave,
  dayOf,
  nextWorkingMorning,
  reviewReminderRange,
  type PlannedJob,
} from "@concrete/domain";
import { useMemo, useState } from "react";

import { afterSheetCloses } from "../../components";
import { useSession } from "../../hooks/useSession";
import { useAppNavigation } from "../../navigation/routes";
import type { LaidOutRow, WeekCell } from "./week/week-layout";

type JobSheetKind = "choose" | "move" | "newEnd" | "changeCrew" | "days";
export type JobAction = JobSheetKind | "open" | "order" | "measure" | "review";

/** The day and the person that a job is wanted for. */
export interface JobStart {
  day: Day;
  assigneeId: string;
}

/** A sheet keeps the jobs as they were when it opened, so a refresh cannot alter a plan under the owner's thumb. */
export type OpenSheet =
  | { kind: JobSheetKind; job: PlannedJob; personId?: string }
  | { kind: "goAhead"; job: PlannedJob; absentIds: string[] }
  | { kind: "cell"; row: LaidOutRow; cell: WeekCell }
  | { kind: "day" | "rainedOut" | "close"; day: Day }
  | { kind: "leave"; personId: string; day: Day; booked?: Leave }
  | { kind: "drafts"; start?: JobStart }
  | { kind: "place"; draft: DraftJob; start?: JobStart }
  | { kind: "shares"; weekStart: Day };

export interface JobActions {
  /** `personId` is the one through whom the job was reached, whom Change crew offers to replace. */
  act: (action: JobAction, job: PlannedJob, personId?: string) => void;
  /** Opens the order's form with a time on one of the job's days. */
  moveDelivery: (job: PlannedJob, delivery: AwaitedDelivery) => void;
  openJob: (jobId: string) => void;
  newJob: (start?: JobStart) => void;
  show: (sheet: OpenSheet | null) => void;
}

export function useJobActions(): [OpenSheet | null, JobActions] {
  const navigation = useAppNavigation();
  const { company } = useSession();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  const actions = useMemo((): JobActions => {
    const show = (next: OpenSheet | null): void => afterSheetCloses(() => setSheet(next));
    const openJob = (jobId: string): void => {
      show(null);
      navigation.navigate("JobSheet", { jobId });
    };
    return {
      show,
      openJob,
      newJob: (start) => navigation.navigate("JobEditor", start),
      moveDelivery(job, { id: orderId }) {
        const deliveryAt = nextWorkingMorning(job, Date.now(), company);
        navigation.navigate("OrderForm", { jobId: job.id, orderId, deliveryAt });
      },
      act(action, job, personId) {
        if (action === "open") openJob(job.id);
        else if (action === "measure") navigation.navigate("MeasurementForm", { jobId: job.id });
        else if (action === "review") {
          const scope = reviewReminderRange(dayOf(Date.now(), company.timeZone));
          navigation.navigate("Review", { scope, firstJobId: job.id });
        } else if (action === "order") {
          const deliveryAt = nextWorkingMorning(job, Date.now(), company);
          navigation.navigate("OrderForm", { jobId: job.id, quantity: job.toOrderM3, deliveryAt });
        } else show({ kind: action, job, personId });
      },
    };
  }, [navigation, company]);

  return [sheet, actions];
}
