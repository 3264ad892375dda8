import { capitalise, isAuthorOrManager, isClosed } from "@concrete/domain";
import { memo, type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Pill, Tappable } from "../../components";
import type { ShownPhoto, ShownSheet } from "../../hooks/useJobs";
import { useSession } from "../../hooks/useSession";
import { useAppNavigation } from "../../navigation/routes";
import { LateBadge } from "../jobs/LateBadge";
import { layout } from "../jobs/layout";
import { PhotoEditSheet } from "./PhotoEditSheet";
import { PhotoImage } from "./PhotoImage";
import { lackingStages } from "./stages";
import { SyncBadge } from "../jobs/SyncBadge";
import { PhotoViewer } from "./PhotoViewer";
import { SheetSection } from "../jobs/sheet/SheetSection";

function Thumbnail({ photo, onPress }: { photo: ShownPhoto; onPress: () => void }): ReactElement {
  return (
    <Tappable onPress={onPress} style={styles.tile}>
      <PhotoImage photo={photo} size="thumb" style={styles.picture} />
      <AppText variant="label">{capitalise(photo.stage)}</AppText>
      <View style={styles.badge}>
        {photo.uploadState === "uploading" ? (
          <Pill label={`${Math.round((photo.progress ?? 0) * 100)}%`} tone="info" icon="cloud-upload" />
        ) : (
          <SyncBadge sync={photo.sync} />
        )}
        {photo.late && <LateBadge />}
      </View>
    </Tappable>
  );
}

export const PhotosSection = memo(function PhotosSection({ job }: { job: ShownSheet }): ReactElement {
  const navigation = useAppNavigation();
  const { user, company } = useSession();
  const [opened, setOpened] = useState<{ id: string; isEditing?: boolean } | null>(null);
  const edited = opened?.isEditing && job.photos.find(({ id }) => id === opened.id);
  const close = (): void => setOpened(null);
  const canAdd = !isClosed(job.status);
  const lacking = lackingStages(job, company.qaStages);
  return (
    <SheetSection
      title="Photos"
      empty="No photos."
      add={
        canAdd && { label: "Add photo", onPress: () => navigation.navigate("PhotoForm", { jobId: job.id }) }
      }
    >
      {job.photos.length > 0 && (
        <View style={layout.wrap}>
          {job.photos.map((photo) => (
            <Thumbnail key={photo.id} photo={photo} onPress={() => setOpened({ id: photo.id })} />
          ))}
        </View>
      )}
      {lacking.length > 0 && job.status !== "cancelled" && (
        <AppText variant="supporting">
          {canAdd ? "Still to take" : "Not taken"}: {lacking.join(", ")}.
        </AppText>
      )}
      {opened && !opened.isEditing && (
        <PhotoViewer
          photos={job.photos}
          firstId={opened.id}
          jobRef={job.ref}
          editOf={(photo) =>
            canAdd && isAuthorOrManager(user, photo)
              ? () => setOpened({ id: photo.id, isEditing: true })
              : undefined
          }
          onClose={close}
        />
      )}
      {edited && <PhotoEditSheet photo={edited} onClose={close} />}
    </SheetSection>
  );
});

const styles = StyleSheet.create({
  tile: { width: 104, gap: 4 },
  picture: { width: "100%", aspectRatio: 1 },
  badge: { position: "absolute", top: 4, left: 4 },
});
