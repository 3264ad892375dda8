import { type ReportJobsPage, showCount } from "@concrete/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { firstJobsPath } from "../../../api/reports";
import { ActionButton, Group, ListRow, LoadState, Panel } from "../../../components";
import { useCachedData } from "../../../hooks/useCached";
import { useAppNavigation } from "../../../navigation/routes";
import { colors, space } from "../../../theme";
import { HOW_COUNTED } from "../counting";
import { QaRow } from "../lists/QaRow";
import type { ReportFilters } from "../useReport";
import { showFraction, showWhole } from "../wording";
import type { CardProps } from "./card-props";
import { Headline } from "./Headline";
import { StageBar } from "./StageBar";

export function openCoverage(showJobs: CardProps["showJobs"]): void {
  showJobs("Fully photographed", "qa", { qa: "covered" });
}

interface PhotoQaCardProps extends CardProps {
  scope: ReportFilters["scope"];
  /** Whether there is room to show the gaps without a tap. */
  roomy: boolean;
}

export function PhotoQaCard({ report, showJobs, scope, roomy }: PhotoQaCardProps): ReactElement {
  const { jobs, covered, fixable, concerns, reviewed, stages } = report.qa;
  const navigation = useAppNavigation();
  const gaps = jobs - covered;
  return (
    <Panel flush title="Photo QA" explanation={HOW_COUNTED.photos}>
      <View style={styles.coverage}>
        <Headline
          figure={jobs === 0 ? "–" : showFraction(covered, jobs)}
          words={jobs === 0 ? "No completed jobs to check" : "fully photographed"}
          onPress={() => openCoverage(showJobs)}
        />
        {jobs > 0 && (
          <View style={styles.stages}>
            {stages.map((counts) => (
              <StageBar key={counts.stage} {...counts} showJobs={showJobs} />
            ))}
          </View>
        )}
      </View>
      {jobs > 0 && (
        <View style={styles.review}>
          <ActionButton
            variant="link"
            trailingIcon="chevron-right"
            label={`${showFraction(reviewed, jobs)} reviewed`}
            onPress={() => showJobs("Reviewed", "qa", { qa: "reviewed" })}
          />
          {reviewed < jobs && (
            <ActionButton
              icon="list-checks"
              label={`Review ${showCount(jobs - reviewed, "job")}`}
              onPress={() => navigation.navigate("Review", { scope })}
              style={styles.start}
            />
          )}
        </View>
      )}
      {concerns > 0 && (
        <Group
          flush
          initiallyOpen
          tone="error"
          icon="triangle-alert"
          title={`${showWhole(concerns)} with a concern`}
        >
          <FirstJobs
            path={firstJobsPath(scope, "concerns")}
            onSeeAll={() => showJobs("With a concern", "qa", { qa: "concerns" })}
          />
        </Group>
      )}
      {fixable > 0 && (
        <Group
          flush
          initiallyOpen
          tone="warning"
          icon="camera"
          title={`${showWhole(fixable)} in progress, still fixable`}
        >
          <FirstJobs
            path={firstJobsPath(scope, "fixable")}
            onSeeAll={() => showJobs("Still fixable", "qa", { qa: "fixable" })}
          />
        </Group>
      )}
      {gaps > 0 && (
        <Group
          flush
          initiallyOpen={roomy}
          tone="error"
          icon="image-off"
          title={`${showWhole(gaps)} completed with gaps`}
        >
          <FirstJobs
            path={firstJobsPath(scope, "gaps")}
            onSeeAll={() => showJobs("Completed with gaps", "qa", { qa: "gaps" })}
          />
        </Group>
      )}
    </Panel>
  );
}

function FirstJobs({ path, onSeeAll }: { path: string; onSeeAll: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const { data, error, refresh } = useCachedData<ReportJobsPage>(path);
  if (!data) return <LoadState what="these jobs" error={error} onRetry={refresh} />;
  return (
    <>
      {data.items.map((job) => (
        <QaRow key={job.id} job={job} onPress={() => navigation.navigate("JobPhotos", { jobId: job.id })} />
      ))}
      {data.nextCursor && <ListRow title={`See all ${showWhole(data.sum.count)}`} onPress={onSeeAll} />}
    </>
  );
}

const styles = StyleSheet.create({
  coverage: { paddingHorizontal: space.card, paddingBottom: 6 },
  stages: { marginTop: -6 },
  start: { flexGrow: 1 },
  review: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 24,
    paddingHorizontal: space.card,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
