import { StyleSheet } from "react-native";

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  stack: { gap: 8 },
  line: { flexDirection: "row", alignItems: "center", gap: 8 },
  wrap: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  /** Inputs that share a line while there is room. */
  fields: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  field: { flexGrow: 1, flexBasis: 130, minWidth: 0 },
  wideField: { flexGrow: 1, flexBasis: 240, minWidth: 0 },
  narrowField: { flexGrow: 1, flexBasis: 88, minWidth: 0 },
});
