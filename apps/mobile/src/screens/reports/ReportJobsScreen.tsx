import type { ReportJob, ReportJobsPage } from "@concrete/domain";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { reportJobsPath } from "../../api/reports";
import { usePaged } from "../../hooks/usePaged";
import { useLayout } from "../../hooks/useLayout";
import { type ScreenProps, useAppNavigation } from "../../navigation/routes";
import { colors } from "../../theme";
import { JobSheetBody } from "../jobs/sheet/JobSheetBody";
import { JobsBehind } from "./lists/JobsBehind";
import { JobProof } from "./photos/JobProof";
import { ConnectionStrip } from "../unsent/ConnectionStrip";

const PAGE_SIZE = 100;

/** The jobs behind a figure. A tablet shows the chosen one beside the list. */
export function ReportJobsScreen({ filter, figure }: ScreenProps<"ReportJobs">): ReactElement {
  const navigation = useAppNavigation();
  const { hasTwoPanes } = useLayout();
  const list = usePaged<ReportJob, ReportJobsPage>(reportJobsPath({ ...filter, limit: PAGE_SIZE }));
  const [chosenId, setChosenId] = useState<string>();
  const shownId = hasTwoPanes ? (chosenId ?? list.items[0]?.id) : undefined;

  const open = ({ id: jobId }: ReportJob): void => {
    if (hasTwoPanes) setChosenId(jobId);
    else navigation.navigate(figure === "qa" ? "JobPhotos" : "JobSheet", { jobId });
  };

  return (
    <View style={styles.screen}>
      <View style={[styles.list, shownId ? styles.beside : styles.fill]}>
        <ConnectionStrip fetchedAt={list.fetchedAt} />
        <JobsBehind list={list} filter={filter} figure={figure} selectedId={shownId} onOpen={open} />
      </View>
      {shownId && (
        <View style={styles.fill}>
          {figure === "qa" ? (
            <JobProof key={shownId} jobId={shownId} />
          ) : (
            <JobSheetBody key={shownId} jobId={shownId} onDeleted={() => setChosenId(undefined)} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: "row", backgroundColor: colors.page },
  list: { backgroundColor: colors.card },
  beside: { width: "35%", minWidth: 280, borderRightWidth: 1, borderRightColor: colors.cardBorder },
  fill: { flex: 1 },
});
