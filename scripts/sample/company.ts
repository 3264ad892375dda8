import {
  addDays,
  type Day,
  HOUR_MS,
  instantAt,
  isWeekend,
  type JobStatus,
  measure,
  type PhotoStage,
  QA_STAGES,
  wallTime,
} from "@concrete/domain";

import type { Account, JobPlan } from "./client.js";
import { addTimeOff, loseLastWeekday, type SampleDays, type Shift, workShift } from "./recent-days.js";

const CLIENTS = ["Northside Council", "Riverbend Council", "Ridgeline Homes"];
const SUBURBS = ["Epping", "Ryde", "Eastwood", "Hornsby", "Galston", "Putney", "Dural"];
const TYPES = [
  "Footpath",
  "Kerb and channel",
  "Driveway",
  "Shared path",
  "Excavation",
  "Bus shelter slab",
  "Kerb ramp",
  "House slab",
];

interface Booking {
  /** Weekdays from today. */
  first: number;
  days: number;
  crew: number[];
  status: JobStatus;
  unmeasured?: boolean;
  /** The part of the order quantity that is booked. */
  booked?: number;
  photos?: PhotoStage[];
  /** What the first of its crew has done today. */
  shift?: Shift;
  /** It lost the last weekday to rain. */
  wet?: boolean;
}

/** The weeks around today, with one of most kinds of trouble in them. */
const CURRENT: Booking[] = [
  {
    first: -2,
    days: 3,
    crew: [0, 1],
    status: "in_progress",
    booked: 1,
    photos: ["before"],
    wet: true,
    shift: { photos: [["finish", 11.5]] },
  },
  {
    first: 0,
    days: 3,
    crew: [2],
    status: "scheduled",
    booked: 0.7,
    shift: {
      start: 7.1,
      photos: [
        ["before", 7.3],
        ["defect", 8],
        ["boxing", 9.5],
      ],
    },
  },
  { first: -2, days: 2, crew: [3], status: "in_progress", booked: 1, photos: ["before", "boxing", "pour"] },
  { first: 1, days: 1, crew: [2], status: "scheduled", booked: 1 },
  { first: 1, days: 2, crew: [3], status: "scheduled" },
  { first: 1, days: 1, crew: [4], status: "scheduled", booked: 1 },
  { first: 2, days: 1, crew: [0], status: "scheduled", booked: 1 },
  { first: 3, days: 2, crew: [5], status: "scheduled", unmeasured: true },
  { first: 4, days: 5, crew: [0, 1], status: "scheduled", booked: 1 },
  { first: 6, days: 3, crew: [2, 3], status: "scheduled" },
  { first: 9, days: 4, crew: [4, 5], status: "scheduled" },
  { first: 11, days: 5, crew: [0, 2], status: "scheduled" },
  { first: 15, days: 2, crew: [1], status: "scheduled", unmeasured: true },
  { first: 19, days: 3, crew: [3, 4], status: "scheduled" },
  { first: 5, days: 2, crew: [], status: "draft" },
  { first: 12, days: 1, crew: [], status: "draft", unmeasured: true },
  { first: -1, days: 1, crew: [5], status: "cancelled" },
  {
    first: -1,
    days: 2,
    crew: [4],
    status: "in_progress",
    booked: 1,
    photos: ["before", "boxing", "pour"],
    shift: { photos: [["finish", 10.5]], signOff: 11 },
  },
];

const FINISHED: Booking[] = Array.from({ length: 44 }, (_, n) => ({
  first: n - 45,
  days: 2,
  crew: [n % 2 ? 4 : 5],
  status: "completed",
  booked: n % 5 === 1 ? 1.15 : 1,
  photos: QA_STAGES.filter(
    (stage) => !(stage === "boxing" && n % 7 === 0) && !(stage === "pour" && n % 9 === 4),
  ),
}));

function weekdayFrom(day: Day, count: number): Day {
  if (count === 0) return day;
  const next = addDays(day, Math.sign(count));
  return weekdayFrom(next, isWeekend(next) ? count : count - Math.sign(count));
}

function sampleDays(now: Date, zone: string): SampleDays {
  const { day: today, clockMs } = wallTime(now, zone);
  const end = Math.min(12, clockMs / HOUR_MS);
  const start = Math.min(7, end * 0.85);
  return {
    day: (offset) => weekdayFrom(today, offset),
    earlierToday: (hour) =>
      instantAt(today, Math.floor((start + ((hour - 7) / 5) * (end - start)) * HOUR_MS), zone),
  };
}

/** Fills an empty company with six crew and two months of invented jobs around `now`. Returns the crew. */
export async function fillSampleCompany(owner: Account, zone: string, now = new Date()): Promise<Account[]> {
  const calendar = sampleDays(now, zone);
  const at = (offset: number, hour: number): string => instantAt(calendar.day(offset), hour * HOUR_MS, zone);
  const crew: Account[] = [];
  for (const letter of "ABCDEF") crew.push(await owner.hire(`Crew ${letter}`));

  const plan = (
    { first, days, crew: members, status, unmeasured, booked, photos, shift }: Booking,
    n: number,
  ): JobPlan => {
    const jobType = TYPES[n % TYPES.length];
    const isKerb = jobType === "Kerb and channel";
    const shape = jobType === "Excavation" ? "excavation" : isKerb ? "kerb" : "slab";
    const size = {
      shape,
      lengthM: days * (12 + ((n * 7) % 15)) * (isKerb ? 4 : 1),
      widthM: isKerb ? 0.5 : 2,
      depthM: 0.125,
      wastePct: 10,
    } as const;
    const quantity = Math.round(measure({ ...size, bulking: null }).orderM3 * (booked ?? 0) * 5) / 5;
    const delivery = {
      deliveryAt: at(Math.max(1, first), 7.5),
      status: status === "completed" || shift?.signOff ? "delivered" : "confirmed",
    };
    return {
      status,
      jobType,
      client: CLIENTS[n % CLIENTS.length],
      clientRef: `PO-${4100 + n}`,
      address: `${n + 2} Sample Street`,
      suburb: SUBURBS[n % SUBURBS.length],
      startAt: at(first, 7),
      endAt: at(first + days - 1, 15),
      startedAt: at(first, 7),
      signedAt: at(first + days - 1, 15),
      quotedPrice: String(days * (3200 + ((n * 370) % 2600))),
      assigneeIds: crew.filter((_, index) => members.includes(index)).map((member) => member.id),
      measurements: unmeasured ? [] : [{ label: "Main area", ...size }],
      materials:
        quantity && shape !== "excavation"
          ? [{ supplier: "Sample Readymix", material: "Concrete", unit: "m3", quantity, ...delivery }]
          : [],
      photos,
    };
  };
  for (const [n, booking] of [...FINISHED, ...CURRENT].entries()) {
    const job = await owner.addJob(plan(booking, n));
    if (booking.wet) await loseLastWeekday(owner, job, calendar);
    const worker = crew.find(({ id }) => job.assigneeIds.includes(id));
    if (booking.shift && worker) await workShift(worker, job, booking.shift, calendar);
  }
  await addTimeOff(owner, crew[4] ?? owner, calendar);
  return crew;
}
