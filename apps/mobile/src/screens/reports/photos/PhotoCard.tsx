import { capitalise, type Photo, showDayAndTime } from "@concrete/domain";
import { type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText, Sheet, Tappable } from "../../../components";
import { useSession, useToday } from "../../../hooks/useSession";
import { colors } from "../../../theme";
import { LateBadge } from "../../jobs/LateBadge";
import { PhotoImage } from "../../photos/PhotoImage";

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
        aria-label={`${title} by ${author}, ${taken}. ${photo.late ? "Late. " : ""}${photo.caption ?? ""}`.trim()}
        onPress={() => setOpen(true)}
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
      {open && (
        <Sheet title={title} subtitle={`${author} · ${taken}`} onClose={() => setOpen(false)}>
          <PhotoImage photo={photo} size="full" style={{ height: screenHeight * 0.5 }} />
          {photo.caption ? <AppText>{photo.caption}</AppText> : null}
          <AppText variant="supporting">
            {photo.lat === null || photo.lng === null
              ? "No location was recorded."
              : `Taken at ${photo.lat.toFixed(5)}, ${photo.lng.toFixed(5)}.`}{" "}
            {photo.late ? "Late: it reached" : "Reached"} the server{" "}
            {showDayAndTime(photo.receivedAt, zone, today)}.
          </AppText>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 1 },
  badge: { position: "absolute", top: 4, left: 4 },
  thumb: { marginBottom: 4 },
});
