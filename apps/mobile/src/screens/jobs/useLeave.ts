import { useCallback } from "react";

import { useAppNavigation } from "../../navigation/routes";

/** Closes the screen after a save, unless the user has left it while it waited for the server. */
export function useLeave(): () => void {
  const navigation = useAppNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
}
