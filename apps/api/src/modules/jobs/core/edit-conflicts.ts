/** What happens when a write meets an edit that its sender had not seen. */
import { alerts, type FieldEdits, type JobRow, users } from "@concrete/database";
import {
  epochMs,
  type FieldContext,
  fieldLabel,
  type Instant,
  isTypedField,
  showFieldValue,
  showItemName,
} from "@concrete/domain";
import { eq } from "drizzle-orm";
import { refuseField } from "../../../common/errors.js";
import { InstantField, OPTIONAL } from "../../../common/fields.js";
import { isHiddenFromCrew } from "./access.js";
import { jobTitle } from "./alerts.js";
import { changedFields, editsOf, type ItemTable } from "./items.js";
import type { WriteContext } from "./write-context.js";
import { readRoster } from "./roster.js";

type Row = JobRow | ItemTable["$inferSelect"];
type SeenAt = Instant | null | undefined;

export class DeleteQuery {
  /** The version of the record that the sender saw. */
  @InstantField(OPTIONAL) updatedAt?: Instant;
}

/** By colleague, those of the fields whose present value they set after the version that the caller saw. */
function unseenEdits(
  { caller }: WriteContext,
  row: { fieldEdits: FieldEdits },
  fields: string[],
  seenAt: SeenAt,
): Map<string, string[]> {
  const byEditor = new Map<string, string[]>();
  for (const field of fields.filter(isTypedField)) {
    const [last] = editsOf(row, [field]);
    if (!seenAt || !last || last.by === caller.id || last.atMs <= epochMs(seenAt)) continue;
    byEditor.set(last.by, [...(byEditor.get(last.by) ?? []), field]);
  }
  return byEditor;
}

async function readFieldContext({ tx, caller, company }: WriteContext): Promise<FieldContext> {
  const roster = await readRoster(tx, caller.companyId);
  return {
    zone: company.timeZone,
    nameOf: (userId) => roster.find(({ id }) => id === userId)?.name ?? "someone",
  };
}

/** A notice quotes the job, so it goes only to someone who may still read those fields. */
async function mayRead(
  { tx }: WriteContext,
  userId: string,
  job: JobRow,
  fields: string[],
): Promise<boolean> {
  const [user] = await tx
    .select({ role: users.role, active: users.active })
    .from(users)
    .where(eq(users.id, userId));
  const isForCrew =
    !isHiddenFromCrew(job) && job.assigneeIds.includes(userId) && !fields.includes("priceCents");
  return user?.active === true && (user.role === "manager" || isForCrew);
}

function valueOf(row: Row, field: string, fieldContext: FieldContext): string {
  return showFieldValue(field, row[field as keyof Row], fieldContext);
}

/** A delete must not take a colleague's later edit with it. */
export async function requireNoUnseenEdit(context: WriteContext, row: Row, seenAt: SeenAt): Promise<void> {
  const edits = [...unseenEdits(context, row, Object.keys(row.fieldEdits), seenAt)];
  if (edits.length === 0) return;
  const fieldContext = await readFieldContext(context);
  const descriptions = edits.map(([editorId, fields]) => {
    const values = fields.map((field) => `${fieldLabel(field)} ${valueOf(row, field, fieldContext)}`);
    return `${fieldContext.nameOf(editorId)} (${values.join(", ")})`;
  });
  refuseField(
    409,
    "updatedAt",
    `Not deleted, because it has since been edited by ${descriptions.join(" and ")}.`,
  );
}

/** Leaves a notice for the caller, and for each colleague whose unseen edit was replaced. Gives the first one's name. */
export async function reportReplacedEdits<Edited extends Row>(
  context: WriteContext,
  job: JobRow,
  { before, after, seenAt }: { before: Edited; after: Edited; seenAt: SeenAt },
): Promise<string | null> {
  const { tx, caller, now } = context;
  const edits = [...unseenEdits(context, before, changedFields(before, after), seenAt)];
  const [first] = edits;
  if (!first) return null;
  const fieldContext = await readFieldContext(context);
  const row: Row = after;
  const subject = "jobId" in row ? `${jobTitle(job)}: ${showItemName(row)}` : jobTitle(job);

  for (const [editorId, fields] of edits) {
    const replaced = fields
      .map(
        (field) =>
          `${fieldLabel(field)} ${valueOf(before, field, fieldContext)} with ${valueOf(after, field, fieldContext)}`,
      )
      .join(", and ");
    const editedBy = (userId: string): string =>
      `${subject} was also edited by ${fieldContext.nameOf(userId)}.`;
    const notices = [{ userId: caller.id, text: `${editedBy(editorId)} You replaced their ${replaced}.` }];
    if (await mayRead(context, editorId, job, fields))
      notices.push({ userId: editorId, text: `${editedBy(caller.id)} They replaced your ${replaced}.` });
    const about = { jobId: job.id, kind: "task", isEditNotice: true, sentAt: now } as const;
    await tx.insert(alerts).values(notices.map((notice) => ({ ...notice, ...about })));
  }
  return fieldContext.nameOf(first[0]);
}
