import { type ReactElement, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { EmptyState } from "../../components";
import { useLayout } from "../../hooks/useLayout";
import { useAppNavigation } from "../../navigation/routes";
import { colors } from "../../theme";
import { layout } from "./layout";
import { JobList } from "./list/JobList";
import { JobSheetBody } from "./sheet/JobSheetBody";

function ListBesideSheet(): ReactElement {
  const [jobId, setJobId] = useState<string | null>(null);
  const close = useCallback(() => setJobId(null), []);
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.split}>
      <View style={styles.list}>
        <JobList selectedId={jobId} onOpen={setJobId} />
      </View>
      <View style={[layout.fill, { paddingTop: top }]}>
        {jobId ? (
          <JobSheetBody key={jobId} jobId={jobId} onDeleted={close} />
        ) : (
          <EmptyState
            icon="file-text"
            title="Job sheet"
            message="Choose a job to see its tasks, measurements, photos and materials."
          />
        )}
      </View>
    </View>
  );
}

export function JobsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const open = useCallback((jobId: string) => navigation.navigate("JobSheet", { jobId }), [navigation]);
  return useLayout().hasTwoPanes ? <ListBesideSheet /> : <JobList selectedId={null} onOpen={open} />;
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: "row" },
  list: { width: "35%", minWidth: 270, borderRightWidth: 1, borderRightColor: colors.cardBorder },
});
