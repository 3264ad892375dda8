import { type ReactElement, useRef } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";

import { ActionButton } from "../buttons/ActionButton";
import type { PullToRefreshProps } from "./PullToRefresh";

const PULL_DISTANCE = 90;

function fingerY(event: GestureResponderEvent): number {
  return event.nativeEvent.changedTouches[0]?.pageY ?? 0;
}

/** react-native-web's own RefreshControl does nothing, so this one watches the touch itself. */
export function PullToRefresh({ onRefresh, children, style }: PullToRefreshProps): ReactElement {
  const startY = useRef<number | null>(null);
  return (
    <View
      style={[styles.fill, style]}
      onTouchStart={(event) => {
        const scroller = (event.currentTarget as unknown as Element).firstElementChild;
        startY.current = scroller?.scrollTop === 0 ? fingerY(event) : null;
      }}
      onTouchEnd={(event) => {
        if (startY.current !== null && fingerY(event) - startY.current > PULL_DISTANCE) void onRefresh();
      }}
    >
      {children}
    </View>
  );
}

export function RefreshButton({ onRefresh }: Pick<PullToRefreshProps, "onRefresh">): ReactElement {
  return (
    <ActionButton
      variant="link"
      icon="refresh-cw"
      label="Refresh"
      onPress={onRefresh}
      style={styles.centred}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, centred: { alignSelf: "center" } });
