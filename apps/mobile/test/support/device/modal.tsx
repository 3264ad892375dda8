/** The native side of React Native's Modal. As on iOS, it reports a dismissal only while it is mounted. */
import { type ReactElement, useEffect, useEffectEvent, useLayoutEffect } from "react";
import { type ModalProps, View } from "react-native";

/** What the system was asked to do, in order. A test may empty it, and add what it presents itself. */
export const presentations: string[] = [];

export default function ModalHost({ visible, onDismiss, children }: ModalProps): ReactElement {
  const finishDismissal = useEffectEvent(() => {
    presentations.push("dismissed");
    onDismiss?.();
  });
  useLayoutEffect(() => {
    if (!visible) return undefined;
    presentations.push("present");
    return () => void presentations.push("dismiss");
  }, [visible]);
  useEffect(() => {
    if (!visible) finishDismissal();
  }, [visible]);
  return <View>{children}</View>;
}
