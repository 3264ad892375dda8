/** What a tab mounts for its first screen must not grow with the company. */
import { cleanupAsync, screen } from "@testing-library/react-native";

import { JobsScreen } from "../src/screens/jobs/JobsScreen";
import { ReportsScreen } from "../src/screens/reports/ReportsScreen";
import { ScheduleScreen } from "../src/screens/schedule/ScheduleScreen";
import { signOut } from "../src/session/session";
import { sheet } from "./offline/fixtures";
import { BUSY } from "./reports/sample";
import { draft, draftsPage, forecastOf, job, NOW, TODAY, trouble, weekWith } from "./schedule/fixtures";
import { startClockAt } from "./support/clock";
import { renderScreen, type Setting } from "./support/render";
import type { Responses } from "./support/stand-in";

interface Size {
  people: number;
  openJobs: number;
}

const SMALL: Size = { people: 12, openJobs: 50 };
const TABS = {
  Jobs: { Screen: JobsScreen, shows: /^J-\d+ · / },
  Schedule: { Screen: ScheduleScreen, shows: /^Crew 1$/ },
  Reports: { Screen: ReportsScreen, shows: /^QA coverage$/ },
};

beforeEach(() => startClockAt(NOW));

/** Everyone has a job this week. Half of the other jobs are overdue, and half are drafts. */
function companyOf({ people, openJobs }: Size): Responses {
  const team = Array.from({ length: people }, (_, n) => ({
    id: `crew${n}`,
    name: `Crew ${n + 1}`,
    role: "crew",
    active: true,
  }));
  const numbers = Array.from({ length: openJobs }, (_, n) => n + 1);
  const thisWeek = team.map(({ id }, n) => job(n + 1, 17, 18, { assigneeIds: [id] }));
  const overdue = numbers.slice(0, openJobs / 2).map((number) => job(number + 100, 15, 16));
  const drafts = numbers.slice(0, openJobs / 2).map((number) => draft(number + 5000));
  const week = weekWith(thisWeek);
  const rows = team.map(({ id, name }, n) => ({
    ...week.rows[0],
    userId: id,
    name,
    jobIds: [`job${n + 1}`],
  }));
  return {
    ...BUSY,
    "GET /team": { items: team, nextCursor: null },
    "GET /jobs/open": { tags: [], items: numbers.map((n) => sheet({ id: `job${n}`, ref: `J-${n}` })) },
    "GET /attention": { today: TODAY, items: overdue.map((each) => trouble("overdue", each)) },
    "GET /forecast": forecastOf(openJobs),
    "GET /schedule": { ...week, rows },
    "GET /schedule/drafts": { ...draftsPage(drafts), items: drafts.slice(0, 20) },
  };
}

async function countMounted(tab: keyof typeof TABS, size: Setting["size"], company: Size): Promise<number> {
  const { Screen, shows } = TABS[tab];
  await renderScreen(<Screen />, { size, responses: companyOf(company) });
  await screen.findAllByText(shows, {}, { timeout: 20_000 });
  const count = screen.UNSAFE_root.findAll(() => true).length;
  await cleanupAsync();
  await signOut();
  return count;
}

describe.each(["phone", "tablet"] as const)("on a %s", (size) => {
  test.each(["Jobs", "Schedule", "Reports"] as const)(
    "%s mounts about as much for 60 people and 2,500 open jobs as for 12 and 50",
    async (tab) => {
      const small = await countMounted(tab, size, SMALL);
      const large = await countMounted(tab, size, { people: 60, openJobs: 2500 });
      expect(large).toBeLessThanOrEqual(small * 1.2);
    },
  );
});

test("a phone mounts no row or card that starts below its first screen", async () => {
  await renderScreen(<ScheduleScreen />, { responses: companyOf(SMALL) });
  expect(screen.getAllByText(/^Crew \d+$/)).toHaveLength(6);
  expect(screen.queryByText("Concrete this week")).toBeNull();
  await cleanupAsync();
  await signOut();

  await renderScreen(<ReportsScreen />, { responses: companyOf(SMALL) });
  const cards = screen.getAllByRole("heading").map(({ children }) => children.join(""));
  expect(cards).toEqual(["Reports", "Completed per week", "Quoted against completed"]);
});
