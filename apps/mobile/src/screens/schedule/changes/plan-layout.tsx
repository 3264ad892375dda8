/** The small pieces that the plan sheets share. */
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Icon, Tappable } from "../../../components";
import { colors, radii } from "../../../theme";

export function Subheading({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="label" heading={3} style={styles.subheading}>
      {children}
    </AppText>
  );
}

/** "Ends Thu 18 → Fri 19 Mar", or the first half alone while the second is unknown. */
export function Shift({ from, to }: { from: string; to?: string | false }): ReactElement {
  return (
    <AppText variant="supporting">
      {from}
      {to && " → "}
      {to && (
        <AppText variant="supporting" weight="700" color={colors.navy}>
          {to}
        </AppText>
      )}
    </AppText>
  );
}

interface ChipsProps {
  label: string;
  choices: readonly { value: string; label: string }[];
  chosen: string | undefined;
  onChoose: (value: string) => void;
}

export function Chips({ label, choices, chosen, onChoose }: ChipsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {choices.map((choice) => {
        const checked = choice.value === chosen;
        return (
          <Tappable
            key={choice.value}
            role="radio"
            aria-checked={checked}
            onPress={() => onChoose(choice.value)}
            style={[styles.chip, checked && styles.checked]}
          >
            {checked && <Icon name="check" size={14} color={colors.onNavy} strokeWidth={3} />}
            <AppText
              variant="supporting"
              weight="600"
              color={checked ? colors.onNavy : colors.navy}
              numberOfLines={1}
              style={styles.chipLabel}
            >
              {choice.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

export const planStyles = StyleSheet.create({
  divided: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  bare: { paddingHorizontal: 0, borderTopWidth: 0 },
});

const styles = StyleSheet.create({
  subheading: { paddingTop: 4, paddingBottom: 2, textTransform: "uppercase", letterSpacing: 0.4 },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  chip: {
    flexDirection: "row",
    gap: 4,
    maxWidth: "100%",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
  },
  chipLabel: { flexShrink: 1 },
  checked: { backgroundColor: colors.navy, borderColor: colors.navy },
});
