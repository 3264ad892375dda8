import { showCount } from "@concrete/domain";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton, AppText, AttemptNotice, type IconName, Notice, Sheet } from "../../../components";
import { PlanEffects } from "./PlanEffects";
import type { Plan } from "./usePlan";

interface PlanSheetProps {
  title: string;
  subtitle: string;
  icon: IconName;
  plan: Plan;
  confirmLabel: string;
  /** Shown under the buttons while there is no change to preview. */
  prompt: string;
  onClose: () => void;
  children: ReactNode;
}

function footnote(plan: Plan, prompt: string): string {
  if (plan.checking) return "Checking clashes and deliveries…";
  if (!plan.preview) return prompt;
  const count = plan.preview.alertedUserIds.length;
  return count === 0 ? "Nobody needs an alert." : `Alerts go to ${showCount(count, "person", "people")}.`;
}

function Obstacle({ plan }: { plan: Plan }): ReactElement | null {
  if (!plan.online)
    return (
      <Notice
        tone="warning"
        icon="wifi-off"
        title="This needs a connection"
        lines={["Offline, you can still open a job and edit it."]}
      />
    );
  return plan.previewError ? <Notice tone="error" title={plan.previewError} /> : null;
}

/** The frame of every change to the plan: its choices, its effects, and buttons that stay in view. */
export function PlanSheet({ plan, confirmLabel, prompt, children, ...sheet }: PlanSheetProps): ReactElement {
  const footer = (
    <>
      <AttemptNotice attempt={plan.lastSave} title="Could not save" />
      <Obstacle plan={plan} />
      <View style={styles.buttons}>
        <ActionButton variant="outline" label="Cancel" onPress={sheet.onClose} />
        {plan.previewError && plan.online ? (
          <ActionButton icon="refresh-cw" label="Retry" onPress={plan.checkAgain} style={styles.main} />
        ) : (
          <ActionButton
            label={confirmLabel}
            disabled={!plan.ready}
            busy={plan.saving}
            onPress={plan.save}
            style={styles.main}
          />
        )}
      </View>
      {plan.online && !plan.previewError && (
        <AppText variant="caption" align="center" aria-live="polite">
          {footnote(plan, prompt)}
        </AppText>
      )}
    </>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      {children}
      <PlanEffects plan={plan} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: "row", gap: 8 }, main: { flex: 1 } });
