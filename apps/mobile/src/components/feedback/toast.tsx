import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";

import { colors, radii, space } from "../../theme";
import { AppText } from "../display/AppText";

const SHOWN_MS = 5000;
/** Clears the tab bar and a form's buttons. */
const LIFT = 76;

const useToast = create<{ shown: { message: string } | null }>(() => ({ shown: null }));

/** A short confirmation that goes away by itself, and lets taps through meanwhile. */
export function toast(message: string): void {
  useToast.setState({ shown: { message } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactElement {
  const { shown } = useToast();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => useToast.setState({ shown: null }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  return (
    <View role="status" style={[styles.stage, { bottom: bottom + LIFT }]}>
      {shown && (
        <View style={styles.toast}>
          <AppText color={colors.onNavy}>{shown.message}</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    position: "absolute",
    left: space.phone.gutter,
    right: space.phone.gutter,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    maxWidth: "100%",
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
});
