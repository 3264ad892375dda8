import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { concealed } from "../components/layout/concealed";

/** A browser would otherwise let the keyboard reach the tabs that lie behind the open one. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.scene, !useIsFocused() && concealed]}>{children}</View>;
}

// The navigator turns pointer events off and on above this. Inheriting that would restyle the whole tab.
const styles = StyleSheet.create({ scene: { flex: 1, pointerEvents: "auto" } });
