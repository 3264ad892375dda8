import type { Instant } from "@concrete/domain";
import { useState } from "react";

import { changedFields, type PlainChange, submitChange } from "../../../session/writes";
import { newId } from "../../../platform/ids";
import { showSavedToast } from "../feedback";
import { useLeave } from "../useLeave";

const SAVED_WORDS = {
  task: "Task saved",
  measurement: "Measurement saved",
  material: "Order saved",
};

type ItemFields = {
  [Entity in keyof typeof SAVED_WORDS]: Extract<PlainChange, { entity: Entity; op: "create" }>["fields"];
};

/**
 * Saves a form's record and closes the form. An edit is compared with the record as the form opened
 * on it, so that a colleague's change to another field survives.
 */
export function useItemSaver<Entity extends keyof ItemFields>(
  entity: Entity,
  jobId: string,
  saved: (ItemFields[Entity] & { id: string; updatedAt: Instant }) | undefined,
): (fields: ItemFields[Entity]) => Promise<void> {
  const leave = useLeave();
  const [{ id, opened }] = useState(() => ({ id: saved?.id ?? newId(), opened: saved }));
  return async (fields) => {
    const write = opened
      ? {
          op: "update",
          changes: changedFields<ItemFields[Entity]>(opened, fields),
          updatedAt: opened.updatedAt,
        }
      : { op: "create", fields };
    showSavedToast(SAVED_WORDS[entity], await submitChange({ entity, jobId, id, ...write } as PlainChange));
    leave();
  };
}
