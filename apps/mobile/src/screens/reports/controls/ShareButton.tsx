import type { ReportFilter } from "@concrete/domain";
import { type ReactElement, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { jobsCsvPath, summaryCsvPath } from "../../../api/reports";
import { ActionButton, errorText, Icon, ListRow, Notice, Sheet } from "../../../components";
import { useOnline } from "../../../hooks/useConnection";
import { shareCsv } from "../../../services/sharing";
import { colors, space } from "../../../theme";

interface ShareProps {
  filter: ReportFilter;
  /** The range and client in words. */
  covers: string;
}

const FILES = [
  {
    kind: "jobs",
    title: "Jobs CSV",
    icon: "clipboard-list",
    path: jobsCsvPath,
    detail: () => "A row for each job, with its value, concrete, crew and missing photos",
  },
  {
    kind: "summary",
    title: "Summary CSV",
    icon: "chart-column",
    path: summaryCsvPath,
    detail: ({ groupBy }: ReportFilter) => `A row of totals for each ${groupBy ?? "period"}`,
  },
] as const;
type CsvFile = (typeof FILES)[number];

/** Short enough that the range survives the limit on a file name. */
const CLIENT_IN_NAME_LENGTH = 26;

function fileName(file: CsvFile, { from, to, client = "" }: ReportFilter): string {
  const whose = client
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .slice(0, CLIENT_IN_NAME_LENGTH)
    .match(/[a-z0-9]+/g);
  return `${[file.kind, ...(whose ?? []), from, "to", to].join("-")}.csv`;
}

export function ShareButton(props: ShareProps): ReactElement {
  const online = useOnline();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ActionButton icon="share" label="Share" disabled={!online} onPress={() => setOpen(true)} />
      {open && <FileSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

/** It stays open until the file is handed over: iOS cannot present the share sheet from a closing modal. */
function FileSheet({ filter, covers, onClose }: ShareProps & { onClose: () => void }): ReactElement {
  const [busy, setBusy] = useState<CsvFile | null>(null);
  const [failure, setFailure] = useState<string | null>(null);

  const share = async (file: CsvFile): Promise<void> => {
    setBusy(file);
    setFailure(null);
    try {
      await shareCsv(file.path(filter), fileName(file, filter));
      onClose();
    } catch (error) {
      setFailure(errorText(error));
      setBusy(null);
    }
  };

  return (
    <Sheet title="Share as CSV" subtitle={covers} onClose={onClose}>
      <View style={styles.files}>
        {FILES.map((file) => (
          <ListRow
            key={file.kind}
            icon={file.icon}
            title={file.title}
            detail={file.detail(filter)}
            disabled={busy !== null}
            trailing={
              busy === file ? (
                <ActivityIndicator aria-label="Preparing the file" color={colors.navy} />
              ) : (
                <Icon name="share" />
              )
            }
            onPress={() => void share(file)}
            style={styles.file}
          />
        ))}
      </View>
      {failure && <Notice tone="error" title="The file was not shared" lines={[failure]} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  files: { marginHorizontal: -space.phone.gutter, paddingTop: 1 },
  file: { minHeight: 64, paddingHorizontal: space.phone.gutter },
});
