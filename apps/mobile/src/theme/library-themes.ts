import { DefaultTheme, type Theme } from "@react-navigation/native";
import { configureFonts, MD3LightTheme, type MD3Theme } from "react-native-paper";

import { colors, radii, tones } from ".";

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  roundness: radii.control,
  fonts: configureFonts({ config: { fontFamily: "System", letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.navy,
    primaryContainer: colors.selected,
    onPrimaryContainer: colors.navy,
    secondary: colors.link,
    secondaryContainer: tones.info.fill,
    onSecondaryContainer: colors.navy,
    background: colors.page,
    surface: colors.card,
    surfaceVariant: colors.tint,
    onSurface: colors.text,
    onSurfaceDisabled: colors.axis,
    onSurfaceVariant: colors.secondary,
    inverseSurface: colors.text,
    inverseOnSurface: colors.card,
    inversePrimary: colors.controlBorder,
    outline: colors.axis,
    outlineVariant: colors.divider,
    error: tones.error.solid,
    backdrop: colors.scrim,
    elevation: {
      level0: "transparent",
      level1: colors.card,
      level2: colors.card,
      level3: colors.card,
      level4: colors.card,
      level5: colors.card,
    },
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.navy,
    background: colors.page,
    card: colors.card,
    text: colors.navy,
    border: colors.cardBorder,
    notification: colors.badge,
  },
};
