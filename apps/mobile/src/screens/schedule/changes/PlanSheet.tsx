import { type PlanResult, showCount, suppliersToRing } from "@concrete/domain";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton, AppText, AttemptNotice, type IconName, Notice, Sheet } from "../../../components";
import { Flag } from "../Flag";
import { NeedsConnection } from "./plan-layout";
import { clashVerdict } from "./plan-wording";
import { PlanEffects } from "./PlanEffects";
import type { Plan } from "./usePlan";

interface PlanSheetProps {
  title: string;
  subtitle: string;
  icon: IconName;
  plan: Plan;
  confirmLabel: string;
  /** Shown above the buttons while there is nothing to save. */
  prompt: string;
  /** False where there is nothing to choose, so that no control can shift as the preview comes. */
  tall?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

/** The preview in a line, since a long one runs out of sight. */
function Verdict({ preview }: { preview: PlanResult }): ReactElement {
  const { jobs, clashes, warnings, deliveries, alertedUserIds } = preview;
  const { words, isBad } = clashVerdict(clashes);
  const pushed = jobs.filter(({ cause }) => cause === "pushed").length;
  const suppliers = suppliersToRing(deliveries);
  const told = alertedUserIds.length;
  return (
    <>
      <Flag icon={isBad ? "triangle-alert" : "circle-check"} tone={isBad ? "error" : "good"} label={words} />
      {pushed > 0 && <Flag icon="arrow-right" tone="info" label={`${pushed} pushed`} />}
      {warnings.length > 0 && (
        <Flag icon="triangle-alert" tone="warning" label={showCount(warnings.length, "warning")} />
      )}
      {suppliers.length > 0 && (
        <Flag icon="phone" tone="warning" label={`${showCount(suppliers.length, "supplier")} to ring`} />
      )}
      <AppText variant="caption">
        {told === 0 ? "Nobody needs an alert." : `Alerts go to ${showCount(told, "person", "people")}.`}
      </AppText>
    </>
  );
}

function Status({ plan, prompt }: Pick<PlanSheetProps, "plan" | "prompt">): ReactElement {
  if (!plan.online) return <NeedsConnection />;
  if (plan.previewError) return <Notice tone="error" title={plan.previewError} />;
  return (
    <View aria-live="polite" style={styles.status}>
      {plan.ready && plan.preview ? (
        <Verdict preview={plan.preview} />
      ) : (
        <AppText variant="caption">{plan.checking ? "Checking clashes and deliveries…" : prompt}</AppText>
      )}
    </View>
  );
}

/** The frame of every change to the plan: its choices, its effects, and buttons that stay in view. */
export function PlanSheet({ plan, confirmLabel, prompt, children, ...sheet }: PlanSheetProps): ReactElement {
  const footer = (
    <>
      {plan.outdated && (
        <Notice
          tone="warning"
          title="The jobs changed meanwhile"
          lines={["Nothing was saved. This is a fresh preview: check it, and confirm again."]}
        />
      )}
      <AttemptNotice attempt={plan.lastSave} title="Could not save" />
      <Status plan={plan} prompt={prompt} />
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
    </>
  );
  return (
    <Sheet tall {...sheet} footer={footer}>
      {children}
      {!plan.previewError && <PlanEffects plan={plan} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: 10, rowGap: 2 },
  buttons: { flexDirection: "row", gap: 8 },
  main: { flex: 1 },
});
