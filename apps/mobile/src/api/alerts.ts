import { ask } from "./client";

export const ALERTS_PATH = "/alerts";

export async function postAlertRead(id: string): Promise<void> {
  await ask({ method: "POST", path: `${ALERTS_PATH}/${id}/read` });
}
