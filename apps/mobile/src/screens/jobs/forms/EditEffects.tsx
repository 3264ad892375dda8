/** What saving the job editor would do besides changing the job, shown under the input that causes it. */
import {
  dayOf,
  editTimes,
  isAstray,
  isAwaitedConcrete,
  jobProblems,
  plannedSpan,
  replacementsBetween,
  shiftedDeliveries,
  showLoad,
  taskHolder,
} from "@concrete/domain";
import type { ReactElement } from "react";
import { type Control, useController, useWatch } from "react-hook-form";

import { ChoiceField, Notice, Panel } from "../../../components";
import type { ShownSheet } from "../../../hooks/useJobs";
import { useSession, useToday } from "../../../hooks/useSession";
import { useTeam } from "../../../hooks/useTeam";
import { changedFields } from "../../../session/writes";
import { MovedDeliveries } from "../../schedule/changes/MovedDeliveries";
import { useShowWhen } from "../wording";
import { isPinInDoubt, readTimes, type TypedJob } from "./job-values";

export interface EditedJob {
  /** As it is now, which a colleague may have changed. */
  job: ShownSheet;
  /** As it was when the form opened. */
  opened: ShownSheet;
}

type EffectProps = EditedJob & { control: Control<TypedJob> };

const PIN_CHOICES = [
  { value: "remove", label: "Remove the pin", detail: "Maps will open the new address" },
  { value: "keep", label: "Keep the pin", detail: "The site is in the same place" },
];

export function PinQuestion({ control, opened }: EffectProps): ReactElement | null {
  const [address, suburb, lat, lng] = useWatch({ control, name: ["address", "suburb", "lat", "lng"] });
  if (!isPinInDoubt({ address, suburb, lat, lng }, opened)) return null;
  return (
    <ChoiceField
      control={control}
      name="pin"
      label="Map pin"
      hint="This job is pinned, and Open in maps goes to the pin, whatever the address."
      placeholder="Is it still right?"
      choices={PIN_CHOICES}
    />
  );
}

export function DateEffects({ control, job, opened }: EffectProps): ReactElement | null {
  const { company } = useSession();
  const zone = company.timeZone;
  const today = useToday();
  const showWhen = useShowWhen();
  const [typedStart, typedEnd] = useWatch({ control, name: ["startAt", "endAt"] });
  const { field: left } = useController({ control, name: "leaveOrderIds" });
  const changes = changedFields(opened, readTimes({ startAt: typedStart, endAt: typedEnd }, zone, opened));
  const { startAt, endAt } = { ...job, ...changes };
  if (Object.keys(changes).length === 0 || !startAt || !endAt) return null;
  if (jobProblems({ startAt, endAt }, zone).length > 0) return null;

  const { carry, ...ownDays } = editTimes(job, { startAt, endAt }, company);
  const deliveries = shiftedDeliveries(job, job.materials, { carry, now: new Date() });
  const moving = deliveries.filter(({ id, moves }) => moves && !left.value.includes(id));
  const span = { ...plannedSpan(startAt, endAt, zone), ...ownDays };
  const astray = job.materials
    .filter((order) => isAwaitedConcrete(order) && !moving.some(({ id }) => id === order.id))
    .filter((order) => isAstray(dayOf(order.deliveryAt, zone), span, today, company))
    .map((order) => `${showLoad(order)} stays on ${showWhen(order.deliveryAt)}.`);
  const dueDates = job.tasks.flatMap(({ title, done, dueAt }) => {
    const carried = dueAt && carry(dueAt, "task");
    return carried && carried !== dueAt && !done ? `${title}: due ${showWhen(carried)}` : [];
  });
  const setOrderMoves = (orderId: string, moves: boolean): void =>
    left.onChange(moves ? left.value.filter((id) => id !== orderId) : [...left.value, orderId]);
  return (
    <>
      {deliveries.length > 0 && (
        <Panel>
          <MovedDeliveries deliveries={deliveries} leftOrderIds={left.value} setOrderMoves={setOrderMoves} />
        </Panel>
      )}
      {astray.length > 0 && (
        <Notice
          tone="warning"
          icon="truck"
          title="Concrete would come on a day with no work"
          lines={astray}
        />
      )}
      {dueDates.length > 0 && <Notice tone="info" title="Open tasks move too" lines={dueDates} />}
    </>
  );
}

export function CrewEffects({ control, job, opened }: EffectProps): ReactElement | null {
  const { members, nameOf } = useTeam();
  const ticked = useWatch({ control, name: "assigneeIds" });
  const { assigneeIds = job.assigneeIds } = changedFields(opened, { assigneeIds: ticked });
  const activeIds = members.filter(({ active }) => active).map(({ id }) => id);
  const replacements = replacementsBetween(job.assigneeIds, assigneeIds);
  const lines = job.tasks.flatMap(({ title, done, assigneeId }) => {
    const holder = taskHolder(assigneeId, assigneeIds, activeIds, replacements);
    return done || holder === assigneeId ? [] : `${title}: from ${nameOf(assigneeId)} to ${nameOf(holder)}`;
  });
  return lines.length > 0 ? <Notice tone="info" title="Open tasks change hands" lines={lines} /> : null;
}
