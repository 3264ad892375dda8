import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText, Icon, Tappable } from "../../../components";
import { colors, radii } from "../../../theme";

export function MineChip({ on, onChange }: { on: boolean; onChange: (on: boolean) => void }): ReactElement {
  const color = on ? colors.onNavy : colors.navy;
  return (
    <Tappable
      role="checkbox"
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={[styles.chip, on && styles.on]}
    >
      <Icon name={on ? "check" : "user"} size={16} color={color} />
      <AppText variant="row" color={color}>
        Mine
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 14,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.pill,
  },
  on: { backgroundColor: colors.navy, borderColor: colors.navy },
});
