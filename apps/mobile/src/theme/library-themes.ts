import { DefaultTheme, type Theme } from "@react-navigation/native";
// Under its other name, MD3LightTheme, Paper's Babel plugin misses it and bundles the whole library.
import { configureFonts, DefaultTheme as paperDefaults, type MD3Theme } from "react-native-paper";

import { colors, radii, tones } from ".";

export const paperTheme: MD3Theme = {
  ...paperDefaults,
  roundness: radii.control,
  fonts: configureFonts({ config: { fontFamily: "System", letterSpacing: 0 } }),
  colors: {
    ...paperDefaults.colors,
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
