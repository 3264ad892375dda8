import { StyleSheet } from "react-native";

import { colors, space } from "../../../theme";

/** The rows of the cards and of the lists behind them. */
export const rowStyles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: space.card,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  words: { flex: 1, gap: 2 },
  figure: { maxWidth: "55%" },
  selected: { backgroundColor: colors.selected },
});
