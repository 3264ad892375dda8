import { write } from "./client";
import { withQuery } from "./http";

export interface HolidayRegion {
  country?: string;
  state?: string;
}

export function holidaysPath({ country, state }: HolidayRegion): string {
  return withQuery("/holidays", { country, state });
}

export async function deleteClosedDays(id: string): Promise<void> {
  await write({ method: "DELETE", path: `/closed-days/${id}` });
}
