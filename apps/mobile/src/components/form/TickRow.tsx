import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { colors } from "../../theme";
import { AppText } from "../display/AppText";
import { Icon } from "../display/Icon";
import { Tappable } from "../buttons/Tappable";

interface TickRowProps {
  label: string;
  detail?: ReactNode;
  checked: boolean;
  onChange: (checked: boolean) => unknown;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TickRow({ label, detail, checked, onChange, disabled, style }: TickRowProps): ReactElement {
  const tickColor = disabled ? colors.placeholder : colors.navy;
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => void onChange(!checked)}
      style={[styles.row, style]}
    >
      <View style={[styles.box, { borderColor: tickColor }, checked && { backgroundColor: tickColor }]}>
        {checked && <Icon name="check" size={16} color={colors.onNavy} strokeWidth={3} />}
      </View>
      <View style={styles.words}>
        <AppText variant="row">{label}</AppText>
        {typeof detail === "string" ? <AppText variant="supporting">{detail}</AppText> : detail}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 6 },
  box: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: 6,
  },
  words: { flex: 1, gap: 2 },
});
