import type { ReactElement } from "react";

import { ActionButton, AppText, Notice } from "../../components";
import type { LoadStatus } from "../../hooks/useCached";
import { useOnline } from "../../hooks/useConnection";
import { useShowWhen } from "./wording";

/** Says how old the copy on screen is when it could not be refreshed. */
export function StaleNotice({ error, fetchedAt, refresh }: LoadStatus): ReactElement | null {
  const online = useOnline();
  const showWhen = useShowWhen();
  if (!fetchedAt || (online && !error)) return null;
  const age = `Last updated ${showWhen(fetchedAt)}.`;
  if (!online) return <AppText variant="caption">{age}</AppText>;
  return (
    <Notice tone="warning" title="Could not refresh" lines={[`${error} ${age}`]}>
      <ActionButton variant="link" label="Retry" onPress={refresh} />
    </Notice>
  );
}
