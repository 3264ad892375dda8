import { useNavigation, usePreventRemove } from "@react-navigation/native";

import { confirm } from "../dialogs/confirm";

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: "Discard your changes?",
    message: "What you entered has not been saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    destructive: true,
  });
}

/** Asks before a back button or swipe takes away a screen with unsaved input. */
export function useLeaveGuard(unsaved: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) => {
    void confirmDiscard().then((agreed) => {
      if (agreed) navigation.dispatch(data.action);
    });
  });
}
