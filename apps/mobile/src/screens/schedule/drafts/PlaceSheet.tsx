import {
  addBusinessDays,
  type Day,
  type DraftJob,
  LIMITS,
  showDay,
  showDayRange,
  showPrice,
} from "@concrete/domain";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, ChoiceChips, TextBox } from "../../../components";
import { useSession, useToday } from "../../../hooks/useSession";
import { useTeam } from "../../../hooks/useTeam";
import { space } from "../../../theme";
import { DayButton } from "../changes/DayButton";
import { Subheading } from "../changes/plan-layout";
import { PlanSheet } from "../changes/PlanSheet";
import { usePlan } from "../changes/usePlan";
import { CrewTicks } from "../crew/CrewTicks";
import { useOpenings } from "../crew/useOpenings";
import type { JobStart } from "../useJobActions";
import { dotted, jobSite, jobTitle, listOf } from "../wording";

const USUAL_COUNTS = ["1", "2", "3", "4", "5"].map((value) => ({ value, label: value }));
const COUNT_ADVICE = `Enter its working days as a whole number, from 1 to ${LIMITS.placedDays}.`;

interface PlaceSheetProps {
  draft: DraftJob;
  start?: JobStart;
  /** Groups to offer whole, each as its sorted ids. */
  crews: string[][];
  onClose: () => void;
}

function readCount(typed: string): number | null {
  const count = /^\s*\d+\s*$/.test(typed) ? Number(typed) : 0;
  return count >= 1 && count <= LIMITS.placedDays ? count : null;
}

/** Until a day is chosen, the job follows the first days on which its crew is free. */
export function PlaceSheet({ draft, start, crews, onClose }: PlaceSheetProps): ReactElement {
  const today = useToday();
  const { company } = useSession();
  const { nameOf } = useTeam();
  const jobId = draft.id;
  const [typedCount, setTypedCount] = useState(String(draft.dayCount ?? 1));
  const [assigneeIds, setAssigneeIds] = useState([
    ...new Set([...draft.assigneeIds, ...(start ? [start.assigneeId] : [])]),
  ]);
  const [chosenDay, setChosenDay] = useState<Day | null>(start?.day ?? draft.firstDay);
  const dayCount = readCount(typedCount);
  const openings = useOpenings({ jobId, assigneeIds, dayCount });
  const firstDay = chosenDay ?? openings.days?.[0] ?? addBusinessDays(today, 1, company);
  const isSettled = chosenDay !== null || !openings.searching;

  // A draft that keeps its own dates keeps them exactly, weekend and all.
  const days =
    firstDay === draft.firstDay && dayCount === draft.dayCount ? {} : dayCount && { firstDay, dayCount };
  const plan = usePlan(
    days && isSettled && assigneeIds.length > 0
      ? { changes: [{ jobId, place: { ...days, assigneeIds } }] }
      : null,
    {
      describe: ({ jobs: [job] }) =>
        `${draft.ref} is scheduled${job ? ` for ${showDayRange(job.firstDay, job.lastDay, today)}` : ""}.`,
      onSaved: onClose,
    },
  );
  const placed = plan.ready ? plan.preview?.jobs[0] : undefined;
  const prompt = !dayCount ? COUNT_ADVICE : isSettled ? "Choose the crew." : "Finding free days…";
  const noOpening = openings.days ? "This crew has no such run of free days within a year." : "";

  return (
    <PlanSheet
      icon="calendar-days"
      title={`Place ${jobTitle(draft)}`}
      subtitle={dotted(jobSite(draft), showPrice(draft.quotedPrice))}
      plan={plan}
      confirmLabel={placed ? `Schedule ${showDayRange(placed.firstDay, placed.lastDay, today)}` : "Schedule"}
      prompt={prompt}
      onClose={onClose}
    >
      <Subheading>Working days</Subheading>
      <View style={styles.counts}>
        <ChoiceChips
          label="Usual numbers of days"
          choices={USUAL_COUNTS}
          chosen={typedCount}
          onChoose={setTypedCount}
        />
        <View style={styles.count}>
          <TextBox
            aria-label="Working days"
            keyboardType="number-pad"
            selectTextOnFocus
            invalid={!dayCount}
            value={typedCount}
            onChangeText={setTypedCount}
          />
        </View>
      </View>
      <Subheading>First day</Subheading>
      <DayButton label="First day" day={firstDay} onPick={setChosenDay} />
      <View style={styles.openings}>
        <AppText variant="supporting">
          {assigneeIds.length === 0 ? "Choose a crew to see when it is free." : "The crew is free from"}
        </AppText>
        {openings.days?.length ? (
          <ChoiceChips
            label="The crew is free from"
            choices={openings.days.map((value) => ({ value, label: showDay(value, today) }))}
            chosen={firstDay}
            onChoose={setChosenDay}
          />
        ) : (
          <AppText variant="supporting">{noOpening}</AppText>
        )}
      </View>
      <Subheading>Crew</Subheading>
      {crews.length > 0 && (
        <ChoiceChips
          label="Usual crews"
          choices={crews.map((ids) => ({ value: ids.join(), label: listOf(ids.map(nameOf).sort()) }))}
          chosen={[...assigneeIds].sort().join()}
          onChoose={(ids) => setAssigneeIds(ids.split(","))}
        />
      )}
      <View>
        <CrewTicks
          chosen={assigneeIds}
          when={dayCount ? { jobId, firstDay, dayCount } : null}
          onChange={setAssigneeIds}
        />
      </View>
    </PlanSheet>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
  count: { width: 72 },
  // The chips come and go as the crew is ticked, which must not shift the ticks.
  openings: { minHeight: space.target + 24, gap: 4 },
});
