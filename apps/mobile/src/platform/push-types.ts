import type { Alert } from "@concrete/domain";

/** `sentAt` is when it is shown: at once if that is not in the future. */
export type PushAlert = Pick<Alert, "id" | "jobId" | "kind" | "text" | "sentAt">;

export interface PushService {
  /** Asks for permission. Null when it is refused, or the device has no token to give. */
  register(): Promise<string | null>;
  /** Calls the handler for each alert that is shown while the app is open, until the returned function is called. */
  onReceive(handler: (alert: PushAlert) => void): () => void;
  schedule(alert: PushAlert): Promise<void>;
  /** Calls the handler for a tap on a notification. */
  onOpen(handler: (jobId: string | null) => void): () => void;
  /** The alerts that are scheduled and not yet shown. */
  pendingIds(): Promise<string[]>;
  withdraw(id: string): Promise<void>;
  /** Removes what is scheduled and what is in the tray, so that the device's next user sees none of it. */
  clear(): Promise<void>;
}

export const ALERT_TITLES: Record<PushAlert["kind"], string> = {
  material: "Materials",
  task: "Task",
  assignment: "Your jobs",
};
