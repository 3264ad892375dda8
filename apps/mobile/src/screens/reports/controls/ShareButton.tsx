import type { ReportFilter } from "@concrete/domain";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton, afterSheetCloses, Icon, ListRow, Sheet, TickRow } from "../../../components";
import { useOnline } from "../../../hooks/useConnection";
import type { FileShare, SharedFile } from "../../../hooks/useFileShare";
import { space } from "../../../theme";
import { ClientSheet } from "./ClientSheet";
import { packFile, spreadsheetFile, SPREADSHEETS } from "./report-files";

interface ShareButtonProps {
  filter: ReportFilter;
  /** The range and client in words. */
  covers: string;
  share: FileShare;
}

/** The sheet goes before the share sheet comes: on iOS, a modal that is removed from under it stays behind. */
export function ShareButton({ filter, covers, share }: ShareButtonProps): ReactElement {
  const online = useOnline();
  const [sheet, setSheet] = useState<"files" | "client" | null>(null);
  const [prices, setPrices] = useState(false);
  const { client } = filter;

  const open = (): void => {
    setPrices(false);
    setSheet("files");
  };
  const close = (): void => setSheet(null);
  const send = (file: SharedFile): void =>
    afterSheetCloses(() => {
      close();
      share.start(file);
    });

  return (
    <>
      <ActionButton icon="share" label="Share" disabled={!online} busy={share.busy} onPress={open} />
      {sheet === "files" && (
        <Sheet title="Share" subtitle={covers} onClose={close}>
          <View style={styles.files}>
            <ListRow
              icon="file-text"
              title="Job records PDF"
              detail={`${client ? "This" : "One"} client's completed jobs: quantities, sign-offs and every photo, defects too`}
              trailing={client && <Icon name="share" />}
              onPress={() =>
                client ? send(packFile(filter, prices)) : afterSheetCloses(() => setSheet("client"))
              }
              style={styles.file}
            />
            <TickRow
              label="Show prices in the PDF"
              checked={prices}
              onChange={setPrices}
              style={styles.prices}
            />
            {SPREADSHEETS.map((file) => (
              <ListRow
                key={file.route}
                icon={file.icon}
                title={file.title}
                detail={file.detail(filter)}
                trailing={<Icon name="share" />}
                onPress={() => send(spreadsheetFile(file, filter))}
                style={styles.file}
              />
            ))}
          </View>
        </Sheet>
      )}
      {sheet === "client" && (
        <ClientSheet
          title="Whose job records?"
          onChoose={(chosen) => share.start(packFile({ ...filter, client: chosen }, prices))}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  files: { marginHorizontal: -space.phone.gutter, paddingTop: 1 },
  file: { minHeight: 56, paddingHorizontal: space.phone.gutter },
  prices: { paddingHorizontal: space.phone.gutter, marginBottom: 6 },
});
