import type { ViewStyle } from "react-native";

/** Keeps a view's children mounted, but out of sight and out of reach. */
export const concealed: ViewStyle = { opacity: 0, overflow: "hidden", pointerEvents: "none" };
