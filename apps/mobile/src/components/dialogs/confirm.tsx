import type { ReactElement } from "react";
import { Alert } from "react-native";

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

/** Asks with the phone's own dialog. Resolves to false if it is dismissed. */
export function confirm({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  destructive,
}: Question): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
        { text: confirmLabel, style: destructive ? "destructive" : "default", onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

/** Draws the question in a browser, which has no such dialog. */
export function ConfirmHost(): ReactElement | null {
  return null;
}
