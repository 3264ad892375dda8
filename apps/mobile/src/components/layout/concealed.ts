import type { ViewStyle } from "react-native";

/** Keeps a view's children mounted, but out of sight and out of reach. */
export const concealed: ViewStyle = { opacity: 0, pointerEvents: "none" };

/** Lets a view keep its height while it is concealed. On a phone it does so anyway. */
export const concealable: ViewStyle = {};

/** Lets a browser skip a view while it is far from the screen, as a phone does anyway. */
export const skippable: ViewStyle = {};
