import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii } from "../../theme";
import { AppText } from "../display/AppText";
import { Icon } from "../display/Icon";
import type { IconName } from "../display/icon-set";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The button that says what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.box}>
      <View style={styles.disc}>
        <Icon name={icon} size={36} />
      </View>
      <AppText variant="sheetTitle" heading={2} align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color={colors.secondary} align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 32,
  },
  disc: {
    width: 80,
    height: 80,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.selected,
  },
  message: { maxWidth: 340, lineHeight: 21 },
});
