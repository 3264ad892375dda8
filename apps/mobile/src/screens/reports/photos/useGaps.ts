import { jobConcrete, type JobSheet, qaGaps, type QaStage, requiredStages } from "@concrete/domain";

import { useSession } from "../../../hooks/useSession";

/** The stages that photo QA holds against this job. */
export function useGaps({ measurements, materials, photos, signOff }: JobSheet): QaStage[] {
  const { qaStages } = useSession().company;
  return qaGaps(
    requiredStages(qaStages, jobConcrete(measurements, materials).excavationOnly),
    photos.map(({ stage }) => stage),
    signOff !== null,
  );
}
