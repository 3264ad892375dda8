import type { JobSheet } from "@concrete/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { jobPath } from "../../api/jobs";
import { LoadState, Page, pageStyles, Panel } from "../../components";
import { useCached } from "../../hooks/useCached";
import { useLayout } from "../../hooks/useLayout";
import { colors } from "../../theme";
import { StaleNotice } from "../jobs/StaleNotice";
import { MeasurementsSection } from "../measurements/MeasurementsSection";
import { ProofSummary } from "../reports/photos/ProofSummary";
import { StagePanels } from "../reports/photos/StagePanels";
import { SignOffSection } from "../sign-off/SignOffSection";
import { ReviewButtons } from "./ReviewButtons";
import { ReviewHistory } from "./ReviewHistory";

/** All that a reviewer judges a job by, over the decision, which stays in view. */
export function ReviewStep({ jobId, onNext }: { jobId: string; onNext: () => void }): ReactElement {
  const sheet = useCached<JobSheet>(jobPath(jobId));
  const { hasTwoPanes, gutter, gap } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const job = sheet.data;
  // A copy from before the sign-off lacks the work that is to be judged.
  if (!job?.signOff) return <LoadState what="this job" error={sheet.error} onRetry={sheet.refresh} />;

  const record = (
    <>
      <SignOffSection job={job} />
      <MeasurementsSection job={job} />
    </>
  );
  return (
    <>
      <Page onRefresh={sheet.refresh}>
        {/* The photos keep their place in both layouts, so that an open one stays open when the window changes. */}
        <View style={[{ gap }, hasTwoPanes && styles.panes]}>
          <View style={[{ gap }, hasTwoPanes && styles.words]}>
            <StaleNotice {...sheet} />
            <ProofSummary job={job} />
            {job.reviews && (
              <Panel>
                <ReviewHistory job={job} />
              </Panel>
            )}
            {hasTwoPanes && record}
          </View>
          <View style={hasTwoPanes && styles.photos}>
            <StagePanels job={job} />
          </View>
          {!hasTwoPanes && record}
        </View>
      </Page>
      <View style={[styles.footer, { paddingBottom: bottom + 10 }]}>
        <View style={[pageStyles.column, styles.buttons, { paddingHorizontal: gutter }]}>
          <ReviewButtons job={job} onNext={onNext} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: "row", alignItems: "flex-start" },
  words: { width: "35%", minWidth: 280 },
  photos: { flex: 1 },
  footer: { paddingTop: 10, backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.divider },
  buttons: { gap: 8 },
});
