/** A draft's delete must not take with it what a colleague has added since. */
import { epochMs, type Instant, JOB_ITEM_KINDS, showCount } from "@concrete/domain";
import { refuseField } from "../../../common/errors.js";
import { InstantField, OPTIONAL } from "../../../common/fields.js";
import { DeleteQuery } from "./edit-conflicts.js";
import { ITEM_TABLES, listItems } from "./items.js";
import type { WriteContext } from "./write-context.js";

export class DraftDeleteQuery extends DeleteQuery {
  /** When the latest item of a colleague's that the sender saw was made, or else the draft. */
  @InstantField(OPTIONAL) itemsSeenTo?: Instant;
}

export async function requireNoUnseenItem(
  { tx, caller }: WriteContext,
  jobId: string,
  { itemsSeenTo }: DraftDeleteQuery,
): Promise<void> {
  if (!itemsSeenTo) return;
  const added: string[] = [];
  for (const [kind, { list }] of Object.entries(JOB_ITEM_KINDS)) {
    const { length } = (await listItems(tx, ITEM_TABLES[list], jobId)).filter(
      ({ createdBy, createdAt }) => createdBy !== caller.id && epochMs(createdAt) > epochMs(itemsSeenTo),
    );
    if (length > 0) added.push(showCount(length, kind));
  }
  if (added.length > 0)
    refuseField(409, "updatedAt", `Not deleted, because a colleague has since added ${added.join(" and ")}.`);
}
