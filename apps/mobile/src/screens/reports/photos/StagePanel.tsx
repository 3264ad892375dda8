import { capitalise, type Photo, type PhotoStage, showCount } from "@concrete/domain";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton, AppText, Panel, Pill } from "../../../components";
import { useLayout } from "../../../hooks/useLayout";
import { useTeam } from "../../../hooks/useTeam";
import { CARD_INSET, useWidth } from "../useWidth";
import { PhotoCard } from "./PhotoCard";

const GAP = 10;
const NARROWEST_PHOTO = 150;
const WIDEST_PHOTO = 380;
const PHOTOS_AT_A_TIME = 12;

interface StagePanelProps {
  stage: PhotoStage;
  photos: readonly Photo[];
  onOpen: (photoId: string) => void;
}

/** One stage's photos, oldest first. A required stage with none is marked as missing. */
export function StagePanel({ stage, photos, onOpen }: StagePanelProps): ReactElement {
  const { nameOf } = useTeam();
  const [width, onLayout] = useWidth(CARD_INSET);
  const [shown, setShown] = useState(PHOTOS_AT_A_TIME);
  // Stages with one photo or none share a line.
  const small = { flexGrow: 1, flexBasis: useLayout().isTablet ? 220 : 160 };
  const title = capitalise(stage);
  if (photos.length === 0)
    return (
      <Panel title={title} style={small} aside={<Pill tone="error" icon="image-off" label="Missing" />}>
        <AppText variant="supporting">No {stage} photo has reached the server.</AppText>
      </Panel>
    );

  const isSingle = photos.length === 1;
  const across = isSingle ? 1 : Math.max(2, Math.floor((width + GAP) / (NARROWEST_PHOTO + GAP)));
  const photoWidth = Math.min(WIDEST_PHOTO, Math.floor((width - GAP * (across - 1)) / across));
  const isDefect = stage === "defect";
  return (
    <Panel
      title={title}
      style={isSingle ? small : styles.wide}
      aside={
        <Pill
          tone={isDefect ? "error" : "good"}
          icon={isDefect ? "triangle-alert" : "check"}
          label={showCount(photos.length, "photo")}
        />
      }
    >
      <View onLayout={onLayout} style={styles.grid}>
        {photos.slice(0, shown).map((photo) => (
          <PhotoCard
            key={photo.id}
            photo={photo}
            author={nameOf(photo.createdBy)}
            width={photoWidth}
            onPress={() => onOpen(photo.id)}
          />
        ))}
      </View>
      {photos.length > shown && (
        <ActionButton
          variant="outline"
          label={`Show more ${stage} photos`}
          onPress={() => setShown(shown + PHOTOS_AT_A_TIME)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  wide: { width: "100%" },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: GAP },
});
