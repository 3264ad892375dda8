import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Icon, type IconName } from "../../components";
import { type Tone, tones } from "../../theme";

export interface FlagProps {
  icon: IconName;
  label: string;
  tone: Tone;
}

/** A small coloured icon with its word. */
export function Flag({ icon, label, tone }: FlagProps): ReactElement {
  return (
    <View style={styles.flag}>
      <Icon name={icon} size={13} color={tones[tone].text} strokeWidth={2.4} />
      <AppText variant="label" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  flag: { flexDirection: "row", alignItems: "center", gap: 4 },
  label: { flexShrink: 1 },
});
