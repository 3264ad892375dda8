import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "react-native-paper";

import { colors, radii, space } from "../../theme";
import type { IconName } from "../display/icon-set";
import { Tappable } from "./Tappable";

interface ToggleChipProps {
  role: "radio" | "checkbox";
  label: string;
  /** Gives way to a tick when the chip is checked. */
  icon?: IconName;
  checked: boolean;
  onPress: () => void;
}

/** Paper's chip does not tell a browser that it is checked, so the role and state go on a button around it. */
export function ToggleChip({ role, label, icon, checked, onPress }: ToggleChipProps): ReactElement {
  return (
    <Tappable role={role} aria-label={label} aria-checked={checked} onPress={onPress} style={styles.target}>
      <Chip
        aria-hidden
        accessibilityRole="none"
        mode="outlined"
        compact
        icon={checked ? undefined : icon}
        selected={checked}
        showSelectedCheck={icon !== undefined}
        selectedColor={checked ? colors.onNavy : colors.navy}
        style={[styles.chip, checked && styles.checked]}
        textStyle={styles.label}
      >
        {label}
      </Chip>
    </Tappable>
  );
}

interface ChoiceChipsProps<Value> {
  label: string;
  choices: readonly { value: Value; label: string }[];
  chosen: Value | undefined;
  onChoose: (value: Value) => void;
}

/** One choice among a few, all in view. */
export function ChoiceChips<Value extends string>({
  label,
  choices,
  chosen,
  onChoose,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map(({ value, label: name }) => (
        <ToggleChip
          key={value}
          role="radio"
          label={name}
          checked={value === chosen}
          onPress={() => onChoose(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, gap: 6 },
  target: { minWidth: space.target, maxWidth: "100%", borderRadius: radii.control },
  chip: { borderColor: colors.controlBorder, borderRadius: radii.control },
  checked: { backgroundColor: colors.navy, borderColor: colors.navy },
  label: {
    flexShrink: 1,
    minWidth: 26,
    marginVertical: 11,
    marginLeft: 8,
    marginRight: 8,
    fontSize: 13,
    fontWeight: "600",
    textAlign: "center",
  },
});
