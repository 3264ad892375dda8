import { type Availability, type MemberAvailability, type PlannedJob, showDayRange } from "@concrete/domain";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { availabilityPath } from "../../../api/schedule";
import { ActionButton, AppText, ChoiceChips, ListRow, LoadState } from "../../../components";
import { useCached } from "../../../hooks/useCached";
import { useToday } from "../../../hooks/useSession";
import { useTeam } from "../../../hooks/useTeam";
import { Capped } from "../Capped";
import { availabilityMark } from "../crew/availability-mark";
import { dotted, jobTitle, listOf } from "../wording";
import { planStyles, Subheading } from "./plan-layout";
import { PlanSheet } from "./PlanSheet";
import { usePlan } from "./usePlan";

const STATES = ["free", "busy", "away"] as const;

interface ChangeCrewSheetProps {
  job: PlannedJob;
  /** Who comes off, unless the owner picks another of the crew. */
  personId?: string;
  onClose: () => void;
}

function CandidateRow({
  person,
  onPress,
}: {
  person: MemberAvailability;
  onPress?: () => void;
}): ReactElement {
  const { label, icon } = availabilityMark(person, useToday());
  return (
    <ListRow
      title={person.name}
      detail={label}
      icon={icon}
      onPress={onPress}
      style={[planStyles.bare, planStyles.divided]}
    />
  );
}

export function ChangeCrewSheet({ job, personId, onClose }: ChangeCrewSheetProps): ReactElement {
  const today = useToday();
  const { nameOf } = useTeam();
  const availability = useCached<Availability>(availabilityPath({ jobId: job.id }));
  const [from, setFrom] = useState(
    personId ?? (job.assigneeIds.length === 1 ? job.assigneeIds[0] : undefined),
  );
  const [to, setTo] = useState<MemberAvailability>();
  const plan = usePlan(from && to ? { changes: [{ jobId: job.id, swap: { from, to: to.userId } }] } : null, {
    describe: ({ jobs }) =>
      `${job.ref} is now with ${listOf(jobs.flatMap(({ assigneeIds }) => assigneeIds.map(nameOf)))}.`,
    onSaved: onClose,
  });
  const candidates = availability.data?.items
    .filter(({ userId }) => !job.assigneeIds.includes(userId))
    .sort((a, b) => STATES.indexOf(a.state) - STATES.indexOf(b.state));

  return (
    <PlanSheet
      icon="users"
      title="Change crew"
      subtitle={dotted(jobTitle(job), showDayRange(job.firstDay, job.lastDay, today))}
      plan={plan}
      confirmLabel="Swap and tell crew"
      prompt={from ? "Choose who takes over." : "Choose who comes off the job."}
      onClose={onClose}
    >
      <Subheading>Who comes off</Subheading>
      <ChoiceChips
        label="Who comes off"
        choices={job.assigneeIds.map((value) => ({ value, label: nameOf(value) }))}
        chosen={from}
        onChoose={setFrom}
      />
      <View>
        <Subheading>Who takes over, with their open tasks</Subheading>
        {to ? (
          <>
            <CandidateRow person={to} />
            <ActionButton
              variant="link"
              icon="arrow-left-right"
              label="Choose someone else"
              onPress={() => setTo(undefined)}
            />
          </>
        ) : (
          <Capped items={candidates ?? []} first={15} what="people">
            {(person) => <CandidateRow key={person.userId} person={person} onPress={() => setTo(person)} />}
          </Capped>
        )}
        {candidates?.length === 0 && (
          <AppText variant="supporting">
            Everyone is already on this job. Invite more people from Team.
          </AppText>
        )}
        {!candidates && plan.online && (
          <LoadState what="who is free" error={availability.error} onRetry={availability.refresh} />
        )}
      </View>
    </PlanSheet>
  );
}
