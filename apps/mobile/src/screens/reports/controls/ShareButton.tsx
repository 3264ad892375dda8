import type { ReportFilter } from "@concrete/domain";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { jobsCsvPath, summaryCsvPath } from "../../../api/reports";
import { ActionButton, afterSheetCloses, errorText, Icon, ListRow, Notice, Sheet } from "../../../components";
import { useOnline } from "../../../hooks/useConnection";
import { CSV } from "../../../platform/file-types";
import { shareDownload } from "../../../platform/sharing";
import { space } from "../../../theme";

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

/** The sheet goes before the share sheet comes: on iOS, a modal that is removed from under it stays behind. */
export function ShareButton({ filter, covers }: ShareProps): ReactElement {
  const online = useOnline();
  const [step, setStep] = useState<"idle" | "choosing" | "sharing">("idle");
  const [failure, setFailure] = useState<string | null>(null);

  const close = (): void => {
    setStep("idle");
    setFailure(null);
  };
  const share = async (file: CsvFile): Promise<void> => {
    setStep("sharing");
    try {
      await shareDownload(file.path(filter), fileName(file, filter), CSV);
      close();
    } catch (error) {
      setFailure(errorText(error));
      setStep("choosing");
    }
  };

  return (
    <>
      <ActionButton
        icon="share"
        label="Share"
        disabled={!online}
        busy={step === "sharing"}
        onPress={() => setStep("choosing")}
      />
      <Sheet visible={step === "choosing"} title="Share as CSV" subtitle={covers} onClose={close}>
        <View style={styles.files}>
          {FILES.map((file) => (
            <ListRow
              key={file.kind}
              icon={file.icon}
              title={file.title}
              detail={file.detail(filter)}
              trailing={<Icon name="share" />}
              onPress={() => afterSheetCloses(() => void share(file))}
              style={styles.file}
            />
          ))}
        </View>
        {failure && <Notice tone="error" title="The file was not shared" lines={[failure]} />}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  files: { marginHorizontal: -space.phone.gutter, paddingTop: 1 },
  file: { minHeight: 64, paddingHorizontal: space.phone.gutter },
});
