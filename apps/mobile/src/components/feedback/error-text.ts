import { errorMessage } from "../../api/http";

/** The words to show for anything that was thrown, or already put into words. */
export function errorText(error: unknown): string {
  return typeof error === "string" ? error : errorMessage(error);
}
