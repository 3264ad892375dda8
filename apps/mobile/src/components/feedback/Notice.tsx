import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radii, space, type Tone, tones } from "../../theme";
import { AppText } from "../display/AppText";
import { Icon } from "../display/Icon";
import type { IconName } from "../display/icon-set";
import { tints } from "../display/tints";

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: "info",
  info: "info",
  warning: "triangle-alert",
  good: "circle-check",
  error: "triangle-alert",
};

interface NoticeProps {
  tone: Tone;
  title: string;
  icon?: IconName;
  lines?: readonly string[];
  children?: ReactNode;
}

/** A tinted box for something that the reader must not miss. */
export function Notice({ tone, title, icon, lines = [], children }: NoticeProps): ReactElement {
  const { text } = tones[tone];
  return (
    <View role={tone === "error" ? "alert" : undefined} style={[styles.box, tints[tone]]}>
      <Icon name={icon ?? TONE_ICONS[tone]} color={text} />
      <View style={styles.words}>
        <AppText variant="row" color={text}>
          {title}
        </AppText>
        {lines.map((line, index) => (
          <AppText key={index} variant="supporting" color={text}>
            {line}
          </AppText>
        ))}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: "row", gap: 8, padding: space.card, borderWidth: 1, borderRadius: radii.card },
  words: { flex: 1, gap: 3 },
});
