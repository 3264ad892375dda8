import { LIVE_STATUSES, STATUS_LABELS } from "@concrete/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Icon, type IconName, STATUS_ICONS, tints } from "../../../components";
import { space, statusTones, type Tone, tones } from "../../../theme";

const KEYS: { label: string; icon: IconName; tone: Tone }[] = [
  ...LIVE_STATUSES.map((status) => ({
    label: STATUS_LABELS[status],
    icon: STATUS_ICONS[status],
    tone: statusTones[status],
  })),
  { label: "Clash", icon: "triangle-alert", tone: "error" },
  { label: "Overdue", icon: "alarm-clock", tone: "error" },
];

export function Legend(): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {KEYS.map(({ label, icon, tone }) => (
        <View key={label} style={styles.key}>
          <View style={[styles.swatch, tints[tone]]}>
            <Icon name={icon} size={12} color={tones[tone].text} strokeWidth={2.4} />
          </View>
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
      <AppText variant="caption" style={styles.hint}>
        Tap a date to rain it out or close it, or a cell for its job or leave.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 12,
    rowGap: 4,
    paddingHorizontal: space.card,
    paddingVertical: 7,
  },
  key: { flexDirection: "row", alignItems: "center", gap: 5 },
  swatch: { padding: 2, borderWidth: 1, borderRadius: 4 },
  hint: { width: "100%" },
});
