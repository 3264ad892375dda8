import type { ReactElement } from "react";

import { Spinner } from "../components/feedback/LoadState";
import { useSessionStatus } from "../hooks/useSession";
import { AuthScreen } from "../screens/auth/AuthScreen";
import { RootStack } from "./RootStack";

export function SessionGate(): ReactElement {
  const { status } = useSessionStatus();
  if (status === "starting") return <Spinner />;
  return status === "signedIn" ? <RootStack /> : <AuthScreen />;
}
