import type { PhotoStage, SiteJob } from "@concrete/domain";
import { screen } from "@testing-library/react-native";

import { photo } from "../phone/site";
import { Refusal } from "../support/stand-in";
import { at, job, TODAY } from "./fixtures";
import { show, tap } from "./tab";

function siteJob(number: number, more: Partial<SiteJob>): SiteJob {
  const idle = { started: null, signedOff: null, photos: [], photoCount: 0, defectCount: 0 };
  return { ...job(number, 17, 17), state: "not_started", ...idle, ...more };
}

const shot = (stage: PhotoStage, id: string, hour: number) => ({
  ...photo(stage),
  id,
  takenAt: at(17, hour),
});
const PHOTOS = [
  ...[12, 11, 10, 9].map((hour) => shot("pour", `pour-${hour}`, hour)),
  { ...shot("defect", "defect", 8), caption: "Crack in bay 2" },
];
const JOBS = [
  siteJob(1, {
    state: "under_way",
    started: { by: "ana", at: at(15, 7) },
    photos: PHOTOS,
    photoCount: 5,
    defectCount: 1,
  }),
  siteJob(2, { assigneeIds: ["ben"] }),
  siteJob(3, { state: "signed_off", signedOff: { by: "cal", at: at(17, 11), untickedCount: 2 } }),
];
const showToday = () =>
  show({ "GET /today": ({ query: { day } }) => ({ day, jobs: day === TODAY ? JOBS : [] }) });

test("today's latest photo is two taps away, beside who started and signed off, and the defect", async () => {
  await showToday();
  expect(await screen.findByText("1 under way · 1 not started · 1 signed off")).toBeOnTheScreen();
  await tap(/^Today · 1 defect photo/);
  for (const words of [
    "Started by Ana, Mon 15 Mar, 7:00 am",
    "Ben · due to start 7:00 am",
    "Signed off by Cal, 11:00 am",
    "2 checks not ticked",
    "Defect: Crack in bay 2",
  ])
    expect(screen.getByText(words)).toBeOnTheScreen();
  expect(screen.getByText("Defect")).toBeOnTheScreen();
  await tap(/12:00 pm/);
  expect(screen.getByText("1 of 5")).toBeOnTheScreen();
});

test("steps to earlier days, says when one is old or missing, and closes on today", async () => {
  const app = await showToday();
  await tap(/^Today · /);
  expect(screen.getByRole("button", { name: "Next day" })).toBeDisabled();
  await tap("Previous day");
  expect(screen.getByText("No jobs on site")).toBeOnTheScreen();

  app.responses["GET /today"] = new Refusal(503, "The server is busy.");
  await tap("Previous day");
  expect(screen.getByText("Could not load this day")).toBeOnTheScreen();
  await tap("Next day");
  expect(screen.getByText(/^As it stood on Wed 17 Mar, 8:15 am/)).toBeOnTheScreen();
  await tap(/^Yesterday/);
  expect(screen.getByText("1 under way · 1 not started · 1 signed off")).toBeOnTheScreen();
});
