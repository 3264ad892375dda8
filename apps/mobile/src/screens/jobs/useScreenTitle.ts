import { useLayoutEffect } from "react";

import { useAppNavigation } from "../../navigation/routes";

export function useScreenTitle(title: string): void {
  const navigation = useAppNavigation();
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
}
