/** The small pieces that the plan sheets share. */
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText, Notice } from "../../../components";
import { colors } from "../../../theme";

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

export function NeedsConnection(): ReactElement {
  return (
    <Notice
      tone="warning"
      icon="wifi-off"
      title="This needs a connection"
      lines={["Offline, you can still open a job and edit it."]}
    />
  );
}

export const planStyles = StyleSheet.create({
  divided: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  bare: { paddingHorizontal: 0, borderTopWidth: 0 },
});

const styles = StyleSheet.create({
  subheading: { paddingTop: 4, paddingBottom: 2, textTransform: "uppercase", letterSpacing: 0.4 },
});
