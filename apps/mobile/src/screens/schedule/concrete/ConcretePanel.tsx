import { mondayOf, showCount, showM3, type WeekJob, type WeekView } from "@concrete/domain";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Group, Panel } from "../../../components";
import { useToday } from "../../../hooks/useSession";
import { space, type Tone } from "../../../theme";
import { Capped } from "../Capped";
import { Flag } from "../Flag";
import { JobLine } from "../JobLine";
import type { JobActions } from "../useJobActions";
import { jobSite, jobTitle, weekDates } from "../wording";
import { OrderLine } from "./OrderLine";
import { weekConcrete } from "./week-concrete";

const EXPLANATION = [
  "These are the scheduled and in-progress jobs of the week in the grid. The figures are for the whole job, even if it runs into another week.",
  "Need is the job's slabs, footings and kerbs with their waste, rounded up to 0.2 m³ once. Excavation is not concrete.",
  "Booked is its concrete orders that are not cancelled. To order is the difference, rounded up to 0.2 m³.",
];

function Amount({ label, m3, tone }: { label: string; m3: number; tone?: Tone }): ReactElement {
  return (
    <View>
      <AppText variant="caption" tone={tone}>
        {label}
      </AppText>
      <AppText variant="row" tone={tone} style={styles.amount}>
        {showM3(m3)}
      </AppText>
    </View>
  );
}

function ConcreteLine({ job, actions }: { job: WeekJob; actions: JobActions }): ReactElement {
  const isShort = job.toOrderM3 > 0;
  const words = (
    <>
      <AppText variant="row" numberOfLines={2}>
        {jobTitle(job)}
      </AppText>
      <AppText variant="supporting" numberOfLines={1}>
        {jobSite(job)}
      </AppText>
      {job.unmeasured ? (
        <Flag icon="ruler" label="Unmeasured" tone="warning" />
      ) : (
        <View style={styles.amounts}>
          <Amount label="Need" m3={job.needM3} />
          <Amount label="Booked" m3={job.bookedM3} />
          {isShort && <Amount label="To order" m3={job.toOrderM3} tone="warning" />}
        </View>
      )}
    </>
  );
  if (isShort)
    return (
      <OrderLine primary job={job} actions={actions}>
        {words}
      </OrderLine>
    );
  const measure = { label: "Measure", onPress: () => actions.act("measure", job) };
  return (
    <JobLine
      jobRef={job.ref}
      onOpen={() => actions.openJob(job.id)}
      action={job.unmeasured ? measure : undefined}
    >
      {words}
    </JobLine>
  );
}

export const ConcretePanel = memo(function ConcretePanel({
  week,
  actions,
}: {
  week: WeekView;
  actions: JobActions;
}): ReactElement {
  const isThisWeek = week.weekStart === mondayOf(useToday());
  const { short, unmeasured, booked, bookedM3 } = weekConcrete(week.jobs);
  const waiting = [...short, ...unmeasured];
  const line = (job: WeekJob): ReactElement => <ConcreteLine key={job.id} job={job} actions={actions} />;
  return (
    <Panel
      flush
      title={isThisWeek ? "Concrete this week" : `Concrete, ${weekDates(week.weekStart)}`}
      explanation={EXPLANATION}
    >
      <Capped key={week.weekStart} items={waiting} first={6} what="jobs">
        {line}
      </Capped>
      {booked.length > 0 && (
        <Group
          flush
          tone="good"
          icon="check"
          title={`${showCount(booked.length, "job")} fully booked · ${showM3(bookedM3)}`}
        >
          <Capped items={booked} first={10} what="booked jobs">
            {line}
          </Capped>
        </Group>
      )}
      {waiting.length + booked.length === 0 && (
        <AppText variant="supporting" style={styles.empty}>
          No open job in this week needs concrete.
        </AppText>
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  amounts: { flexDirection: "row", flexWrap: "wrap", columnGap: 10 },
  amount: { fontSize: 14 },
  empty: { paddingHorizontal: space.card, paddingBottom: space.card },
});
