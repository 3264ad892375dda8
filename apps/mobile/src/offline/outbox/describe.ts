import { capitalise, type FieldContext, fieldLabel, showFieldValue, showItemName } from "@concrete/domain";

import type { Change } from "../../api/changes";
import type { OutboxItem } from "./outbox-item";

export const ENTITY_NAMES: Record<Change["entity"], string> = {
  job: "job",
  task: "task",
  measurement: "measurement",
  material: "order",
  photo: "photo",
  signOff: "sign-off",
};

function describeNew(change: Extract<Change, { op: "create" }>): string {
  switch (change.entity) {
    case "job":
      return `New job: ${change.fields.jobType}`;
    case "task":
      return `New task: ${change.fields.title}`;
    case "measurement": {
      const { label, lengthM, widthM, depthM } = change.fields;
      return `New measurement: ${label}, ${lengthM} × ${widthM} × ${depthM} m`;
    }
    case "material":
      return `New order: ${change.fields.material}`;
    case "photo":
      return `${capitalise(change.fields.stage)} photo`;
    case "signOff":
      return "Sign-off";
  }
}

/** A line for the list of unsent items. */
export function describeChange({ change, record }: OutboxItem): string {
  const isNamed = record && change.entity !== "job";
  const subject = isNamed
    ? showItemName(record as Parameters<typeof showItemName>[0])
    : ENTITY_NAMES[change.entity];
  switch (change.op) {
    case "create":
      return describeNew(change);
    case "update":
      return `Edit ${subject}`;
    case "delete":
      return `Delete ${subject}`;
    case "command":
      return `${capitalise(change.command)} job`;
  }
}

/** What was typed, a line for each field. */
export function describeEdits({ change }: OutboxItem, context: FieldContext): string[] {
  return Object.entries(change.op === "update" ? change.changes : {}).map(
    ([field, value]) => `${capitalise(fieldLabel(field))}: ${showFieldValue(field, value, context)}`,
  );
}

/** Names the flagged item that another waits for. */
export function describeBlocker(blocker: OutboxItem): string {
  const fate = blocker.flag?.kind === "refused" ? "a refused item" : "an item that could not be sent";
  return `Held back by ${fate}: ${describeChange(blocker)}.`;
}
