import type { Role } from "../vocabulary.js";

/** Who may edit or delete a photo, and delete a task. */
export function isAuthorOrManager(user: { id: string; role: Role }, item: { createdBy: string }): boolean {
  return user.role === "manager" || user.id === item.createdBy;
}
