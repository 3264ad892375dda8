import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Checkbox } from "react-native-paper";

import { colors } from "../../theme";
import { ListItem } from "../layout/ListRow";

interface TickRowProps {
  label: string;
  detail?: ReactNode;
  checked: boolean;
  onChange: (checked: boolean) => unknown;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The row carries the role and state, because Paper's own tick does not tell a browser that it is checked. */
export function TickRow({ label, checked, onChange, ...row }: TickRowProps): ReactElement {
  const tick = (
    <View aria-hidden style={styles.tick}>
      <Checkbox.Android
        role="none"
        status={checked ? "checked" : "unchecked"}
        uncheckedColor={colors.navy}
        disabled={row.disabled}
      />
    </View>
  );
  return (
    <ListItem
      {...row}
      role="checkbox"
      aria-checked={checked}
      title={label}
      leading={tick}
      onPress={() => void onChange(!checked)}
    />
  );
}

const styles = StyleSheet.create({ tick: { marginHorizontal: -6 } });
