import { capitalise, showCount, type SiteJob } from "@concrete/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Tappable } from "../../../components";
import { colors, space, tones } from "../../../theme";
import { Flag } from "../Flag";
import { jobSite, jobTitle } from "../wording";
import { eventLines, showDefects, SITE_LOOKS, type SiteSetting } from "./site-wording";
import { SitePhotos } from "./SitePhotos";

interface SiteJobRowProps {
  job: SiteJob;
  setting: SiteSetting;
  onOpen: () => void;
  onView: (photoId: string) => void;
}

export function SiteJobRow({ job, setting, onOpen, onView }: SiteJobRowProps): ReactElement {
  const { words, tone, icon } = SITE_LOOKS[job.state];
  const unticked = job.signedOff?.untickedCount ?? 0;
  const defectCaption = job.photos.find(({ stage, caption }) => stage === "defect" && caption)?.caption;
  return (
    <View style={styles.row}>
      <View style={[styles.edge, { borderLeftColor: tones[tone].solid }]}>
        <Tappable accessibilityHint="Opens the job" onPress={onOpen} style={styles.words}>
          <View style={styles.flags}>
            <Flag icon={icon} tone={tone} label={capitalise(words)} />
            {job.defectCount > 0 && (
              <Flag icon="triangle-alert" tone="error" label={showDefects(job.defectCount)} />
            )}
            {unticked > 0 && (
              <Flag icon="list-checks" tone="error" label={`${showCount(unticked, "check")} not ticked`} />
            )}
            <AppText variant="caption" style={styles.last}>
              {job.photoCount > 0
                ? showCount(job.photoCount, "photo")
                : job.state === "under_way" && "No photos"}
            </AppText>
          </View>
          <AppText variant="row" numberOfLines={2}>
            {jobTitle(job)}
          </AppText>
          <AppText variant="supporting" numberOfLines={2}>
            {jobSite(job)}
          </AppText>
          {eventLines(job, setting).map((line) => (
            <AppText key={line} variant="supporting" color={colors.text}>
              {line}
            </AppText>
          ))}
          {defectCaption ? (
            <AppText variant="supporting" tone="error" numberOfLines={2}>
              Defect: {defectCaption}
            </AppText>
          ) : null}
        </Tappable>
        {job.photos.length > 0 && <SitePhotos job={job} zone={setting.zone} onView={onView} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, borderTopColor: colors.divider },
  edge: { borderLeftWidth: 4 },
  words: { gap: 2, paddingVertical: 8, paddingLeft: space.card - 4, paddingRight: space.card },
  flags: { flexDirection: "row", flexWrap: "wrap", columnGap: 10, rowGap: 2 },
  last: { marginLeft: "auto" },
});
