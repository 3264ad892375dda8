import { jobConcrete, type JobSheet, missingStages, type QaStage, requiredStages } from "@concrete/domain";

/** The stages that the company's photo QA wants of this job, and that it lacks. */
export function lackingStages(job: JobSheet, companyStages: readonly QaStage[]): QaStage[] {
  const { excavationOnly } = jobConcrete(job.measurements, job.materials);
  return missingStages(
    requiredStages(companyStages, excavationOnly),
    job.photos.map(({ stage }) => stage),
  );
}
