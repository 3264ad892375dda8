import {
  type ClosedDays,
  DEFAULT_CALENDAR,
  DEFAULT_FINANCIAL_YEAR_START_MONTH,
  DEFAULT_WASTE_PCT,
  QA_STAGES,
  type QaStage,
  RESET_CODE_KINDS,
  ROLES,
} from "@concrete/domain";
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { instant, recordId } from "./columns.js";

export const roleEnum = pgEnum("role", ROLES);

export const companies = pgTable("companies", {
  id: recordId(),
  name: text("name").notNull(),
  timeZone: text("time_zone").notNull(),
  financialYearStartMonth: integer("financial_year_start_month")
    .notNull()
    .default(DEFAULT_FINANCIAL_YEAR_START_MONTH),
  qaStages: text("qa_stages")
    .array()
    .$type<QaStage[]>()
    .notNull()
    .default([...QA_STAGES]),
  workWeek: integer("work_week").array().notNull().default(DEFAULT_CALENDAR.workWeek),
  closedDays: jsonb("closed_days").$type<ClosedDays[]>().notNull().default([]),
  /** The `FIGURES_VERSION` that its jobs' figures were computed by. Data that names none has the first. */
  figuresVersion: integer("figures_version").notNull().default(1),
  /** While the time zone changes, the jobs up to this number may still have their days in the old one. */
  staleDaysThrough: integer("stale_days_through").notNull().default(0),
  createdAt: instant("created_at").notNull().defaultNow(),
});

export const companyLink = () =>
  uuid("company_id")
    .notNull()
    .references(() => companies.id);

export const users = pgTable(
  "users",
  {
    id: recordId(),
    companyId: companyLink(),
    name: text("name").notNull(),
    /** Trimmed and in lower case. */
    email: text("email").notNull().unique(),
    passwordHash: text("password_hash").notNull(),
    /** Null while they still have their first password. */
    passwordChangedAt: instant("password_changed_at"),
    role: roleEnum("role").notNull(),
    active: boolean("active").notNull().default(true),
    defaultWastePct: doublePrecision("default_waste_pct").notNull().default(DEFAULT_WASTE_PCT),
    pushToken: text("push_token"),
    createdAt: instant("created_at").notNull().defaultNow(),
  },
  (table) => [index("users_by_company").on(table.companyId)],
);

export const userLink = (name: string) =>
  uuid(name)
    .notNull()
    .references(() => users.id);

/** One row for each token that still works. */
export const signIns = pgTable(
  "sign_ins",
  {
    id: recordId(),
    userId: userLink("user_id"),
    createdAt: instant("created_at").notNull().defaultNow(),
  },
  (table) => [index("sign_ins_by_user").on(table.userId)],
);

/** Secrets that the server makes at its first start. */
export const serverSecrets = pgTable("server_secrets", {
  name: text("name").primaryKey(),
  value: text("value").notNull(),
});

export const invites = pgTable("invites", {
  code: text("code").primaryKey(),
  companyId: companyLink(),
  role: roleEnum("role").notNull().default("crew"),
  expiresAt: instant("expires_at").notNull(),
  usedBy: uuid("used_by").references(() => users.id),
  /** Null for an invite from before makers were recorded. */
  createdBy: uuid("created_by").references(() => users.id),
});

/** Each sets a new password once. A member has at most one of each kind. */
export const resetCodes = pgTable(
  "reset_codes",
  {
    userId: userLink("user_id"),
    kind: text("kind", { enum: RESET_CODE_KINDS }).notNull(),
    codeHash: text("code_hash").notNull(),
    createdBy: userLink("created_by"),
    createdAt: instant("created_at").notNull(),
    /** Null for a recovery code. */
    expiresAt: instant("expires_at"),
  },
  (table) => [primaryKey({ columns: [table.userId, table.kind] })],
);

export type CompanyRow = typeof companies.$inferSelect;
export type UserRow = typeof users.$inferSelect;
export type InviteRow = typeof invites.$inferSelect;
