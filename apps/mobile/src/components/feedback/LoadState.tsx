import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { colors } from "../../theme";
import { ActionButton } from "../buttons/ActionButton";
import { EmptyState } from "./EmptyState";
import { errorText } from "./error-text";

interface LoadStateProps {
  /** What is awaited, such as "the schedule". */
  what?: string;
  error?: unknown;
  onRetry: () => unknown;
}

/** Stands where data has not arrived: a spinner, or the failure with Retry. */
export function LoadState({ what = "this", error, onRetry }: LoadStateProps): ReactElement {
  if (!error)
    return <ActivityIndicator aria-label="Loading" size="large" color={colors.navy} style={styles.spinner} />;
  return (
    <EmptyState icon="circle-alert" title={`Could not load ${what}`} message={errorText(error)}>
      <ActionButton icon="refresh-cw" label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: 32 } });
