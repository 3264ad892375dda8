import { dayOf, showCount, showDayAndTime, showTime, type When } from "@concrete/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Icon, Tappable } from "../../components";
import { useConnection } from "../../hooks/useConnection";
import { useLayout } from "../../hooks/useLayout";
import { useSession, useToday } from "../../hooks/useSession";
import { useAppNavigation } from "../../navigation/routes";
import { tones } from "../../theme";

interface ConnectionStripProps {
  /** Given on a screen of the server's figures, which says their age and that unsent changes are left out. */
  fetchedAt?: When | null;
  /** What cannot be done offline, such as "Sharing needs a connection." */
  offlineNote?: string;
}

/** The amber strip for being offline or having unsent items. It opens the list of them. */
export function ConnectionStrip({ fetchedAt, offlineNote }: ConnectionStripProps): ReactElement | null {
  const { online, unsentCount, flaggedCount } = useConnection();
  const zone = useSession().company.timeZone;
  const today = useToday();
  const navigation = useAppNavigation();
  const { gutter } = useLayout();
  if (online && unsentCount === 0) return null;

  const age = (when: When): string =>
    dayOf(when, zone) === today ? `${showTime(when, zone)} today` : showDayAndTime(when, zone, today);
  const [headline, ...details] = [
    !online && (fetchedAt ? `Offline. Figures are from ${age(fetchedAt)}.` : "Offline."),
    unsentCount > 0 && `${showCount(unsentCount, "unsent change")}${fetchedAt ? ", not counted here" : ""}.`,
    flaggedCount > 0 && `${flaggedCount} could not be sent.`,
    !online && offlineNote,
  ].filter(Boolean);
  const style = [styles.strip, { paddingHorizontal: gutter }];
  const content = (
    <>
      <Icon name={online ? "cloud-upload" : "wifi-off"} size={20} color={tones.warning.text} />
      <View style={styles.words}>
        <AppText variant="supporting" tone="warning" weight="700">
          {headline}
        </AppText>
        {details.length > 0 && (
          <AppText variant="supporting" tone="warning">
            {details.join(" ")}
          </AppText>
        )}
      </View>
    </>
  );
  if (unsentCount === 0)
    return (
      <View role="status" style={style}>
        {content}
      </View>
    );
  return (
    <Tappable onPress={() => navigation.navigate("Unsent")} style={style}>
      {content}
      <Icon name="chevron-right" color={tones.warning.text} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingVertical: 8,
    backgroundColor: tones.warning.fill,
    borderBottomWidth: 1,
    borderBottomColor: tones.warning.border,
  },
  words: { flex: 1, gap: 1 },
});
