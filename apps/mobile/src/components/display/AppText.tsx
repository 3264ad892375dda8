import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps, type TextStyle } from "react-native";

import { colors, textStyles, type Tone, tones } from "../../theme";

const WEIGHTS = ["400", "500", "600", "700", "800"] as const;
const ALIGNMENTS = ["left", "center", "right"] as const;

export interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  tone?: Tone;
  color?: string;
  weight?: (typeof WEIGHTS)[number];
  align?: (typeof ALIGNMENTS)[number];
  /** Announces the text as a heading of this level. */
  heading?: 1 | 2 | 3;
}

export function AppText({
  variant = "body",
  tone,
  color,
  weight,
  align,
  heading,
  style,
  ...rest
}: AppTextProps): ReactElement {
  const ink = color ?? (tone && tones[tone].text);
  const semantics = heading && ({ role: "heading", "aria-level": heading } as const);
  return (
    <Text
      {...semantics}
      {...rest}
      style={[
        variants[variant],
        ink !== undefined && (inks[ink] ?? { color: ink }),
        weight && weights[weight],
        align && alignments[align],
        style,
      ]}
    />
  );
}

/** A browser turns a style from a sheet into a class once, but works an inline style out on every render. */
function styleForEach(property: keyof TextStyle, values: readonly string[]): Record<string, TextStyle> {
  return StyleSheet.create(Object.fromEntries(values.map((value) => [value, { [property]: value }])));
}

const variants = StyleSheet.create(textStyles);
const inks = styleForEach("color", [
  ...Object.values(colors),
  ...Object.values(tones).map(({ text }) => text),
]);
const weights = styleForEach("fontWeight", WEIGHTS);
const alignments = styleForEach("textAlign", ALIGNMENTS);
