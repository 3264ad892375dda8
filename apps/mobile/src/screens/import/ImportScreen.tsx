import { type ImportResult, LIMITS, showCount } from "@concrete/domain";
import { type ReactElement, useState } from "react";

import type { PickedFile } from "../../api/imports";
import {
  ActionButton,
  AppText,
  errorText,
  Notice,
  Page,
  Panel,
  toast,
  useDoubleTapGuard,
} from "../../components";
import { useAppNavigation } from "../../navigation/routes";
import { pickDocument } from "../../platform/document-picker";
import { ImportForm } from "./ImportForm";
import { RecentImports } from "./RecentImports";
import { alreadyThereText, draftsWorth } from "./wording";

const SIZE_LIMIT = `${LIMITS.importBytes / 2 ** 20} MB`;

interface Outcome {
  title: string;
  lines?: string[];
}

function importedOutcome(result: ImportResult): Outcome {
  const lines = [
    result.created > 0 && "They are in Jobs, and under Not yet scheduled on Schedule.",
    alreadyThereText(result),
    result.badRows > 0 && `Left out: ${showCount(result.badRows, "row")} with a problem.`,
  ];
  return { title: `Imported ${draftsWorth(result)}`, lines: lines.filter((line) => line !== false) };
}

export function ImportScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [picked, setPicked] = useState<{ file: PickedFile; turn: number }>();
  const [outcome, setOutcome] = useState<Outcome>();
  useDoubleTapGuard(outcome);

  const choose = async (): Promise<void> => {
    try {
      const file = await pickDocument();
      if (!file) return;
      if (file.content.size > LIMITS.importBytes)
        toast(`That file is over ${SIZE_LIMIT}. Split it, and import each part.`);
      else setPicked((last) => ({ file, turn: (last?.turn ?? 0) + 1 }));
    } catch (error) {
      toast(`The file could not be opened. ${errorText(error)}`);
    }
  };
  const showImported = (result: ImportResult): void => {
    setOutcome(importedOutcome(result));
    setPicked(undefined);
  };

  if (picked)
    return (
      <ImportForm key={picked.turn} file={picked.file} onChooseAnother={choose} onImported={showImported} />
    );
  return (
    <Page narrow>
      {outcome && (
        <>
          <Notice tone="good" {...outcome} />
          <ActionButton label="Done" onPress={() => navigation.goBack()} />
        </>
      )}
      <Panel title="From a spreadsheet">
        <AppText>
          Choose a CSV or Excel (.xlsx) file with a row for each job. You check a preview first, then each row
          becomes a draft. Jobs that you already have are skipped.
        </AppText>
        <AppText variant="supporting">
          Up to {showCount(LIMITS.importRows, "row")} and {SIZE_LIMIT}.
        </AppText>
        <ActionButton
          variant={outcome ? "outline" : "primary"}
          icon="file-text"
          label="Choose a file"
          onPress={choose}
        />
      </Panel>
      <RecentImports onUndone={(title) => setOutcome({ title })} />
    </Page>
  );
}
