import { type ReactElement, type ReactNode, useState } from "react";
import { type FieldErrors, type FieldValues, useFormState } from "react-hook-form";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayout } from "../../hooks/useLayout";
import { colors } from "../../theme";
import { Notice } from "../feedback/Notice";
import { Page, pageStyles } from "../layout/Page";
import type { FieldProps } from "./FieldFrame";
import { useLeaveGuard } from "./useLeaveGuard";

interface FormPageProps<Values extends FieldValues> extends Pick<FieldProps<Values>, "control"> {
  /** The form's buttons, which stay above the keyboard. */
  footer: ReactNode;
  /** Overrides the form's own idea of whether leaving would lose something. */
  unsaved?: boolean;
  children: ReactNode;
}

/** The marked field may be out of view, so a lone problem is repeated here. */
function notSaved(errors: FieldErrors): string | undefined {
  const [first, ...others] = Object.values(errors);
  if (!first) return undefined;
  const isAlone = others.length === 0 && typeof first.message === "string";
  return `Not saved. ${isAlone ? first.message : "Check the marked fields."}`;
}

/**
 * A full-screen form. It shows the form's `root` error above the buttons, and asks before unsaved
 * input is left behind. Leaving from inside `handleSubmit` is not questioned.
 */
export function FormPage<Values extends FieldValues>({
  control,
  footer,
  unsaved,
  children,
}: FormPageProps<Values>): ReactElement {
  const { isDirty, isSubmitting, errors, submitCount } = useFormState({ control });
  useLeaveGuard((unsaved ?? isDirty) && !isSubmitting);
  const { gutter } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const [height, setHeight] = useState(frame.height);
  const failure = errors.root?.message ?? (submitCount > 0 ? notSaved(errors) : undefined);
  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={frame.height - height - bottom}
        style={styles.fill}
      >
        <Page narrow contentContainerStyle={styles.fields}>
          {children}
        </Page>
        <View style={[styles.footer, { paddingBottom: bottom + 10 }]}>
          <View style={[pageStyles.column, styles.buttons, { paddingHorizontal: gutter }]}>
            {failure ? <Notice tone="error" title={failure} /> : null}
            {footer}
          </View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fields: { gap: 14, paddingVertical: 16 },
  footer: { paddingTop: 10, backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.divider },
  buttons: { gap: 8 },
});
