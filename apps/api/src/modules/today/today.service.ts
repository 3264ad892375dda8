import type { PhotoRow } from "@concrete/database";
import {
  type Day,
  dayOf,
  epochMs,
  listAt,
  SITE_PHOTO_LIMIT,
  type SiteDay,
  type SiteJob,
  siteState,
  toInstant,
} from "@concrete/domain";
import { Injectable } from "@nestjs/common";

import type { Caller } from "../../common/caller.js";
import { Clock } from "../../common/clock.js";
import { DatabaseService } from "../../infra/database/database.service.js";
import { toJobSummary, toPhotoRecord } from "../jobs/core/mappers.js";
import { isDated } from "../schedule/planned-jobs.js";
import { readDayFacts } from "./day-facts.js";

/** A defect stays in view however many photos follow it. */
function summarisePhotos(newestFirst: PhotoRow[]): Pick<SiteJob, "photos" | "photoCount" | "defectCount"> {
  const defects = newestFirst.filter(({ stage }) => stage === "defect");
  const sentDefects = defects.slice(0, SITE_PHOTO_LIMIT);
  const sent = newestFirst.filter((photo, at) => at < SITE_PHOTO_LIMIT || sentDefects.includes(photo));
  return { photos: sent.map(toPhotoRecord), photoCount: newestFirst.length, defectCount: defects.length };
}

function newestPhotoMs({ photos: [newest] }: SiteJob): number {
  return newest ? epochMs(newest.takenAt) : 0;
}

@Injectable()
export class TodayService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
  ) {}

  async read({ company }: Caller, asked?: Day): Promise<SiteDay> {
    const today = this.clock.today(company);
    const day = asked ?? today;
    const { candidates, taken, signed } = await readDayFacts(this.database.db, company, day);
    const photosOf = new Map<string, PhotoRow[]>();
    for (const photo of taken) listAt(photosOf, photo.jobId).push(photo);
    const signOffOf = new Map(signed.map((signOff) => [signOff.jobId, signOff]));

    const jobs = candidates.filter(isDated).flatMap((job): SiteJob[] => {
      const { startAt, startedAt, startedBy, assigneeIds, untickedCount } = job;
      const photos = photosOf.get(job.id) ?? [];
      const signOff = signOffOf.get(job.id);
      const facts = { signedAt: signOff?.signedAt ?? null, hasPhotos: photos.length > 0, ...job };
      const state = siteState(facts, day, today, company);
      if (!state || !startAt) return [];
      const hasStarted = startedAt && startedBy && dayOf(startedAt, company.timeZone) <= day;
      const summary = toJobSummary(job, {
        state,
        startAt: toInstant(startAt),
        assigneeIds,
        started: hasStarted ? { by: startedBy, at: toInstant(startedAt) } : null,
        signedOff:
          signOff && state === "signed_off"
            ? { by: signOff.signedBy, at: toInstant(signOff.signedAt), untickedCount }
            : null,
        ...summarisePhotos(photos),
      });
      return [summary];
    });
    return { day, jobs: jobs.sort((a, b) => newestPhotoMs(b) - newestPhotoMs(a)) };
  }
}
