import type { ReactElement, ReactNode } from "react";
import type { Control, FieldPath, FieldValues, UseControllerProps } from "react-hook-form";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "../display/AppText";

/** What every react-hook-form field takes. */
export interface FieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, unknown>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  rules?: UseControllerProps<Values>["rules"];
  style?: StyleProp<ViewStyle>;
}

interface FieldFrameProps {
  label?: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, error, style, children }: FieldFrameProps): ReactElement {
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <AppText variant="supporting" weight="600">
          {label}
        </AppText>
      ) : null}
      {children}
      {error ? (
        <AppText role="alert" variant="supporting" tone="error" weight="600">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <AppText variant="supporting">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 4 } });
