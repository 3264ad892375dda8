/**
 * The second half of a double tap must not press whatever the first half put under the finger. So when
 * a sheet, a screen or a button is replaced just after a tap, an invisible patch covers that one spot
 * for a moment. Taps anywhere else go through, and so do repeated taps on a control that stays.
 */
import { type ReactElement, type ReactNode, useLayoutEffect } from "react";
import { StyleSheet, View } from "react-native";
import { create } from "zustand";

import { tapListeners } from "./tap-listeners";

/** The two halves of a slow double tap are up to 0.8 s apart. */
export const DOUBLE_TAP_MS = 1000;
/** Wider than a finger strays, but short of the middle of the next row. */
const PATCH_SIZE = 56;

interface Spot {
  left: number;
  top: number;
}

const useCovered = create<{ spot: Spot | null }>(() => ({ spot: null }));
let recentTap: Spot | null = null;

function forget(spot: Spot): void {
  if (recentTap === spot) recentTap = null;
  if (useCovered.getState().spot === spot) useCovered.setState({ spot: null });
}

const listeners = tapListeners({
  // A patch must never come between a finger and what it is already pressing.
  onDown: () => void (recentTap = null),
  onUp(x, y) {
    const spot = { left: x - PATCH_SIZE / 2, top: y - PATCH_SIZE / 2 };
    recentTap = spot;
    setTimeout(() => forget(spot), DOUBLE_TAP_MS);
  },
});

/** Call when something else has just come to be where the user may have tapped. */
export function guardRecentTap(): void {
  if (recentTap) useCovered.setState({ spot: recentTap });
}

/** For a control that stays in place while what it does changes. */
export function useDoubleTapGuard(meaning: unknown): void {
  useLayoutEffect(() => guardRecentTap, [meaning]);
}

/** Goes last in a view that fills the window. A native modal lies over the app's patch, so it needs its own. */
export function DoubleTapPatch(): ReactElement | null {
  const { spot } = useCovered();
  if (!spot) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.stage]}>
      <View testID="double-tap-patch" collapsable={false} style={[styles.patch, spot]} />
    </View>
  );
}

/** Wraps the whole app. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  return (
    <View {...listeners} style={styles.fill}>
      {children}
      <DoubleTapPatch />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { overflow: "hidden", pointerEvents: "box-none" },
  patch: { position: "absolute", width: PATCH_SIZE, height: PATCH_SIZE },
});
