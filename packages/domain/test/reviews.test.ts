import { expect, it } from "vitest";

import { reviewState } from "../src/index.js";

const CLEAN = ["before", "finish"] as const;
const CRACKED = [...CLEAN, "defect"] as const;

it.each([
  ["an empty checklist", CLEAN, {}, false],
  ["a ticked checklist", CLEAN, { "Joints done": true }, false],
  ["an item recorded as false", CLEAN, { "Joints done": true, "Site clean and safe": false }, true],
  ["a defect photo", CRACKED, {}, true],
  ["a defect photo before sign-off", CRACKED, null, false],
])("knows whether %s is a concern", (_, photoStages, checklist, hasConcern) => {
  expect(reviewState({ photoStages, checklist }).hasConcern).toBe(hasConcern);
});

it.each([
  ["passed", 1, "passed"],
  ["passed", 0, null],
  ["rework", 0, "rework"],
] as const)("with one defect photo, a %s review that saw %i counts as %s", (outcome, defectCount, counts) => {
  expect(
    reviewState({ photoStages: CRACKED, checklist: {}, lastReview: { outcome, defectCount } }),
  ).toMatchObject({
    hasConcern: true,
    reviewOutcome: counts,
  });
});
