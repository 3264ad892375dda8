import { type Page, type RecentImport, showCount, showDayAndTime } from "@concrete/domain";
import type { ReactElement } from "react";

import { RECENT_IMPORTS_PATH, undoImport } from "../../api/imports";
import { ActionButton, AttemptNotice, confirm, ListRow, LoadState, Panel } from "../../components";
import { useAttempt } from "../../hooks/useAttempt";
import { useCached } from "../../hooks/useCached";
import { useSession, useToday } from "../../hooks/useSession";
import { undoneText } from "./wording";

export function RecentImports({ onUndone }: { onUndone: (outcome: string) => void }): ReactElement {
  const zone = useSession().company.timeZone;
  const today = useToday();
  const attempt = useAttempt();
  const { data, error, refresh } = useCached<Page<RecentImport>>(RECENT_IMPORTS_PATH);

  const undo = async ({ id, client, draftCount }: RecentImport): Promise<void> => {
    const isSure = await confirm({
      title: `Remove ${showCount(draftCount, "draft")} for ${client}?`,
      message: "Jobs that someone has edited, scheduled or added to are kept.",
      confirmLabel: "Remove drafts",
      destructive: true,
    });
    if (isSure)
      await attempt.run(async (key) => onUndone(undoneText(await undoImport(id, key))), { request: id });
  };

  if (!data) return <LoadState what="recent imports" error={error} onRetry={refresh} />;
  return (
    <>
      <AttemptNotice attempt={attempt} title="Not undone" />
      {data.items.length > 0 && (
        <Panel title="Recent imports" flush>
          {data.items.map((item) => {
            const when = showDayAndTime(item.importedAt, zone, today);
            return (
              <ListRow
                key={item.id}
                title={item.client}
                detail={`${when} · ${showCount(item.draftCount, "untouched draft")}`}
                trailing={
                  <ActionButton
                    variant="outline"
                    label="Undo"
                    aria-label={`Undo the import of ${when} for ${item.client}`}
                    disabled={attempt.busy}
                    onPress={() => undo(item)}
                  />
                }
              />
            );
          })}
        </Panel>
      )}
    </>
  );
}
