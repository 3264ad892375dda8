import { type Day, type MemberAvailability, showDays } from "@concrete/domain";

import type { FlagProps } from "../Flag";
import { dotted, listOf, stillOn } from "../wording";

/** "Free", "Busy on J-0003" or "Away Thu 18 Mar". An overdue job is named even on someone who is free. */
export function availabilityMark(person: MemberAvailability, today: Day): FlagProps {
  const { state, busyRefs, awayDays, overdueRefs } = person;
  const overdue = stillOn(overdueRefs.filter((ref) => !busyRefs.includes(ref)));
  switch (state) {
    case "free":
      return { icon: "check", tone: overdue ? "warning" : "good", label: dotted("Free", overdue) };
    case "busy": {
      const busy = busyRefs.length > 0 ? `Busy on ${listOf(busyRefs)}` : "Busy";
      return { icon: "triangle-alert", tone: "warning", label: dotted(busy, overdue) };
    }
    case "away":
      return { icon: "user-x", tone: "error", label: dotted(`Away ${showDays(awayDays, today)}`, overdue) };
  }
}
