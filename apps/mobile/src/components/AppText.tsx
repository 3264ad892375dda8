import type { ReactElement } from "react";
import { Text, type TextProps, type TextStyle } from "react-native";

import { textStyles, type Tone, tones } from "../theme";

export interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  tone?: Tone;
  color?: string;
  weight?: TextStyle["fontWeight"];
  align?: TextStyle["textAlign"];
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
  const base = textStyles[variant];
  const chosen: TextStyle = {
    color: color ?? (tone ? tones[tone].text : base.color),
    fontWeight: weight ?? base.fontWeight,
    textAlign: align,
  };
  const semantics = heading && ({ role: "heading", "aria-level": heading } as const);
  return <Text {...semantics} {...rest} style={[base, chosen, style]} />;
}
