/** The records that the API sends, and the bodies that make them. */
import type { SheetReviews } from "./quality/reviews.js";
import type { WorkCalendar } from "./schedule/calendar.js";
import type {
  AlertKind,
  JobStatus,
  OrderStatus,
  PhotoStage,
  QaStage,
  Role,
  Shape,
  Unit,
  UploadState,
} from "./vocabulary.js";
import type { OwnDays } from "./schedule/working-days.js";

/** A day in the company's time zone, as YYYY-MM-DD. Days compare correctly as strings. */
export type Day = string;
/** ISO 8601 with an offset. The server always sends UTC, with milliseconds. */
export type Instant = string;
/** Dollars with two decimals, such as "1234.50". */
export type Money = string;

export interface Problem {
  field: string;
  message: string;
}

export interface ErrorBody {
  statusCode: number;
  message: string;
  problems?: Problem[];
}

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export type Patched<T> = T & { editedBy: string | null };

export interface CompanySettings {
  name: string;
  timeZone: string;
  financialYearStartMonth: number;
  qaStages: QaStage[];
  workWeek: number[];
}

export interface Company extends CompanySettings, WorkCalendar {
  id: string;
  createdAt: Instant;
}

export interface Member {
  id: string;
  name: string;
  role: Role;
  active: boolean;
  /** Sent to managers only. */
  email?: string;
}

export interface Profile extends Member {
  companyId: string;
  email: string;
  defaultWastePct: number;
  pushToken: string | null;
}

export interface SignedIn {
  token: string;
  user: Profile;
  company: Company;
}

export interface Invite {
  code: string;
  expiresAt: Instant;
}

export interface Place {
  lat: number | null;
  lng: number | null;
}

export interface JobFields extends Place {
  jobType: string;
  client: string;
  /** The client's own order number, or "". */
  clientRef: string;
  address: string;
  /** "" when there is none; show the address instead. */
  suburb: string;
  startAt: Instant | null;
  endAt: Instant | null;
  quotedPrice: Money;
  notes: string;
  assigneeIds: string[];
}

export interface Job extends Omit<JobFields, "quotedPrice">, OwnDays {
  id: string;
  ref: string;
  status: JobStatus;
  /** Never sent to crew. */
  quotedPrice?: Money;
  /** People with an undone task on this job. */
  openTaskAssigneeIds: string[];
  createdBy: string;
  createdAt: Instant;
  updatedAt: Instant;
}

interface JobItem {
  id: string;
  jobId: string;
  createdBy: string;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface TaskFields {
  title: string;
  assigneeId: string;
  dueAt: Instant | null;
  done: boolean;
}

export interface Task extends JobItem, TaskFields {
  doneAt: Instant | null;
}

export interface Dimensions {
  shape: Shape;
  lengthM: number;
  widthM: number;
  depthM: number;
  wastePct: number;
  /** Null unless the shape is excavation. */
  bulking: number | null;
}

export interface MeasurementFields extends Dimensions {
  label: string;
}

interface Evidence {
  /** It was saved in time, but arrived after the job was closed or its author had left the crew. */
  late: boolean;
}

export interface Measurement extends JobItem, MeasurementFields, Evidence {
  /** It arrived after the job was closed, so it is in none of the job's figures. */
  uncounted: boolean;
  volumeM3: number;
  orderM3: number;
}

export interface PhotoFields extends Place {
  stage: PhotoStage;
  caption: string | null;
  takenAt: Instant;
}

export interface Photo extends JobItem, PhotoFields, Evidence {
  storagePath: string;
  uploadState: UploadState;
  receivedAt: Instant;
}

export interface OrderFields {
  supplier: string;
  material: string;
  quantity: number;
  unit: Unit;
  deliveryAt: Instant;
  status: OrderStatus;
  isConcrete: boolean;
}

export interface MaterialOrder extends JobItem, OrderFields {}

export interface SignOffFields extends Place {
  checklist: Record<string, boolean>;
  signedAt: Instant;
}

export interface SignOff extends SignOffFields {
  id: string;
  jobId: string;
  /** The signer's user id. */
  signedBy: string;
  receivedAt: Instant;
}

/** A job with all of its items. */
export interface JobSheet extends Job, SheetReviews {
  tasks: Task[];
  measurements: Measurement[];
  photos: Photo[];
  materials: MaterialOrder[];
  signOff: SignOff | null;
}

export interface Alert {
  id: string;
  userId: string;
  jobId: string | null;
  kind: AlertKind;
  text: string;
  sentAt: Instant;
  read: boolean;
  /** On a 24-hour delivery reminder, the order that it is about; otherwise null. */
  reminderForOrderId: string | null;
  /** True when it says that one person's edit replaced another's. */
  isEditNotice?: boolean;
}

export interface AlertPage extends Page<Alert> {
  unreadCount: number;
  unreadJobIds: string[];
}

/** What the forms offer from earlier records. */
export interface Suggestions {
  clients: string[];
  /** Most recently used first. */
  suppliers: string[];
}
