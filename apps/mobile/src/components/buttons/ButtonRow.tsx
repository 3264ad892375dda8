import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** Buttons that share a line, and wrap when large text leaves no room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  cell: { flexGrow: 1, flexShrink: 1 },
});
