import { showCode } from "@concrete/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components";
import { colors, radii, space } from "../../theme";

/** A new code, large enough to read out or copy down. */
export function CodeCard({ code, note }: { code: string; note: string }): ReactElement {
  return (
    <View aria-live="polite" style={styles.card}>
      <AppText selectable variant="figure" align="center" style={styles.code}>
        {showCode(code)}
      </AppText>
      <AppText variant="supporting" align="center">
        {note}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    gap: 4,
    padding: space.card,
    borderRadius: radii.control,
    backgroundColor: colors.selected,
  },
  code: { fontSize: 22, letterSpacing: 1 },
});
