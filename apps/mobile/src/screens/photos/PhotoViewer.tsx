import { capitalise, type Photo, showPlace } from "@concrete/domain";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useCallback, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { photoFileOf } from "../../api/changes";
import { photoFilePath } from "../../api/jobs";
import { afterSheetCloses, AppText, IconAction, ShareProgress } from "../../components";
import { SheetModal } from "../../components/dialogs/SheetModal";
import { type FileShare, useFileShare } from "../../hooks/useFileShare";
import type { ShownPhoto } from "../../hooks/useJobs";
import { useTeam } from "../../hooks/useTeam";
import { JPEG } from "../../platform/file-types";
import { shareKeptPhoto } from "../../platform/sharing";
import { colors, space } from "../../theme";
import { attempt } from "../jobs/feedback";
import { useShowWhen } from "../jobs/wording";
import { ZoomablePhoto } from "./ZoomablePhoto";

interface PhotoViewerProps {
  /** In the order to step through them. */
  photos: readonly ShownPhoto[];
  firstId: string;
  jobRef: string;
  /** What Edit does, for a photo that the reader may edit. */
  editOf?: (photo: ShownPhoto) => (() => void) | undefined;
  onClose: () => void;
}

function sharePhoto(photo: Photo, jobRef: string, share: FileShare): unknown {
  if (!photo.storagePath) return attempt(() => shareKeptPhoto(photoFileOf(photo.id)));
  const name = `${jobRef}-${photo.stage}-${photo.id.slice(0, 8)}.jpg`;
  return share.start({ path: photoFilePath(photo, "full"), name, type: JPEG });
}

function Details({ photo }: { photo: ShownPhoto }): ReactElement {
  const { nameOf } = useTeam();
  const showWhen = useShowWhen();
  const lines = [
    `${nameOf(photo.createdBy)} · ${showWhen(photo.takenAt)} · ${showPlace(photo)}`,
    photo.late && `Late: it reached the server ${showWhen(photo.receivedAt)}.`,
    photo.syncMessage,
  ];
  return (
    <ScrollView tabIndex={0} style={styles.details} contentContainerStyle={styles.lines}>
      {photo.caption ? <AppText color={colors.onNavy}>{photo.caption}</AppText> : null}
      <AppText variant="supporting" color={colors.onNavyMuted}>
        {lines.filter(Boolean).join("\n")}
      </AppText>
    </ScrollView>
  );
}

/** A job's photos, one at a time, over the whole screen. */
export function PhotoViewer({
  photos,
  firstId,
  jobRef,
  editOf,
  onClose,
}: PhotoViewerProps): ReactElement | null {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [shownId, setShownId] = useState(firstId);
  const share = useFileShare();
  // The photo on show may be deleted from another device.
  const position = Math.max(
    0,
    photos.findIndex(({ id }) => id === shownId),
  );
  const step = useCallback(
    (by: number) => setShownId((current) => photos[position + by]?.id ?? current),
    [photos, position],
  );
  const photo = photos[position];
  if (!photo) return null;

  const title = `${capitalise(photo.stage)} photo`;
  const edit = editOf?.(photo);
  const insets = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return (
    <SheetModal title={`Photos of ${jobRef}`} onClose={onClose}>
      <StatusBar style="light" />
      {/* On Android a modal lies outside the app's own root view. */}
      <GestureHandlerRootView style={[styles.screen, insets]}>
        <View style={styles.bar}>
          <IconAction icon="x" label="Close" color={colors.onNavy} onPress={onClose} />
          <View style={styles.title}>
            <AppText variant="section" heading={2} color={colors.onNavy}>
              {title}
            </AppText>
            <AppText variant="caption" color={colors.onNavyMuted}>
              {jobRef}
            </AppText>
          </View>
          {edit && (
            <IconAction
              icon="pencil"
              label="Edit photo"
              color={colors.onNavy}
              onPress={() => afterSheetCloses(edit)}
            />
          )}
          <IconAction
            icon="share"
            label="Share photo"
            color={colors.onNavy}
            onPress={() => sharePhoto(photo, jobRef, share)}
          />
        </View>
        <ShareProgress share={share} style={styles.progress} />
        <ZoomablePhoto key={photo.id} photo={photo} onSwipe={step} />
        <Details photo={photo} />
        <View style={[styles.bar, styles.steps]}>
          <IconAction
            icon="chevron-left"
            label="Previous photo"
            color={colors.onNavy}
            disabled={position === 0}
            onPress={() => step(-1)}
          />
          <AppText variant="row" role="status" color={colors.onNavy}>
            {position + 1} of {photos.length}
          </AppText>
          <IconAction
            icon="chevron-right"
            label="Next photo"
            color={colors.onNavy}
            disabled={position === photos.length - 1}
            onPress={() => step(1)}
          />
        </View>
      </GestureHandlerRootView>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.photoBar },
  bar: { flexDirection: "row", alignItems: "center", gap: 4, padding: 6 },
  title: { flex: 1 },
  progress: { padding: 8 },
  steps: { justifyContent: "center", gap: 40 },
  details: { flexGrow: 0, maxHeight: "22%" },
  lines: { gap: 2, paddingHorizontal: space.phone.gutter, paddingTop: 10 },
});
