import { useIsFocused } from "@react-navigation/native";
import {
  type ComponentType,
  memo,
  type ReactElement,
  useCallback,
  useDeferredValue,
  useEffect,
  useRef,
} from "react";
import { type ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Page } from "../../../components";
import { useAlerts } from "../../../hooks/useAlerts";
import { type ShownSheet, useJobSheet } from "../../../hooks/useJobs";
import { useLayout } from "../../../hooks/useLayout";
import { useSession } from "../../../hooks/useSession";
import type { JobSection, ScreenProps } from "../../../navigation/routes";
import { JobLoadState } from "../JobLoadState";
import { StaleNotice } from "../StaleNotice";
import { BlockedNotice, KeptWorkNotice } from "../../unsent/UnsentNotices";
import { EditNotices } from "./EditNotices";
import { EndJobButton } from "./EndJobButton";
import { JobSummary } from "./JobSummary";
import { ShareRecord } from "./ShareRecord";
import { MaterialsSection } from "../../materials/MaterialsSection";
import { MeasurementsSection } from "../../measurements/MeasurementsSection";
import { PhotosSection } from "../../photos/PhotosSection";
import { ReviewSection } from "../../review/ReviewSection";
import { ReworkLinks } from "../../review/ReworkLinks";
import { SignOffSection } from "../../sign-off/SignOffSection";
import { TasksSection } from "../../tasks/TasksSection";

const SECTIONS: Record<JobSection, ComponentType<{ job: ShownSheet }>> = {
  tasks: TasksSection,
  measurements: MeasurementsSection,
  photos: PhotosSection,
  materials: MaterialsSection,
  signOff: SignOffSection,
};

/** The summary and these fill a phone's screen, so the rest are drawn just after them. */
const FIRST_SECTIONS = 2;

/** Looking at a job reads its alerts, which clears its dot in the list. */
function useReadAlerts(jobId: string): void {
  const { unreadJobIds, markJobRead } = useAlerts();
  const isDue = useIsFocused() && unreadJobIds.includes(jobId);
  useEffect(() => {
    if (isDue) void markJobRead(jobId);
  }, [isDue, jobId, markJobRead]);
}

interface JobSheetBodyProps extends ScreenProps<"JobSheet"> {
  onDeleted: () => void;
}

/** The job sheet without a header, for a screen of its own or a tablet's pane. */
export function JobSheetBody({ jobId, section, onDeleted }: JobSheetBodyProps): ReactElement {
  const sheet = useJobSheet(jobId);
  const { gap } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const page = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  useReadAlerts(jobId);

  const reveal = useCallback(
    (y: number) => {
      if (!hasScrolled.current) page.current?.scrollTo({ y: y - gap, animated: false });
      hasScrolled.current = true;
    },
    [gap],
  );

  if (!sheet.data) return <JobLoadState sheet={sheet} />;
  return (
    <Page ref={page} narrow onRefresh={sheet.refresh} contentContainerStyle={{ paddingBottom: gap + bottom }}>
      <StaleNotice {...sheet} />
      <EditNotices jobId={jobId} />
      <BlockedNotice jobId={jobId} />
      <KeptWorkNotice jobId={jobId} />
      <JobCards job={sheet.data} section={section} onSectionPlaced={reveal} onDeleted={onDeleted} />
    </Page>
  );
}

interface JobCardsProps extends Omit<JobSheetBodyProps, "jobId"> {
  job: ShownSheet;
  /** Told where `section` begins. */
  onSectionPlaced: (y: number) => void;
}

const JobCards = memo(function JobCards({
  job,
  section,
  onSectionPlaced,
  onDeleted,
}: JobCardsProps): ReactElement {
  const isManager = useSession().user.role === "manager";
  const isWhole = useDeferredValue(true, section !== undefined);
  return (
    <>
      <JobSummary job={job} />
      <ReworkLinks job={job} />
      <ReviewSection job={job} />
      {isManager && job.status !== "draft" && job.status !== "scheduled" && <ShareRecord job={job} />}
      {Object.entries(SECTIONS)
        .slice(0, isWhole ? undefined : FIRST_SECTIONS)
        .map(([name, Section]) => (
          <View
            key={name}
            onLayout={
              name === section ? ({ nativeEvent }) => onSectionPlaced(nativeEvent.layout.y) : undefined
            }
          >
            <Section job={job} />
          </View>
        ))}
      {isManager && isWhole && (
        <EndJobButton job={job} onEnded={job.status === "draft" ? onDeleted : undefined} />
      )}
    </>
  );
});
