import { useIsFocused, useRoute } from "@react-navigation/native";
import {
  memo,
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { Dimensions, type StyleProp, View, type ViewStyle } from "react-native";

import { concealable, concealed, skippable } from "./concealed";

interface InViewFirstProps {
  /** What the children show. When it changes, they wait their turn again. */
  subject?: string;
  /** The room kept before they are drawn. Too much would push what follows out of the first frame. */
  leastHeight: number;
  /** Skips the first wait, for a part that is itself being drawn in the background. */
  atOnce?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Leaves what it last drew alone while it is paused. */
const Pausable = memo(
  function Pausable({ paused, children }: { paused: boolean; children: ReactNode }): ReactNode {
    return paused ? null : children;
  },
  (_before, { paused }) => paused,
);

/** A view that a browser has not laid out has no width. */
function startsAboveFold(view: View | null): boolean {
  const box = view?.getBoundingClientRect?.();
  return !box || (box.width > 0 && box.top < Dimensions.get("window").height);
}

/** Of the parts that wait, with their screens. A part that is drawn shorter than it was may pull them into view. */
const foldChecks = new Map<() => void, string>();

/**
 * A part of a long page. If it starts on the screen, it is drawn in the same frame as the tap. If it lies
 * below, it is drawn straight after, in slices that a tap can interrupt, and it rests while its screen is away.
 */
export function InViewFirst({
  subject = "",
  leastHeight,
  atOnce,
  style,
  children,
}: InViewFirstProps): ReactElement {
  const view = useRef<View>(null);
  const screen = useRoute().key;
  const isFocused = useIsFocused();
  const caughtUp = useDeferredValue(isFocused ? subject : null, null);
  const [urgent, setUrgent] = useState(atOnce ? subject : null);
  const waiting = subject !== caughtUp && subject !== urgent;

  useLayoutEffect(() => {
    if (!waiting) return;
    const check = (): void => {
      if (startsAboveFold(view.current)) setUrgent(subject);
    };
    check();
    foldChecks.set(check, screen);
    return () => void foldChecks.delete(check);
  }, [waiting, subject, screen, isFocused]);

  useLayoutEffect(() => {
    if (urgent === null) return;
    // In a tab that is drawn ahead, a browser lays out only what is measured, and would leave this to the tap.
    startsAboveFold(view.current);
    foldChecks.forEach((where, check) => where === screen && check());
  }, [urgent, screen]);

  return (
    <View
      ref={view}
      collapsable={false}
      style={[
        concealable,
        style,
        waiting ? [concealed, { minHeight: leastHeight }] : subject !== urgent && skippable,
      ]}
    >
      <Pausable paused={waiting}>{children}</Pausable>
    </View>
  );
}
