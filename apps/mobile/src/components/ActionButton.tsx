import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { colors, radii, space, tones } from "../theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import type { IconName } from "./icon-set";
import { Tappable } from "./Tappable";

const LOOKS = {
  primary: { fill: colors.navy, border: colors.navy, text: colors.onNavy },
  outline: { fill: colors.card, border: colors.controlBorder, text: colors.navy },
  link: { fill: "transparent", border: "transparent", text: colors.link },
  danger: { fill: colors.card, border: tones.error.border, text: tones.error.text },
} as const;
const DISABLED = { fill: colors.muted, border: tones.neutral.border, text: colors.secondary };

export interface ActionButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  /** For when the label alone does not say which record the button acts on. */
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton(props: ActionButtonProps): ReactElement {
  const { label, onPress, variant = "primary", icon, trailingIcon, disabled = false, busy = false } = props;
  const isLink = variant === "link";
  const look = disabled ? { ...(isLink ? LOOKS.link : DISABLED), text: DISABLED.text } : LOOKS[variant];
  return (
    <Tappable
      aria-label={props["aria-label"] ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => void onPress()}
      style={[
        styles.button,
        isLink && styles.link,
        { backgroundColor: look.fill, borderColor: look.border },
        props.style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden size={16} color={look.text} />}
      {icon && !busy && <Icon name={icon} size={16} color={look.text} />}
      <AppText
        variant="row"
        color={look.text}
        align="center"
        style={[styles.label, isLink && styles.linkLabel]}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={look.text} />}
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
  link: { paddingHorizontal: 0 },
  label: { flexShrink: 1, fontSize: 14 },
  linkLabel: { fontSize: 13 },
});
