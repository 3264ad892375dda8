import { JOB_STATUSES, REVIEW_OUTCOMES } from "@concrete/domain";
import { sql } from "drizzle-orm";
import {
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { companies, companyLink, userLink, users } from "./accounts.js";
import { day, editHistory, instant, place, recordId, wholeNumber } from "./columns.js";

export const jobStatusEnum = pgEnum("job_status", JOB_STATUSES);
export const reviewOutcomeEnum = pgEnum("review_outcome", REVIEW_OUTCOMES);

const dayList = (name: string) =>
  day(name)
    .array()
    .notNull()
    .default(sql`'{}'::date[]`);

export const jobs = pgTable(
  "jobs",
  {
    id: recordId(),
    companyId: companyLink(),
    /** The 12 of "J-0012". */
    number: integer("number").notNull(),
    status: jobStatusEnum("status").notNull(),
    /** Its crew never saw it, so it stays hidden from them. */
    cancelledAsDraft: boolean("cancelled_as_draft").notNull().default(false),
    jobType: text("job_type").notNull(),
    client: text("client").notNull(),
    clientRef: text("client_ref").notNull(),
    address: text("address").notNull(),
    suburb: text("suburb").notNull(),
    ...place(),
    startAt: instant("start_at"),
    endAt: instant("end_at"),
    skippedDays: dayList("skipped_days"),
    extraDays: dayList("extra_days"),
    /** Lost to rain. They stay on record when the job moves away from them. */
    lostDays: dayList("lost_days"),
    priceCents: wholeNumber("price_cents").notNull(),
    notes: text("notes").notNull(),
    assigneeIds: uuid("assignee_ids").array().notNull(),
    /** When each former member last left its crew (ISO 8601, by user id). */
    leftCrewAt: jsonb("left_crew_at")
      .$type<Partial<Record<string, string>>>()
      .notNull()
      .default(sql`'{}'::jsonb`),
    /** When Start was tapped, and by whom. Null also for a job that was started before these were kept. */
    startedAt: instant("started_at"),
    startedBy: uuid("started_by").references(() => users.id),
    /** Shared by the jobs that one import made. */
    importId: uuid("import_id"),
    createdBy: userLink("created_by"),
    ...editHistory(),

    // Derived from the job and its children on every write, so that views read this table alone.
    signedBy: uuid("signed_by").references(() => users.id),
    openTaskAssigneeIds: uuid("open_task_assignee_ids")
      .array()
      .notNull()
      .default(sql`'{}'::uuid[]`),
    clientKey: text("client_key").notNull(),
    searchText: text("search_text").notNull().default(""),
    startDay: day("start_day"),
    endDay: day("end_day"),
    firstDay: day("first_day"),
    lastDay: day("last_day"),
    reportDay: day("report_day").notNull(),
    measuredLitres: wholeNumber("measured_litres").notNull(),
    needLitres: wholeNumber("need_litres").notNull(),
    spoilLitres: wholeNumber("spoil_litres").notNull(),
    bookedLitres: wholeNumber("booked_litres").notNull(),
    toOrderLitres: wholeNumber("to_order_litres").notNull(),
    overrunLitres: wholeNumber("overrun_litres").notNull(),
    slabDm2: wholeNumber("slab_dm2").notNull().default(0),
    kerbMm: wholeNumber("kerb_mm").notNull().default(0),
    footingMm: wholeNumber("footing_mm").notNull().default(0),
    unmeasured: boolean("unmeasured").notNull(),
    /** Read these two through `companyStageBits`. */
    requiredStageBits: smallint("required_stage_bits").notNull(),
    missingStageBits: smallint("missing_stage_bits").notNull(),
    defectCount: integer("defect_count").notNull().default(0),
    untickedCount: smallint("unticked_count").notNull().default(0),
    hasConcern: boolean("has_concern").notNull().default(false),
    reviewOutcome: reviewOutcomeEnum("review_outcome"),
  },
  (table) => [
    uniqueIndex("jobs_by_number").on(table.companyId, table.number),
    index("jobs_by_days").on(table.companyId, table.lastDay, table.firstDay),
    index("jobs_with_lost_days")
      .on(table.companyId)
      .where(sql`${table.lostDays} <> '{}'`),
    index("jobs_by_report_day").on(table.companyId, table.reportDay, table.number),
    index("jobs_by_overrun")
      .on(table.companyId, table.overrunLitres.desc().nullsFirst(), table.number)
      .where(sql`${table.overrunLitres} > 0`),
    index("jobs_by_start").on(table.companyId, table.startedAt),
    index("jobs_by_status").on(table.companyId, table.status, table.number),
    index("jobs_by_client").on(table.companyId, table.clientKey, table.number),
    index("jobs_by_text")
      .using("gin", table.searchText.op("gin_trgm_ops"))
      // In KB. Every search reads this list of new entries, and the write that fills it has to merge it.
      .with({ gin_pending_list_limit: 512 }),
  ],
);

/** The last ref given out. A deleted draft's ref is never given again. */
export const jobCounters = pgTable("job_counters", {
  companyId: uuid("company_id")
    .primaryKey()
    .references(() => companies.id),
  lastNumber: integer("last_number").notNull(),
  /** The drafts of an import that is being saved or undone. Read jobs through `jobsOf`, which leaves them out. */
  hiddenNumbers: integer("hidden_numbers")
    .array()
    .notNull()
    .default(sql`'{}'::integer[]`),
});

export type JobRow = typeof jobs.$inferSelect;
