import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { TouchableRipple, type TouchableRippleProps } from "react-native-paper";

import { colors, space } from "../../theme";

export interface TappableProps extends Omit<TouchableRippleProps, "children" | "style" | "ref"> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A thumb-sized button that shows when it is pressed, and leaves its content to the caller. */
export function Tappable({ style, children, ...rest }: TappableProps): ReactElement {
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      {...rest}
      style={[styles.target, style]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({ target: { minHeight: space.target } });
