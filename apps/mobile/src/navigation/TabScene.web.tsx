import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

/** A browser would otherwise let the keyboard reach the tabs that lie behind the open one. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.scene, !useIsFocused() && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({ scene: { flex: 1 }, hidden: { visibility: "hidden" } as ViewStyle });
