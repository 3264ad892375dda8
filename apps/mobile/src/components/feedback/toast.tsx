import type { ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { create } from "zustand";

import { ToastMessage } from "./ToastMessage";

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
        <ToastMessage
          key={shown.key}
          message={shown.message}
          onDismiss={() => useToast.setState({ shown: null })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { ...StyleSheet.absoluteFill, bottom: LIFT, alignItems: "center", pointerEvents: "none" },
});
