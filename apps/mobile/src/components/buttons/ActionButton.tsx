import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { colors, radii, space, tones } from "../../theme";
import { AppText } from "../display/AppText";
import { Icon } from "../display/Icon";
import type { IconName } from "../display/icon-set";
import { Tappable } from "./Tappable";

const INKS = {
  primary: colors.onNavy,
  outline: colors.navy,
  link: colors.link,
  danger: tones.error.text,
} as const;

export interface ActionButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof INKS;
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  /** For when the label alone does not say which record the button acts on. */
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
}

/** Built on Paper's ripple, because Paper's Button always cuts its label to one line. */
export function ActionButton(props: ActionButtonProps): ReactElement {
  const { label, onPress, variant = "primary", icon, trailingIcon, disabled = false, busy = false } = props;
  const isLink = variant === "link";
  const ink = disabled ? colors.secondary : INKS[variant];
  return (
    <Tappable
      aria-label={props["aria-label"] ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => void onPress()}
      style={[styles.button, disabled && !isLink ? styles.disabled : styles[variant], props.style]}
    >
      {busy && <ActivityIndicator aria-hidden size={16} color={ink} />}
      {icon && !busy && <Icon name={icon} size={16} color={ink} />}
      <AppText variant="row" color={ink} align="center" style={[styles.label, isLink && styles.linkLabel]}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={ink} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: space.target,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.navy, borderColor: colors.navy },
  outline: { backgroundColor: colors.card, borderColor: colors.controlBorder },
  link: { paddingHorizontal: 0, borderColor: "transparent" },
  danger: { backgroundColor: colors.card, borderColor: tones.error.border },
  disabled: { backgroundColor: colors.muted, borderColor: tones.neutral.border },
  label: { flexShrink: 1, fontSize: 14 },
  linkLabel: { fontSize: 13 },
});
