import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";

import { space } from "../../theme";

const SHOWN_MS = 5000;

export function ToastMessage({
  message,
  onDismiss,
}: {
  message: string;
  onDismiss: () => void;
}): ReactElement {
  return (
    <Snackbar
      visible
      duration={SHOWN_MS}
      onDismiss={onDismiss}
      accessibilityLiveRegion="none"
      pointerEvents="none"
      wrapperStyle={styles.column}
      style={styles.toast}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: space.column },
  // Without the fade, it can be read from the first frame.
  toast: { opacity: 1 },
});
