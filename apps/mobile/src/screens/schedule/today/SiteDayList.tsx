import { type Day, type Photo, showDayAndTime, type SiteDay } from "@concrete/domain";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText, LoadState } from "../../../components";
import type { Cached } from "../../../hooks/useCached";
import { useSession } from "../../../hooks/useSession";
import { useTeam } from "../../../hooks/useTeam";
import { space } from "../../../theme";
import { PhotoViewer } from "../../photos/PhotoViewer";
import { Capped } from "../Capped";
import { SiteJobRow } from "./SiteJobRow";

const FIRST_JOBS = 12;

interface SiteDayListProps {
  day: Day;
  loaded: Cached<SiteDay>;
  onOpenJob: (jobId: string) => void;
}

/** The photos are those of the moment of the tap, so that one that arrives does not shift the viewer. */
interface Viewed {
  photos: Photo[];
  firstId: string;
  jobRef: string;
}

export function SiteDayList({ day, loaded, onOpenJob }: SiteDayListProps): ReactElement {
  const { data, error, fetchedAt, refresh } = loaded;
  const zone = useSession().company.timeZone;
  const { nameOf } = useTeam();
  const [viewed, setViewed] = useState<Viewed | null>(null);
  if (!data) return <LoadState what="this day" error={error} onRetry={refresh} />;
  return (
    <>
      {error && fetchedAt ? (
        <AppText variant="supporting" tone="warning" style={styles.note}>
          As it stood on {showDayAndTime(fetchedAt, zone, day)}. Could not update.
        </AppText>
      ) : null}
      {data.jobs.length === 0 && (
        <AppText variant="supporting" style={styles.note}>
          Starts, photos and sign-offs show here as the crews send them.
        </AppText>
      )}
      <Capped items={data.jobs} first={FIRST_JOBS} what="jobs">
        {(job) => (
          <SiteJobRow
            key={job.id}
            job={job}
            setting={{ day, zone, nameOf }}
            onOpen={() => onOpenJob(job.id)}
            onView={(firstId) => setViewed({ photos: job.photos, firstId, jobRef: job.ref })}
          />
        )}
      </Capped>
      {viewed && <PhotoViewer {...viewed} onClose={() => setViewed(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: space.card, paddingBottom: space.card } });
