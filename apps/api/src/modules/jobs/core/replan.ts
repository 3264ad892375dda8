/** The one way in which a job's days or crew change, whether from Schedule, the job editor or the API. */
import {
  alerts,
  type JobRow,
  jobs,
  materialOrders,
  type OrderRow,
  type TaskRow,
  tasks,
} from "@concrete/database";
import {
  type Carry,
  type Day,
  jobRef,
  type Replacements,
  type ShiftedDelivery,
  shiftedDeliveries,
  taskHolder,
  worksOn,
} from "@concrete/domain";
import { insertMany } from "../../../common/bulk-write.js";
import { activeAmong, mayBeAlerted } from "./alerts.js";
import { changedFields, saveValues, stampedChanges } from "./items.js";
import { departuresFrom } from "./late-evidence.js";
import { replanAlerts, type PersonAlert } from "./replan-alerts.js";
import { toWorkedSpan } from "./mappers.js";
import type { WriteContext } from "./write-context.js";
import { type PendingItems, readPendingItems } from "./pending-items.js";

export interface Replan {
  row: JobRow;
  /** The job's new columns. */
  changes: Partial<JobRow>;
  carry: Carry;
  replacements: Replacements;
  /** The days that it loses to rain. */
  lostDays?: readonly Day[];
  /** Sentences that tell the crew why. */
  reasons?: readonly string[];
}

type Edit<Row> = [row: Row, changes: Partial<Row>];

/** All that re-planning one job does. Nothing has been written yet. */
export interface ReplanOutcome {
  job: Edit<JobRow>;
  orders: Edit<OrderRow>[];
  tasks: Edit<TaskRow>[];
  deliveries: ShiftedDelivery[];
  alerts: PersonAlert[];
}

interface Circumstances extends PendingItems {
  activeIds: string[];
  leaveOrderIds: readonly string[];
}

const edited = <Row>([row, changes]: Edit<Row>): Row => ({ ...row, ...changes });
const isChange = <Row extends object>([row, changes]: Edit<Row>): boolean =>
  changedFields(row, changes).length > 0;

/** A lost day stays on record until the job is made to work it after all. */
function lostDaysAfter({ company }: WriteContext, { row, changes, lostDays = [] }: Replan): Day[] {
  const span = toWorkedSpan({ ...row, ...changes }, company.timeZone);
  return [...new Set([...row.lostDays, ...lostDays])]
    .filter((day) => !span || !worksOn(span, day, company))
    .sort();
}

/** A moved order returns to "ordered", because the supplier has not confirmed the new time. */
function carryOrder(order: OrderRow, deliveries: readonly ShiftedDelivery[]): Edit<OrderRow> {
  const moved = deliveries.find(({ id, moves }) => moves && id === order.id);
  return [order, moved ? { deliveryAt: new Date(moved.deliveryAt), status: "ordered" } : {}];
}

function outcomeOf(context: WriteContext, plan: Replan, circumstances: Circumstances): ReplanOutcome {
  const { row, carry, replacements, reasons = [] } = plan;
  const { activeIds, leaveOrderIds } = circumstances;
  const job: Edit<JobRow> = [row, { ...plan.changes, lostDays: lostDaysAfter(context, plan) }];
  const after = edited(job);
  const label = { id: row.id, ref: jobRef(row.number) };
  const deliveries = shiftedDeliveries(label, circumstances.orders, {
    carry,
    leaveOrderIds,
    now: context.now,
  });
  const orders = circumstances.orders.map((order) => carryOrder(order, deliveries));
  const undoneTasks = circumstances.tasks.map((task): Edit<TaskRow> => [
    task,
    {
      assigneeId: taskHolder(task.assigneeId, after.assigneeIds, activeIds, replacements),
      dueAt: task.dueAt && new Date(carry(task.dueAt, "task")),
    },
  ]);
  const [movedOrders, changedTasks] = [orders.filter(isChange), undoneTasks.filter(isChange)];
  const toSend = replanAlerts(context, {
    before: row,
    after,
    reasons,
    orders: orders.map(edited),
    tasks: undoneTasks.map(edited),
    changedIds: [...movedOrders, ...changedTasks].map(([{ id }]) => id),
  }).filter(({ userId }) => activeIds.includes(userId) && mayBeAlerted(context, after, userId));
  return { job, orders: movedOrders, tasks: changedTasks, deliveries, alerts: toSend };
}

/** Works out where each job's deliveries and undone tasks go, and the one alert that each person affected gets. */
export async function previewReplans(
  context: WriteContext,
  plans: readonly Replan[],
  leaveOrderIds: readonly string[] = [],
): Promise<ReplanOutcome[]> {
  const crews = plans.flatMap(({ row, changes }) => [...row.assigneeIds, ...(changes.assigneeIds ?? [])]);
  const activeIds = await activeAmong(context.tx, [...new Set(crews)]);
  const itemsOf = await readPendingItems(
    context.tx,
    plans.map(({ row }) => row.id),
  );
  return plans.map((plan) => outcomeOf(context, plan, { activeIds, leaveOrderIds, ...itemsOf(plan.row.id) }));
}

function jobValues(context: WriteContext, [row, changes]: Edit<JobRow>): Partial<JobRow> | null {
  const values = stampedChanges(context, row, changes);
  return values?.assigneeIds
    ? { leftCrewAt: departuresFrom(row, values.assigneeIds, context.now), ...values }
    : values;
}

/** One statement for each table, however many jobs there are. */
export async function saveReplans(context: WriteContext, outcomes: readonly ReplanOutcome[]): Promise<void> {
  const stamped = <Row extends OrderRow | TaskRow>([row, changes]: Edit<Row>): [Row, Partial<Row> | null] => [
    row,
    stampedChanges(context, row, changes),
  ];
  await saveValues(
    context,
    jobs,
    outcomes.map(({ job }) => [job[0], jobValues(context, job)]),
  );
  await saveValues(
    context,
    materialOrders,
    outcomes.flatMap((outcome) => outcome.orders.map(stamped)),
  );
  await saveValues(
    context,
    tasks,
    outcomes.flatMap((outcome) => outcome.tasks.map(stamped)),
  );
  const toSend = outcomes.flatMap(({ job: [{ id: jobId }], alerts: theirs }) =>
    theirs.map((alert) => ({ jobId, kind: "assignment" as const, sentAt: context.now, ...alert })),
  );
  await insertMany(context.tx, alerts, toSend);
}
