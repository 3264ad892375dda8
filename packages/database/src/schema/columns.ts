/** Column shapes that several tables share. */
import { sql } from "drizzle-orm";
import { bigint, date, doublePrecision, jsonb, timestamp, uuid } from "drizzle-orm/pg-core";

/** For each field of a row, when each user last changed it (ISO 8601, by user id). */
export type FieldEdits = Partial<Record<string, Record<string, string>>>;

export const recordId = () => uuid("id").primaryKey().defaultRandom();
export const instant = (name: string) => timestamp(name, { withTimezone: true, precision: 3 });
export const day = (name: string) => date(name, { mode: "string" });
export const wholeNumber = (name: string) => bigint(name, { mode: "number" });

/** Order of arrival. Two rows can share a millisecond, so a timestamp cannot give it. */
export const arrival = () => wholeNumber("seq").notNull().generatedAlwaysAsIdentity();

export const place = () => ({ lat: doublePrecision("lat"), lng: doublePrecision("lng") });

export const editHistory = () => ({
  createdAt: instant("created_at").notNull(),
  updatedAt: instant("updated_at").notNull(),
  fieldEdits: jsonb("field_edits")
    .$type<FieldEdits>()
    .notNull()
    .default(sql`'{}'::jsonb`),
});
