import { type JobRow, materialOrders, type OrderRow } from "@concrete/database";
import {
  AWAITED_ORDER_STATUSES,
  capitalise,
  isOneOf,
  type MaterialOrder,
  orderProblems,
  type Patched,
} from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { type DeleteQuery, reportReplacedEdits, requireNoUnseenEdit } from "../jobs/core/edit-conflicts.js";
import { requireValid } from "../../common/errors.js";
import { requireEditable } from "../jobs/core/access.js";
import { alertPeople } from "../jobs/core/alerts.js";
import { toDate, toOrderRecord } from "../jobs/core/mappers.js";
import { addItem, changedFields, findItem, removeItem, saveChanges } from "../jobs/core/items.js";
import type { WriteRequest } from "../jobs/core/write-request.js";
import { JobTransactionService } from "../jobs/core/job-transaction.service.js";
import type { WriteContext } from "../jobs/core/write-context.js";
import type { NewOrderDto, OrderPatchDto } from "./dto/order.dto.js";
import { orderText } from "./order-text.js";

async function alertCrew(
  context: WriteContext,
  job: JobRow,
  order: OrderRow,
  heading: string,
): Promise<void> {
  await alertPeople(
    context,
    job,
    "material",
    orderText(heading, order, job, context.company.timeZone, context.now),
  );
}

@Injectable()
export class MaterialsService {
  constructor(private readonly transactions: JobTransactionService) {}

  create(request: WriteRequest, jobId: string, dto: NewOrderDto): Promise<MaterialOrder> {
    return this.transactions.withEditableJob(request, jobId, async (context, job) => {
      requireValid(orderProblems(dto, context.now));
      const order = await addItem(context, materialOrders, jobId, {
        status: "ordered",
        isConcrete: dto.unit === "m3",
        ...dto,
        deliveryAt: new Date(dto.deliveryAt),
      });
      await alertCrew(context, job, order, capitalise(order.status));
      return toOrderRecord(order);
    });
  }

  update(
    request: WriteRequest,
    jobId: string,
    id: string,
    { changes, updatedAt }: OrderPatchDto,
  ): Promise<Patched<MaterialOrder>> {
    return this.transactions.withJob(request, jobId, async (context, job) => {
      // The suppliers of a cancelled job are rung afterwards, and its orders record how that went.
      const isOutcome =
        job.status === "cancelled" && Object.keys(changes).every((field) => field === "status");
      if (!isOutcome) requireEditable(job);
      const order = await findItem(context.tx, materialOrders, jobId, id);
      const columns = { ...changes, deliveryAt: toDate(changes.deliveryAt) };
      const changed = changedFields(order, columns);
      requireValid(orderProblems(columns, changed.includes("deliveryAt") ? context.now : undefined));
      const saved = await saveChanges(context, materialOrders, order, columns);
      if (changed.length > 0) {
        await alertCrew(
          context,
          job,
          saved,
          changed.includes("status") ? capitalise(saved.status) : "Order changed",
        );
      }
      const edit = { before: order, after: saved, seenAt: updatedAt };
      return { ...toOrderRecord(saved), editedBy: await reportReplacedEdits(context, job, edit) };
    });
  }

  remove(request: WriteRequest, jobId: string, id: string, seen: DeleteQuery): Promise<void> {
    return this.transactions.withEditableJob(request, jobId, async (context, job) => {
      const order = await findItem(context.tx, materialOrders, jobId, id);
      await requireNoUnseenEdit(context, order, seen.updatedAt);
      await removeItem(context, materialOrders, order);
      if (isOneOf(AWAITED_ORDER_STATUSES, order.status))
        await alertCrew(context, job, order, "Order removed");
    });
  }
}
