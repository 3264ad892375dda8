import { capitalise } from "@concrete/domain";

import type { Change } from "../api/changes";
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
export function describeChange(change: Change): string {
  switch (change.op) {
    case "create":
      return describeNew(change);
    case "update":
      return `Edit ${ENTITY_NAMES[change.entity]}`;
    case "delete":
      return `Delete ${ENTITY_NAMES[change.entity]}`;
    case "command":
      return `${capitalise(change.command)} job`;
  }
}

/** Names the flagged item that another waits for. */
export function describeHolder({ change, flag }: OutboxItem): string {
  const fate = flag?.kind === "refused" ? "was refused" : "could not be sent";
  return `Held back by “${describeChange(change)}”, which ${fate}.`;
}
