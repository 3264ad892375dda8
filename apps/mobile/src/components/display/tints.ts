import { StyleSheet, type ViewStyle } from "react-native";

import { type Tone, tones } from "../../theme";

function tint(tone: Tone): ViewStyle {
  return { backgroundColor: tones[tone].fill, borderColor: tones[tone].border };
}

/** Each tone's fill and border. */
export const tints: Record<Tone, ViewStyle> = StyleSheet.create({
  neutral: tint("neutral"),
  info: tint("info"),
  warning: tint("warning"),
  good: tint("good"),
  error: tint("error"),
});
