import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton, Tappable } from "../../components";
import { colors, space } from "../../theme";

interface JobLineProps {
  jobRef: string;
  onOpen: () => void;
  action?: { label: string; primary?: boolean; busy?: boolean; onPress: () => unknown };
  children: ReactNode;
}

/** A card's row: its words open the job, and its button takes the next step. */
export function JobLine({ jobRef, onOpen, action, children }: JobLineProps): ReactElement {
  return (
    <View style={styles.row}>
      <Tappable accessibilityHint="Opens the job" onPress={onOpen} style={styles.words}>
        {children}
      </Tappable>
      {action && (
        <ActionButton
          variant={action.primary ? "primary" : "outline"}
          label={action.label}
          aria-label={`${action.label}: ${jobRef}`}
          busy={action.busy}
          onPress={action.onPress}
          style={styles.button}
        />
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
  button: { flexBasis: "30%", minWidth: 80, maxWidth: 124, paddingHorizontal: 4 },
});
