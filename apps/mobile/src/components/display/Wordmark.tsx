import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "../../theme";
import { AppText } from "./AppText";

/** The product's name, for a navy ground. */
export function Wordmark({ size = 18 }: { size?: number }): ReactElement {
  return (
    <View style={styles.lines}>
      <AppText color={colors.onNavy} weight="800" style={{ fontSize: size, letterSpacing: size / 7 }}>
        CONCRETE
      </AppText>
      <AppText variant="supporting" color={colors.onNavyMuted}>
        Job Management
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: 3 } });
