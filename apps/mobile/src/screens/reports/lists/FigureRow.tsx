import { type ReportJob, showDay, STATUS_LABELS } from "@concrete/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Icon, Tappable } from "../../../components";
import { useToday } from "../../../hooks/useSession";
import { colors, statusTones } from "../../../theme";
import { ConcernLine } from "../../review/ConcernLine";
import { jobSite } from "../../schedule/wording";
import { nameJob } from "../wording";
import { describeOverrun, describeWorked, JOB_FIGURES, NOT_MEASURED } from "./figures";
import { rowStyles } from "./row-styles";

interface FigureRowProps {
  job: ReportJob;
  figure: keyof typeof JOB_FIGURES;
  /** Leaves out the client and place, for a row on a card. */
  brief?: boolean;
  selected?: boolean;
  onPress: () => void;
}

/** A job and what it adds to a figure. */
export function FigureRow({ job, figure, brief, selected, onPress }: FigureRowProps): ReactElement {
  const today = useToday();
  const amount = JOB_FIGURES[figure](job);
  const isOverrun = figure === "overrun";
  const working = isOverrun ? describeOverrun(job) : figure === "underWay" && describeWorked(job);
  return (
    <Tappable
      aria-current={selected}
      onPress={onPress}
      style={[rowStyles.row, selected && rowStyles.selected]}
    >
      <View style={rowStyles.words}>
        <View style={styles.line}>
          <AppText variant="row" numberOfLines={2} style={styles.name}>
            {nameJob(job)}
          </AppText>
          <AppText
            variant="section"
            tone={isOverrun || amount === NOT_MEASURED ? "warning" : undefined}
            style={styles.amount}
          >
            {amount}
          </AppText>
        </View>
        {!brief && (
          <AppText variant="supporting" numberOfLines={2}>
            {job.client} · {jobSite(job)}
          </AppText>
        )}
        <ConcernLine state={job} />
        {working ? (
          <AppText variant="supporting">{working}</AppText>
        ) : (
          <AppText variant="supporting">
            <AppText variant="supporting" tone={statusTones[job.status]} weight="600">
              {STATUS_LABELS[job.status]}
            </AppText>{" "}
            · {showDay(job.reportDay, today)}
          </AppText>
        )}
      </View>
      <Icon name="chevron-right" size={16} color={colors.secondary} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
  name: { flexGrow: 1, flexBasis: 120 },
  amount: { maxWidth: "100%" },
});
