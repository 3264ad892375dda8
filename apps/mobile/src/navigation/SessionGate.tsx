import type { ReactElement } from "react";

import { useSessionStatus } from "../hooks/useSession";
import { AuthScreen } from "../screens/auth/AuthScreen";
import { RootStack } from "./RootStack";

export function SessionGate(): ReactElement | null {
  const { status } = useSessionStatus();
  // Starting reads only the device's own disk, so a spinner would just flash.
  if (status === "starting") return null;
  return status === "signedIn" ? <RootStack /> : <AuthScreen />;
}
