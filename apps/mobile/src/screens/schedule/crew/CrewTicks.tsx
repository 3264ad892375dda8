import type { Availability } from "@concrete/domain";
import { type ReactElement, useState } from "react";

import { availabilityPath, type AvailabilityQuery } from "../../../api/schedule";
import { LoadState, TickRow } from "../../../components";
import { useCached } from "../../../hooks/useCached";
import { useToday } from "../../../hooks/useSession";
import { useTeam } from "../../../hooks/useTeam";
import { Capped } from "../Capped";
import { Flag } from "../Flag";
import { availabilityMark } from "./availability-mark";

const FIRST_PEOPLE = 15;

interface CrewTicksProps {
  chosen: string[];
  /** The days or times to mark people for, once they are known. */
  when: AvailabilityQuery | null;
  onChange: (chosen: string[]) => void;
}

/** A deactivated member is listed only if the job has them, so that they can be taken off it. */
export function CrewTicks({ chosen, when, onChange }: CrewTicksProps): ReactElement {
  const today = useToday();
  const team = useTeam();
  const [opened] = useState(chosen);
  const { data, loading } = useCached<Availability>(when && availabilityPath(when));
  if (!team.data) return <LoadState what="the team" error={team.error} onRetry={team.refresh} />;

  const offered = [
    ...team.members.filter(({ id }) => opened.includes(id)),
    ...team.members.filter(({ id, active }) => active && !opened.includes(id)),
  ];
  const markOf = (id: string): ReactElement | undefined => {
    const person = data?.items.find(({ userId }) => userId === id);
    if (person) return <Flag {...availabilityMark(person, today)} />;
    // It holds the mark's line, so that the rows do not shift under a finger.
    return loading ? <Flag icon="clock" tone="neutral" label="Checking…" /> : undefined;
  };
  return (
    <Capped items={offered} first={Math.max(FIRST_PEOPLE, opened.length)} what="people">
      {({ id, name, active }) => (
        <TickRow
          key={id}
          label={name}
          detail={active ? markOf(id) : "Deactivated"}
          checked={chosen.includes(id)}
          onChange={(ticked) => onChange(ticked ? [...chosen, id] : chosen.filter((other) => other !== id))}
        />
      )}
    </Capped>
  );
}
