import { capitalise, type Photo, showDayAndTime } from "@concrete/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Tappable } from "../../../components";
import { useSession, useToday } from "../../../hooks/useSession";
import { colors } from "../../../theme";
import { LateBadge } from "../../jobs/LateBadge";
import { PhotoImage } from "../../photos/PhotoImage";

/** A thumbnail with who took it and when. */
export function PhotoCard({
  photo,
  author,
  width,
  onPress,
}: {
  photo: Photo;
  author: string;
  width: number;
  onPress: () => void;
}): ReactElement {
  const zone = useSession().company.timeZone;
  const today = useToday();
  const title = `${capitalise(photo.stage)} photo`;
  const taken = showDayAndTime(photo.takenAt, zone, today);
  return (
    <Tappable
      aria-label={`${title} by ${author}, ${taken}. ${photo.late ? "Late. " : ""}${photo.caption ?? ""}`.trim()}
      onPress={onPress}
      style={[styles.card, { width }]}
    >
      <PhotoImage photo={photo} size="thumb" style={[styles.thumb, { height: width * 0.75 }]} />
      <AppText variant="supporting" color={colors.navy} weight="600" numberOfLines={1}>
        {author}
      </AppText>
      <AppText variant="caption">{taken}</AppText>
      {photo.caption ? (
        <AppText variant="caption" color={colors.text} numberOfLines={2}>
          {photo.caption}
        </AppText>
      ) : null}
      {photo.late && (
        <View style={styles.badge}>
          <LateBadge />
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 1 },
  badge: { position: "absolute", top: 4, left: 4 },
  thumb: { marginBottom: 4 },
});
