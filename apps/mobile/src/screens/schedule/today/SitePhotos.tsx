import { capitalise, type Photo, showTime, type SiteJob } from "@concrete/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Tappable } from "../../../components";
import { space, tones } from "../../../theme";
import { PhotoImage } from "../../photos/PhotoImage";

const THUMBS = 4;

interface SitePhotosProps {
  job: SiteJob;
  zone: string;
  onView: (photoId: string) => void;
}

/** The newest few, of which one is the newest defect if there is any. */
function thumbsOf(photos: readonly Photo[]): Photo[] {
  const defectAt = photos.findIndex(({ stage }) => stage === "defect");
  const newest = defectAt < THUMBS ? THUMBS : THUMBS - 1;
  return photos.filter((_, at) => at < newest || at === defectAt);
}

export function SitePhotos({ job, zone, onView }: SitePhotosProps): ReactElement {
  return (
    <View style={styles.strip}>
      {thumbsOf(job.photos).map((photo) => {
        const [stage, time] = [capitalise(photo.stage), showTime(photo.takenAt, zone)];
        const isDefect = photo.stage === "defect";
        return (
          <Tappable
            key={photo.id}
            accessibilityHint={`Opens this photo of ${job.ref}`}
            onPress={() => onView(photo.id)}
            style={styles.thumb}
          >
            <PhotoImage photo={photo} size="thumb" style={[styles.picture, isDefect && styles.defect]} />
            <AppText variant="label" tone={isDefect ? "error" : undefined}>
              {stage}
            </AppText>
            <AppText variant="caption">{time}</AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    paddingLeft: space.card - 4,
    paddingRight: space.card - 6,
    paddingBottom: 8,
  },
  thumb: { width: `${100 / THUMBS}%`, maxWidth: 120, paddingRight: 6 },
  picture: { aspectRatio: 4 / 3, marginBottom: 2 },
  defect: { borderWidth: 2, borderColor: tones.error.solid },
});
