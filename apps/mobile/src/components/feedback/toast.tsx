import type { ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";
import { create } from "zustand";

import { space } from "../../theme";

const SHOWN_MS = 5000;
/** Clears the tab bar and a form's buttons. */
const LIFT = 76;

const useToast = create<{ shown: { message: string; key: number } | null }>(() => ({ shown: null }));

/** A short confirmation that goes away by itself, and lets taps through meanwhile. */
export function toast(message: string): void {
  useToast.setState(({ shown }) => ({ shown: { message, key: (shown?.key ?? 0) + 1 } }));
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactElement {
  const { shown } = useToast();
  return (
    <View role="status" style={styles.stage}>
      {shown && (
        <Snackbar
          key={shown.key}
          visible
          duration={SHOWN_MS}
          onDismiss={() => useToast.setState({ shown: null })}
          accessibilityLiveRegion="none"
          pointerEvents="none"
          wrapperStyle={styles.column}
          style={styles.toast}
        >
          {shown.message}
        </Snackbar>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { ...StyleSheet.absoluteFill, bottom: LIFT, alignItems: "center", pointerEvents: "none" },
  column: { maxWidth: space.column },
  // Without the fade, it can be read from the first frame.
  toast: { opacity: 1 },
});
