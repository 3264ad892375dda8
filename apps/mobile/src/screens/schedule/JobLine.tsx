import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton, Tappable } from "../../components";
import { colors, space } from "../../theme";

export interface LineAction {
  label: string;
  primary?: boolean;
  busy?: boolean;
  onPress: () => unknown;
}

interface JobLineProps {
  jobRef: string;
  onOpen: () => void;
  action?: LineAction;
  /** Another way to settle it, under the first. */
  otherAction?: LineAction;
  children: ReactNode;
}

function LineButton({ jobRef, primary, ...action }: LineAction & { jobRef: string }): ReactElement {
  return (
    <ActionButton
      {...action}
      variant={primary ? "primary" : "outline"}
      aria-label={`${action.label}: ${jobRef}`}
      style={styles.button}
    />
  );
}

/** A card's row: its words open the job, and its button takes the next step. */
export function JobLine({ jobRef, onOpen, action, otherAction, children }: JobLineProps): ReactElement {
  return (
    <View style={styles.row}>
      <Tappable accessibilityHint="Opens the job" onPress={onOpen} style={styles.words}>
        {children}
      </Tappable>
      {action && (
        <View style={styles.buttons}>
          <LineButton {...action} jobRef={jobRef} />
          {otherAction && <LineButton {...otherAction} jobRef={jobRef} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: space.card,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  words: { flex: 1, justifyContent: "center", gap: 2, paddingVertical: 8 },
  buttons: { flexBasis: "30%", minWidth: 80, maxWidth: 124, gap: 6, paddingVertical: 6 },
  button: { paddingHorizontal: 4 },
});
