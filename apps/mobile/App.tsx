import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { PaperProvider } from "react-native-paper";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { ConfirmHost } from "./src/components/dialogs/confirm";
import { CrashBoundary } from "./src/components/feedback/CrashBoundary";
import { DoubleTapGuard } from "./src/components/buttons/DoubleTapGuard";
import { ToastHost } from "./src/components/feedback/toast";
import { SessionGate } from "./src/navigation/SessionGate";
import { colors } from "./src/theme";
import { paperTheme } from "./src/theme/library-themes";

export function App(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.root}>
      <DoubleTapGuard>
        <PaperProvider theme={paperTheme}>
          <StatusBar style="dark" />
          <CrashBoundary>
            <SessionGate />
          </CrashBoundary>
          <ToastHost />
          <ConfirmHost />
        </PaperProvider>
      </DoubleTapGuard>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ root: { backgroundColor: colors.page } });
