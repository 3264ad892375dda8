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
import { toOrderRecord } from "../jobs/core/mappers.js";
import { addItem, changedFields, findItem, removeItem, saveChanges } from "../jobs/core/items.js";
import { toDate } from "../jobs/core/job-times.js";
import type { WriteRequest } from "../jobs/core/write-request.js";
import { type WriteContext, JobTransactionService } from "../jobs/core/job-transaction.service.js";
import type { NewOrderDto, OrderPatchDto } from "./dto/order.dto.js";
import { orderText } from "./order-text.js";

async function alertCrew(write: WriteContext, job: JobRow, order: OrderRow, news: string): Promise<void> {
  await alertPeople(write, job, "material", orderText(news, order, job, write.company.timeZone, write.now));
}

@Injectable()
export class MaterialsService {
  constructor(private readonly writes: JobTransactionService) {}

  create(writer: WriteRequest, jobId: string, dto: NewOrderDto): Promise<MaterialOrder> {
    return this.writes.toEditableJob(writer, jobId, async (write, job) => {
      requireValid(orderProblems(dto, write.now));
      const order = await addItem(write, materialOrders, jobId, {
        status: "ordered",
        isConcrete: dto.unit === "m3",
        ...dto,
        deliveryAt: new Date(dto.deliveryAt),
      });
      await alertCrew(write, job, order, capitalise(order.status));
      return toOrderRecord(order);
    });
  }

  update(
    writer: WriteRequest,
    jobId: string,
    id: string,
    { changes, updatedAt }: OrderPatchDto,
  ): Promise<Patched<MaterialOrder>> {
    return this.writes.toJob(writer, jobId, async (write, job) => {
      // The suppliers of a cancelled job are rung afterwards, and its orders record how that went.
      const isOutcome =
        job.status === "cancelled" && Object.keys(changes).every((field) => field === "status");
      if (!isOutcome) requireEditable(job);
      const order = await findItem(write.tx, materialOrders, jobId, id);
      const columns = { ...changes, deliveryAt: toDate(changes.deliveryAt) };
      const changed = changedFields(order, columns);
      requireValid(orderProblems(columns, changed.includes("deliveryAt") ? write.now : undefined));
      const saved = await saveChanges(write, materialOrders, order, columns);
      if (changed.length > 0) {
        await alertCrew(
          write,
          job,
          saved,
          changed.includes("status") ? capitalise(saved.status) : "Order changed",
        );
      }
      const edit = { before: order, after: saved, seenAt: updatedAt };
      return { ...toOrderRecord(saved), editedBy: await reportReplacedEdits(write, job, edit) };
    });
  }

  remove(writer: WriteRequest, jobId: string, id: string, seen: DeleteQuery): Promise<void> {
    return this.writes.toEditableJob(writer, jobId, async (write, job) => {
      const order = await findItem(write.tx, materialOrders, jobId, id);
      await requireNoUnseenEdit(write, order, seen.updatedAt);
      await removeItem(write, materialOrders, order);
      if (isOneOf(AWAITED_ORDER_STATUSES, order.status)) await alertCrew(write, job, order, "Order removed");
    });
  }
}
