/** Keeps the screens that lie behind the open one from working for nothing. */
import { NavigationContext } from "@react-navigation/native";
import { useCallback, useContext, useMemo, useSyncExternalStore } from "react";
import type { StoreApi } from "zustand/vanilla";

export interface ScreenFocus {
  isInView: () => boolean;
  /** Gives the function that stops listening. */
  onReturn: (listener: () => void) => () => void;
}

/** Unlike `useIsFocused`, this causes no render, and it also works outside a screen, as in the tab bar. */
export function useScreenFocus(): ScreenFocus {
  const navigation = useContext(NavigationContext);
  return useMemo(
    () => ({
      isInView: () => navigation?.isFocused() ?? true,
      onReturn: (listener) => navigation?.addListener("focus", listener) ?? (() => undefined),
    }),
    [navigation],
  );
}

/** Follows a store while the screen is in view, and catches up as it returns. */
export function useStoreInView<State, Slice>(store: StoreApi<State>, select: (state: State) => Slice): Slice {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      // Asking the navigator is too slow to do for every change of the store.
      let isInView = navigation?.isFocused() ?? true;
      const stops = [
        store.subscribe(() => isInView && onChange()),
        navigation?.addListener("blur", () => (isInView = false)),
        navigation?.addListener("focus", () => {
          isInView = true;
          onChange();
        }),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
