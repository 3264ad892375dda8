import { type ReactElement, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { colors } from "../../theme";

export interface PullToRefreshProps extends Pick<RefreshControlProps, "children" | "style"> {
  onRefresh: () => unknown;
}

/** A list's `refreshControl`. It spins until the promise from `onRefresh` settles. */
export function PullToRefresh({ onRefresh, ...rest }: PullToRefreshProps): ReactElement {
  const [refreshing, setRefreshing] = useState(false);
  const pull = (): void => {
    setRefreshing(true);
    void Promise.allSettled([onRefresh()]).then(() => setRefreshing(false));
  };
  return (
    <RefreshControl
      {...rest}
      refreshing={refreshing}
      onRefresh={pull}
      tintColor={colors.navy}
      colors={[colors.navy]}
    />
  );
}

/** Stands in for the pull in a browser, where a mouse cannot make one. A phone has no need of it. */
export function RefreshButton(_props: Pick<PullToRefreshProps, "onRefresh">): ReactElement | null {
  return null;
}
