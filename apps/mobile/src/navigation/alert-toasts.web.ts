import { toast } from "../components";
import { pushService } from "../platform/push";

/** A browser may not allow notifications, so an arriving alert also shows in the page. */
export function watchAlertToasts(): () => void {
  return pushService.onReceive(({ text }) => toast(text));
}
