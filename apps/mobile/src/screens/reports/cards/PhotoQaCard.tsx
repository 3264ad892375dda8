import { capitalise, type Report, type ReportJobsFilter, type ReportJobsPage } from "@concrete/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { reportJobsPath } from "../../../api/reports";
import { AppText, Group, Icon, ListRow, LoadState, Panel, Tappable } from "../../../components";
import { useCached } from "../../../hooks/useCached";
import { useAppNavigation } from "../../../navigation/routes";
import { colors, space, tones } from "../../../theme";
import { Meter } from "../charts/Meter";
import { HOW_COUNTED } from "../counting";
import { QaRow } from "../lists/QaRow";
import type { ReportFilters } from "../useReport";
import { showPart, showWhole } from "../wording";
import { type CardProps, COMPLETED } from "./card-props";
import { Headline } from "./Headline";

const ROWS_SHOWN = 5;
const TRACK = { fill: colors.divider };

export function openCoverage({ report: { qa }, openJobs }: CardProps): void {
  openJobs(`${showPart(qa.covered, qa.jobs)} fully photographed`, "qa", COMPLETED);
}

interface PhotoQaCardProps extends CardProps {
  scope: ReportFilters["scope"];
  /** Whether there is room to show the gaps without a tap. */
  roomy: boolean;
}

export function PhotoQaCard({ report, openJobs, scope, roomy }: PhotoQaCardProps): ReactElement {
  const { jobs, covered, fixable, stages } = report.qa;
  const gaps = jobs - covered;
  return (
    <Panel flush title="Photo QA" explanation={HOW_COUNTED.photos}>
      <View style={styles.coverage}>
        <Headline
          figure={jobs === 0 ? "–" : showPart(covered, jobs)}
          words={jobs === 0 ? "No completed jobs to check" : "fully photographed"}
          onPress={() => openCoverage({ report, openJobs })}
        />
        {jobs > 0 && (
          <View style={styles.stages}>
            {stages.map((counts) => (
              <StageBar key={counts.stage} {...counts} openJobs={openJobs} />
            ))}
          </View>
        )}
      </View>
      {fixable > 0 && (
        <Group
          flush
          initiallyOpen
          tone="warning"
          icon="camera"
          title={`${showWhole(fixable)} in progress, still fixable`}
        >
          <FirstJobs
            filter={{ ...scope, qa: "fixable" }}
            onSeeAll={() => openJobs("Still fixable", "qa", { qa: "fixable" })}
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
            filter={{ ...scope, qa: "gaps" }}
            onSeeAll={() => openJobs("Completed with gaps", "qa", { qa: "gaps" })}
          />
        </Group>
      )}
    </Panel>
  );
}

function StageBar({
  stage,
  required,
  present,
  openJobs,
}: Report["qa"]["stages"][number] & Pick<CardProps, "openJobs">): ReactElement {
  const isWhole = present === required;
  const tone = required === 0 ? "neutral" : isWhole ? "good" : "warning";
  const count = required === 0 ? "Not needed" : showPart(present, required);
  const title = `${capitalise(stage)}: ${count}${required === 0 ? "" : " photographed"}`;
  return (
    <Tappable aria-label={title} onPress={() => openJobs(title, "qa", { stage })} style={styles.stage}>
      <View style={styles.stageWords}>
        <AppText variant="supporting" color={colors.navy} weight="600">
          {capitalise(stage)}
        </AppText>
        <View style={styles.count}>
          {required > 0 && (
            <Icon
              name={isWhole ? "check" : "triangle-alert"}
              size={13}
              color={tones[tone].text}
              strokeWidth={2.4}
            />
          )}
          <AppText variant="label" tone={tone}>
            {count}
          </AppText>
        </View>
      </View>
      <Meter part={present} whole={required} color={tones[tone].solid} track={TRACK} />
    </Tappable>
  );
}

function FirstJobs({ filter, onSeeAll }: { filter: ReportJobsFilter; onSeeAll: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const { data, error, refresh } = useCached<ReportJobsPage>(
    reportJobsPath({ ...filter, limit: ROWS_SHOWN }),
  );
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
  stages: { flexDirection: "row", flexWrap: "wrap", columnGap: 14, marginTop: -6 },
  stage: { flexGrow: 1, flexBasis: "40%", justifyContent: "center", gap: 5 },
  stageWords: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  count: { flexDirection: "row", alignItems: "center", gap: 3 },
});
