import { type ReactElement, type ReactNode, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { colors, radii, space, type Tone, tones } from "../../theme";
import { AppText } from "../display/AppText";
import { CountBadge } from "../display/CountBadge";
import { Icon } from "../display/Icon";
import type { IconName } from "../display/icon-set";
import { Tappable } from "../buttons/Tappable";

interface GroupHeaderProps {
  title: string;
  tone: Tone;
  icon?: IconName;
  count?: number;
  /** A second line, shown while the group is closed. */
  summary?: string;
  open: boolean;
  onToggle: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The tinted header alone, for a virtualised list that draws the rows itself. */
export function GroupHeader({
  title,
  tone,
  icon,
  count,
  summary,
  open,
  onToggle,
  style,
}: GroupHeaderProps): ReactElement {
  const { fill, text } = tones[tone];
  return (
    <Tappable
      aria-expanded={open}
      onPress={onToggle}
      style={[styles.header, { backgroundColor: fill }, style]}
    >
      <View style={styles.line}>
        {icon && <Icon name={icon} color={text} />}
        <AppText variant="section" color={text} style={styles.title}>
          {title}
        </AppText>
        {count !== undefined && <CountBadge count={count} color={text} />}
        <View style={styles.chevron}>
          <Icon name={open ? "chevron-up" : "chevron-down"} color={text} />
        </View>
      </View>
      {summary && !open ? (
        <AppText variant="supporting" color={text} weight="500">
          {summary}
        </AppText>
      ) : null}
    </Tappable>
  );
}

interface GroupProps extends Omit<GroupHeaderProps, "open" | "onToggle"> {
  initiallyOpen?: boolean;
  /** Drops the border and corners, for a group inside a card. */
  flush?: boolean;
  children: ReactNode;
}

export function Group({
  initiallyOpen = false,
  flush,
  style,
  children,
  ...header
}: GroupProps): ReactElement {
  const [open, setOpen] = useState(initiallyOpen);
  return (
    <View style={[!flush && styles.card, { borderColor: tones[header.tone].border }, style]}>
      <GroupHeader {...header} open={open} onToggle={() => setOpen(!open)} />
      {open && children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderWidth: 1, borderRadius: radii.card, overflow: "hidden" },
  header: { justifyContent: "center", gap: 3, paddingHorizontal: space.card, paddingVertical: 9 },
  line: { flexDirection: "row", alignItems: "center", gap: 8 },
  title: { flexShrink: 1 },
  chevron: { marginLeft: "auto" },
});
