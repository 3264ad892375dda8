import { isOneOf, type PhotoStage, QA_STAGES, type QaStage, SIGN_OFF_STAGES } from "../vocabulary.js";

export function requiredStages(companyStages: readonly QaStage[], excavationOnly: boolean): QaStage[] {
  return QA_STAGES.filter(
    (stage) => isOneOf(SIGN_OFF_STAGES, stage) || (!excavationOnly && companyStages.includes(stage)),
  );
}

export function missingStages(required: readonly QaStage[], present: readonly PhotoStage[]): QaStage[] {
  return required.filter((stage) => !present.includes(stage));
}

/** The stages that photo QA counts as missing. Until sign-off, which demands one, no finish photo is due. */
export function qaGaps(
  required: readonly QaStage[],
  present: readonly PhotoStage[],
  isSignedOff: boolean,
): QaStage[] {
  return missingStages(required, present).filter((stage) => isSignedOff || stage !== "finish");
}

/** A set of stages as one small number, for SQL to group by. */
export function stagesToBits(stages: readonly QaStage[]): number {
  return QA_STAGES.reduce((bits, stage, n) => (stages.includes(stage) ? bits | (1 << n) : bits), 0);
}

export function bitsToStages(bits: number): QaStage[] {
  return QA_STAGES.filter((_, n) => bits & (1 << n));
}

/** Keeps, of a job's stored stage bits, those that its company asks for. */
export function companyStageBits(companyStages: readonly QaStage[]): number {
  return stagesToBits(requiredStages(companyStages, false));
}
