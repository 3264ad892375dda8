import { StyleSheet, type ViewStyle } from "react-native";

/** With `content-visibility`, the browser skips the children, and keeps their layout for when they return. */
const hidden = CSS.supports("content-visibility", "hidden")
  ? { contentVisibility: "hidden" }
  : { visibility: "hidden" };

export const { concealable, concealed, skippable } = StyleSheet.create({
  concealable: { containIntrinsicHeight: "auto 0px" } as ViewStyle,
  concealed: hidden as ViewStyle,
  // The margin leaves room for shadows and focus rings.
  skippable: { contentVisibility: "auto", overflowClipMargin: "4px" } as ViewStyle,
});
