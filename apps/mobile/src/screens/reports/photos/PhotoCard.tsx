import { capitalise, type Photo, showDayAndTime } from "@concrete/domain";
import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { PhotoSize } from "../../../api/jobs";
import { AppText, Icon, Sheet, Tappable } from "../../../components";
import { useSession, useToday } from "../../../hooks/useSession";
import { usePhotoSource } from "../../../services/photo-source";
import { colors, radii } from "../../../theme";

/** A thumbnail with who took it and when. It opens the whole picture. */
export function PhotoCard({
  photo,
  author,
  width,
}: {
  photo: Photo;
  author: string;
  width: number;
}): ReactElement {
  const zone = useSession().company.timeZone;
  const today = useToday();
  const { height: screenHeight } = useWindowDimensions();
  const [open, setOpen] = useState(false);
  const title = `${capitalise(photo.stage)} photo`;
  const taken = showDayAndTime(photo.takenAt, zone, today);
  return (
    <>
      <Tappable
        aria-label={`${title} by ${author}, ${taken}. ${photo.caption ?? ""}`.trim()}
        onPress={() => setOpen(true)}
        style={[styles.card, { width }]}
      >
        <Picture photo={photo} size="thumb" height={width * 0.75} />
        <AppText variant="supporting" color={colors.navy} weight="600" numberOfLines={1}>
          {author}
        </AppText>
        <AppText variant="caption">{taken}</AppText>
        {photo.caption ? (
          <AppText variant="caption" color={colors.text} numberOfLines={2}>
            {photo.caption}
          </AppText>
        ) : null}
      </Tappable>
      {open && (
        <Sheet title={title} subtitle={`${author} · ${taken}`} onClose={() => setOpen(false)}>
          <Picture photo={photo} size="full" height={screenHeight * 0.5} />
          {photo.caption ? <AppText>{photo.caption}</AppText> : null}
          <AppText variant="supporting">
            {photo.lat === null || photo.lng === null
              ? "No location was recorded."
              : `Taken at ${photo.lat.toFixed(5)}, ${photo.lng.toFixed(5)}.`}{" "}
            Reached the server {showDayAndTime(photo.receivedAt, zone, today)}.
          </AppText>
        </Sheet>
      )}
    </>
  );
}

function Picture({ photo, size, height }: { photo: Photo; size: PhotoSize; height: number }): ReactElement {
  const source = usePhotoSource(photo, size);
  return (
    <View style={[styles.frame, { height }]}>
      <Icon name="image" size={28} color={colors.axis} />
      {source && (
        <Image
          source={source}
          accessibilityLabel={`${capitalise(photo.stage)} photo`}
          contentFit={size === "thumb" ? "cover" : "contain"}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 1 },
  frame: {
    alignItems: "center",
    justifyContent: "center",
    marginBottom: 4,
    backgroundColor: colors.muted,
    borderRadius: radii.control,
    overflow: "hidden",
  },
});
