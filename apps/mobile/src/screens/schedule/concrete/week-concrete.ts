import { compareText, isOpen, litresToM3, m3ToLitres, type WeekJob } from "@concrete/domain";

export interface WeekConcrete {
  short: WeekJob[];
  unmeasured: WeekJob[];
  booked: WeekJob[];
  /** What is booked for the jobs that are fully booked. */
  bookedM3: number;
}

/** Sorts a week's open jobs by whether their concrete is booked. Excavation needs none, so it is left out. */
export function weekConcrete(jobs: readonly WeekJob[]): WeekConcrete {
  const open = jobs.filter((job) => isOpen(job.status)).sort((a, b) => compareText(a.startAt, b.startAt));
  const booked = open.filter((job) => job.needM3 > 0 && job.toOrderM3 === 0);
  return {
    short: open.filter((job) => job.toOrderM3 > 0),
    unmeasured: open.filter((job) => job.unmeasured),
    booked,
    bookedM3: litresToM3(booked.reduce((litres, job) => litres + m3ToLitres(job.bookedM3), 0)),
  };
}
