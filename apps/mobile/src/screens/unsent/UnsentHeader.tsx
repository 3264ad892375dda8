import type { ReactElement } from "react";
import { View } from "react-native";

import { ActionButton, AppText, confirm } from "../../components";
import { useOnline } from "../../hooks/useConnection";
import { useLayout } from "../../hooks/useLayout";
import { useSession } from "../../hooks/useSession";
import { signOut } from "../../session/session";
import { KeptWorkNotice } from "./UnsentNotices";

/** It goes through sign-in, so that the token is never sent to an address that was only just typed. */
async function changeAddress(serverUrl: string): Promise<void> {
  const agreed = await confirm({
    title: "Has the server moved?",
    message: `This app is looking for it at ${serverUrl}. Sign out, tap Server to type the new address, and sign in. Your unsent work stays, and is then sent. Your jobs will not open until you have signed in, which needs a connection.`,
    confirmLabel: "Sign out",
  });
  if (agreed) await signOut();
}

export function UnsentHeader({ hasItems }: { hasItems: boolean }): ReactElement {
  const { serverUrl } = useSession();
  const online = useOnline();
  return (
    <View style={{ gap: useLayout().gap }}>
      <KeptWorkNotice />
      {hasItems && (
        <AppText variant="supporting">
          These are kept on this device. Queued items are sent in order when the server is in reach.
        </AppText>
      )}
      {hasItems && !online && (
        <ActionButton
          variant="link"
          icon="globe"
          label="Change the server's address"
          onPress={() => changeAddress(serverUrl)}
        />
      )}
    </View>
  );
}
