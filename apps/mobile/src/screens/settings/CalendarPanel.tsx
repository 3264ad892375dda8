import { addBusinessDays, type ClosedDays } from "@concrete/domain";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { deleteClosedDays } from "../../api/calendar";
import {
  ActionButton,
  AppText,
  AttemptNotice,
  confirm,
  Group,
  IconAction,
  ListRow,
  Panel,
  toast,
} from "../../components";
import { useAttempt } from "../../hooks/useAttempt";
import { useUnclosedJobs } from "../../hooks/useJobs";
import { useSession, useToday } from "../../hooks/useSession";
import { refreshIdentity } from "../../session/session";
import { Capped } from "../schedule/Capped";
import { CloseDaysSheet } from "../schedule/changes/CloseDaysSheet";
import { listOf } from "../schedule/wording";
import { ClosingSheet } from "./ClosingSheet";
import { refsWorkingIn, showClosure } from "./closures";
import { HolidaysSheet } from "./HolidaysSheet";
import { WorkWeekRow } from "./WorkWeekRow";

const FIRST_CLOSURES = 4;

export function CalendarPanel(): ReactElement {
  const { company } = useSession();
  const today = useToday();
  const jobs = useUnclosedJobs().data ?? [];
  const attempt = useAttempt();
  const [sheet, setSheet] = useState<"close" | "holidays" | ClosedDays | null>(null);
  const close = (): void => setSheet(null);
  const coming = company.closedDays.filter(({ to }) => to >= today);
  const earlier = company.closedDays.filter(({ to }) => to < today).reverse();

  async function remove(closure: ClosedDays): Promise<void> {
    const message = `Jobs that run across ${showClosure(closure, today)} will count it as worked. No job moves back.`;
    if (!(await confirm({ title: `Remove ${closure.name}?`, message, confirmLabel: "Remove" }))) return;
    await attempt.run(
      async () => {
        await deleteClosedDays(closure.id);
        await refreshIdentity().catch(() => undefined);
        toast(`${closure.name} is removed.`);
      },
      { request: closure.id },
    );
  }

  function row(closure: ClosedDays): ReactElement {
    const dates = showClosure(closure, today);
    const refs = closure.to < today ? [] : refsWorkingIn(closure, jobs, company);
    return (
      <View key={closure.id}>
        <ListRow
          icon="lock"
          title={closure.name}
          detail={dates}
          trailing={
            <IconAction
              icon="trash-2"
              label={`Remove ${closure.name}, ${dates}`}
              onPress={() => remove(closure)}
            />
          }
        />
        {refs.length > 0 && (
          <View style={styles.work}>
            <AppText variant="supporting" tone="warning" style={styles.words}>
              Still booked then: {listOf(refs)}
            </AppText>
            <ActionButton
              variant="link"
              label="Move work"
              aria-label={`Move work off ${dates}`}
              onPress={() => setSheet(closure)}
            />
          </View>
        )}
      </View>
    );
  }

  return (
    <>
      <Panel flush title="Work week and closed days">
        <WorkWeekRow />
        <ListRow icon="plus" title="Add public holidays" onPress={() => setSheet("holidays")} />
        <ListRow
          icon="plus"
          title="Add closed days"
          detail="A shutdown or a day off for everyone"
          onPress={() => setSheet("close")}
        />
        <Capped items={coming} first={FIRST_CLOSURES} what="closed days">
          {row}
        </Capped>
        {earlier.length > 0 && (
          <Group flush tone="neutral" title="Earlier closed days" count={earlier.length}>
            <Capped items={earlier} first={FIRST_CLOSURES} what="earlier days">
              {row}
            </Capped>
          </Group>
        )}
      </Panel>
      <AttemptNotice attempt={attempt} />
      {sheet === "close" && <CloseDaysSheet day={addBusinessDays(today, 1, company)} onClose={close} />}
      {sheet === "holidays" && <HolidaysSheet onClose={close} />}
      {sheet && typeof sheet === "object" && (
        <ClosingSheet
          title={`Work on ${showClosure(sheet, today)}`}
          closures={[sheet]}
          prompt="Tick the jobs to move."
          confirmLabel={(moved) => (moved ? `Move ${moved}` : "Move nothing")}
          savedText="Saved."
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  work: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    marginTop: -8,
    paddingLeft: 44,
    paddingRight: 12,
  },
  words: { flex: 1 },
});
