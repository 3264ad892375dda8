import { type Day, type Leave, leaveProblems, showDayRange } from "@concrete/domain";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { bookLeave, LEAVE_PATH, removeLeave } from "../../../api/schedule";
import { ActionButton, AppText, AttemptNotice, ListRow, Sheet, toast } from "../../../components";
import { useAttempt } from "../../../hooks/useAttempt";
import { useCachedData } from "../../../hooks/useCached";
import { useOnline } from "../../../hooks/useConnection";
import { useToday } from "../../../hooks/useSession";
import { useTeam } from "../../../hooks/useTeam";
import { DayRangeButtons } from "../changes/DayButton";
import { NeedsConnection, planStyles, Subheading } from "../changes/plan-layout";
import { whoIs } from "../wording";

interface LeaveSheetProps {
  personId: string;
  day: Day;
  /** The leave that they already have that day. The sheet then removes it, instead of booking more. */
  booked?: Leave;
  onClose: () => void;
}

export function LeaveSheet({ personId, day, booked, onClose }: LeaveSheetProps): ReactElement {
  const today = useToday();
  const online = useOnline();
  const name = useTeam().nameOf(personId);
  const { run, busy, ...attempt } = useAttempt();
  const [range, setRange] = useState({ from: day, to: day });
  const fields = { userId: personId, ...range };
  const [problem] = leaveProblems(fields);
  const others = useCachedData<{ items: Leave[] }>(LEAVE_PATH).data?.items.filter(
    ({ id, userId }) => userId === personId && id !== booked?.id,
  );
  const dates = ({ from, to }: Pick<Leave, "from" | "to">): string => showDayRange(from, to, today);

  const book = (): Promise<void> =>
    run(
      async () => {
        const { jobRefs } = await bookLeave(fields);
        const short = `${whoIs(jobRefs)} short of crew: see Needs attention.`;
        toast(`${name} is on leave ${dates(range)}.${jobRefs.length > 0 ? ` ${short}` : ""}`);
        onClose();
      },
      { request: fields },
    );
  const remove = (leave: Leave): Promise<void> =>
    run(
      async () => {
        await removeLeave(leave.id);
        toast(`${name} is no longer on leave ${dates(leave)}.`);
        onClose();
      },
      { request: leave.id },
    );

  const footer = (
    <>
      <AttemptNotice attempt={attempt} />
      {!online && <NeedsConnection />}
      <ActionButton
        variant={booked ? "danger" : "primary"}
        label={booked ? "Remove this leave" : "Save leave"}
        disabled={!online || problem !== undefined}
        busy={busy}
        onPress={booked ? () => remove(booked) : book}
      />
    </>
  );
  return (
    <Sheet icon="user-x" title={`Leave for ${name}`} footer={footer} onClose={onClose}>
      {booked ? (
        <AppText>
          {name} is on leave {dates(booked)}. To shorten it, remove it and book the days that remain.
        </AppText>
      ) : (
        <DayRangeButtons range={range} error={problem?.message} onChange={setRange} />
      )}
      {others && others.length > 0 && (
        <View>
          <Subheading>Also booked</Subheading>
          {others.map((leave) => (
            <ListRow
              key={leave.id}
              title={dates(leave)}
              trailing={
                <ActionButton
                  variant="outline"
                  label="Remove"
                  aria-label={`Remove: ${dates(leave)}`}
                  disabled={!online || busy}
                  onPress={() => remove(leave)}
                />
              }
              style={planStyles.bare}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
