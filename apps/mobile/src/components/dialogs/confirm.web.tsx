import type { ReactElement } from "react";
import { create } from "zustand";

import { ActionButton } from "../buttons/ActionButton";
import { AppText } from "../display/AppText";
import { ButtonRow } from "../buttons/ButtonRow";
import type { Question } from "./confirm";
import { Sheet } from "./Sheet";

const useAsked = create<{ asked: (Question & { resolve: (agreed: boolean) => void }) | null }>(() => ({
  asked: null,
}));

function answer(agreed: boolean): void {
  useAsked.getState().asked?.resolve(agreed);
  useAsked.setState({ asked: null });
}

export function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => useAsked.setState({ asked: { ...question, resolve } }));
}

export function ConfirmHost(): ReactElement | null {
  const { asked } = useAsked();
  if (!asked) return null;
  const buttons = (
    <ButtonRow>
      <ActionButton variant="outline" label={asked.cancelLabel ?? "Cancel"} onPress={() => answer(false)} />
      <ActionButton
        variant={asked.destructive ? "danger" : "primary"}
        label={asked.confirmLabel}
        onPress={() => answer(true)}
      />
    </ButtonRow>
  );
  return (
    <Sheet title={asked.title} onClose={() => answer(false)} footer={buttons}>
      {asked.message ? <AppText>{asked.message}</AppText> : null}
    </Sheet>
  );
}
