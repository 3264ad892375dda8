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

import { concealed } from "./concealed";

interface InViewFirstProps {
  /** What the children show. When it changes, they wait their turn again. */
  subject?: string;
  /** The room kept while they wait. Too much would push what follows out of the first frame. */
  leastHeight: number;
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

function startsAboveFold(view: View | null): boolean {
  const top = view?.getBoundingClientRect?.().top ?? 0;
  return top < Dimensions.get("window").height;
}

/**
 * A part of a long page. If it starts on the screen, it is drawn in the same frame as the tap.
 * If it lies below, it is drawn straight after, in slices that a tap or a scroll can interrupt.
 */
export function InViewFirst({ subject = "", leastHeight, style, children }: InViewFirstProps): ReactElement {
  const view = useRef<View>(null);
  const caughtUp = useDeferredValue<string | null>(subject, null);
  const [urgent, setUrgent] = useState<string | null>(null);
  const waiting = subject !== caughtUp && subject !== urgent;

  useLayoutEffect(() => {
    if (waiting && startsAboveFold(view.current)) setUrgent(subject);
  }, [waiting, subject]);

  return (
    <View ref={view} collapsable={false} style={waiting ? [concealed, { height: leastHeight }] : style}>
      <Pausable paused={waiting}>{children}</Pausable>
    </View>
  );
}
