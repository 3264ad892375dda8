import { type ReactElement, type ReactNode, useLayoutEffect, useState } from "react";
import { Modal, Platform } from "react-native";

import { DoubleTapPatch, guardRecentTap } from "../buttons/DoubleTapGuard";

type Next = () => void;

/** How to dismiss each sheet on screen, the topmost last. */
const dismissers: ((next: Next) => void)[] = [];

/**
 * Runs `next`, which closes the topmost sheet and may present something in its place. iOS drops a
 * presentation that starts during a dismissal, and only reports the dismissal of a modal that is still
 * mounted. So there the sheet is hidden first, and `next` waits.
 */
export function afterSheetCloses(next: Next): void {
  const dismiss = dismissers.at(-1);
  if (dismiss && Platform.OS === "ios") dismiss(next);
  else next();
}

interface SheetModalProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The native window that a sheet is drawn in. */
export function SheetModal({ title, onClose, children }: SheetModalProps): ReactElement {
  const [leaving, setLeaving] = useState<{ next: Next } | null>(null);

  useLayoutEffect(() => {
    if (leaving) return undefined;
    const dismiss = (next: Next): void => setLeaving({ next });
    dismissers.push(dismiss);
    guardRecentTap();
    return () => {
      dismissers.splice(dismissers.indexOf(dismiss), 1);
      guardRecentTap();
    };
  }, [leaving]);

  return (
    <Modal
      visible={!leaving}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
      onDismiss={() => {
        setLeaving(null);
        leaving?.next();
      }}
    >
      {children}
      <DoubleTapPatch />
    </Modal>
  );
}
