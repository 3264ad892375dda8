import type { Instant } from "@concrete/domain";
import { useState } from "react";

import { changedFields, type PlainChange, submitChange } from "../../../session/writes";
import { newId } from "../../../platform/ids";
import { announceSaved } from "../feedback";
import { useLeave } from "../useLeave";

interface PartFields {
  task: Extract<PlainChange, { entity: "task"; op: "create" }>["fields"];
  measurement: Extract<PlainChange, { entity: "measurement"; op: "create" }>["fields"];
  material: Extract<PlainChange, { entity: "material"; op: "create" }>["fields"];
}

const SAVED_WORDS: Record<keyof PartFields, string> = {
  task: "Task saved",
  measurement: "Measurement saved",
  material: "Order saved",
};

/**
 * Saves a form's record and closes the form. An edit is compared with the record as the form opened
 * on it, so that a colleague's change to another field survives.
 */
export function usePartSaver<Entity extends keyof PartFields>(
  entity: Entity,
  jobId: string,
  saved: (PartFields[Entity] & { id: string; updatedAt: Instant }) | undefined,
): (fields: PartFields[Entity]) => Promise<void> {
  const leave = useLeave();
  const [{ id, opened }] = useState(() => ({ id: saved?.id ?? newId(), opened: saved }));
  return async (fields) => {
    const write = opened
      ? {
          op: "update",
          changes: changedFields<PartFields[Entity]>(opened, fields),
          updatedAt: opened.updatedAt,
        }
      : { op: "create", fields };
    announceSaved(SAVED_WORDS[entity], await submitChange({ entity, jobId, id, ...write } as PlainChange));
    leave();
  };
}
