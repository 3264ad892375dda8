import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { colors, radii, tones } from "../../theme";
import { AppText } from "../display/AppText";
import { Icon } from "../display/Icon";
import type { IconName } from "../display/icon-set";
import { Tappable } from "./Tappable";

interface PickerButtonProps {
  /** The current choice. */
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Tints the button more strongly, for a filter that is in force. */
  active?: boolean;
  centred?: boolean;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
}

export function PickerButton({
  label,
  icon,
  active,
  centred,
  style,
  ...press
}: PickerButtonProps): ReactElement {
  return (
    <Tappable {...press} style={[styles.button, active && styles.active, style]}>
      {icon && <Icon name={icon} size={16} />}
      <AppText variant="row" numberOfLines={1} style={[styles.label, !centred && styles.spread]}>
        {label}
      </AppText>
      <Icon name="chevron-down" size={16} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 10,
    backgroundColor: colors.tint,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.control,
  },
  active: { backgroundColor: tones.info.fill, borderColor: tones.info.border },
  label: { flexShrink: 1, fontSize: 14 },
  spread: { flexGrow: 1 },
});
