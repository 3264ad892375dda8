import { StyleSheet, type ViewStyle } from "react-native";

/** With `content-visibility`, the browser keeps the children's layout for when they return. */
const hidden = CSS.supports("content-visibility", "hidden")
  ? { contentVisibility: "hidden" }
  : { visibility: "hidden", overflow: "hidden" };

export const { concealed } = StyleSheet.create({ concealed: hidden as ViewStyle });
