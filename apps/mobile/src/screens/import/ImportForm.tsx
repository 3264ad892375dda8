import { type ImportChoices, type ImportQuestion, type ImportResult, showCount } from "@concrete/domain";
import { type ReactElement, useState } from "react";
import { useForm, useWatch } from "react-hook-form";

import { importJobs, type PickedFile } from "../../api/imports";
import {
  ActionButton,
  AttemptNotice,
  FormPage,
  ListRow,
  Notice,
  Panel,
  TickField,
  TickRow,
} from "../../components";
import { useAttempt } from "../../hooks/useAttempt";
import { useOnline } from "../../hooks/useConnection";
import { ColumnsPanel } from "./ColumnsPanel";
import { FirstJobsPanel, IgnoredRowsPanel, ProblemsPanel, SummaryNotices } from "./PreviewPanels";
import { usePreview } from "./usePreview";
import { WholeFileInputs, type WholeFileValues } from "./WholeFileInputs";

const NO_CHOICES: WholeFileValues = { client: "", jobType: "", dateOrder: "", skipBadRows: false };

const QUESTIONS: Record<ImportQuestion, string> = {
  address: "Under Columns, tap the one that holds the addresses.",
  client: "Give the client, or pick its column.",
  jobType: "Give the job type, or pick its column.",
  dateOrder: "Say which way round the dates are.",
};

interface ImportFormProps {
  file: PickedFile;
  onChooseAnother: () => unknown;
  onImported: (result: ImportResult) => void;
}

/** One file's preview, the owner's corrections, and the button that imports it. */
export function ImportForm({ file, onChooseAnother, onImported }: ImportFormProps): ReactElement {
  const online = useOnline();
  const attempt = useAttempt();
  const { control } = useForm({ defaultValues: NO_CHOICES });
  const { client, jobType, dateOrder, skipBadRows } = useWatch({ control });
  const [corrections, setCorrections] = useState<ImportChoices>({});
  const choices = {
    ...corrections,
    client: client?.trim(),
    jobType: jobType?.trim(),
    dateOrder: dateOrder || undefined,
  };
  const { data: preview, current, checking, error, retry } = usePreview(file, choices);

  const isSettled = preview?.questions.length === 0;
  const created = isSettled ? preview.created : 0;
  const badRows = isSettled ? preview.badRows : 0;
  const save = (): Promise<void> => {
    const request = { ...choices, skipBadRows };
    return attempt.run(async (key) => onImported(await importJobs(file, request, key)), { request });
  };
  const setSheetUsed = (name: string, used: boolean): void => {
    const before =
      corrections.sheets ?? preview?.sheets.filter((sheet) => sheet.used).map((sheet) => sheet.name) ?? [];
    // Other sheets have other columns, so those are guessed afresh.
    setCorrections({ sheets: used ? [...before, name] : before.filter((other) => other !== name) });
  };

  const footer = (
    <>
      <AttemptNotice attempt={attempt} title="Not imported" />
      {!online && <Notice tone="warning" icon="wifi-off" title="Importing needs a connection." />}
      {created > 0 && badRows > 0 && (
        <TickField
          control={control}
          name="skipBadRows"
          label={`Leave out ${showCount(badRows, "row")} with a problem`}
        />
      )}
      <ActionButton
        label={checking ? "Checking the file" : `Import ${created > 0 ? showCount(created, "job") : "jobs"}`}
        busy={checking || attempt.busy}
        disabled={!online || !current || created === 0 || (badRows > 0 && !skipBadRows)}
        onPress={save}
      />
    </>
  );

  return (
    <FormPage control={control} footer={footer} unsaved={false}>
      <Panel flush>
        <ListRow
          icon="file-text"
          title={file.name}
          trailing={
            <ActionButton
              variant="link"
              label="Change file"
              disabled={attempt.busy}
              onPress={onChooseAnother}
            />
          }
        />
      </Panel>
      {error !== undefined && (
        <Notice tone="error" title="Could not check the file" lines={[error]}>
          {retry && <ActionButton variant="outline" icon="refresh-cw" label="Retry" onPress={retry} />}
        </Notice>
      )}
      {preview && (
        <>
          <WholeFileInputs control={control} preview={preview} />
          {isSettled ? (
            <>
              <SummaryNotices preview={preview} />
              <ProblemsPanel preview={preview} />
            </>
          ) : (
            <Notice
              tone="warning"
              title={`${showCount(preview.created + preview.skipped, "row")} found`}
              lines={preview.questions.map((question) => QUESTIONS[question])}
            />
          )}
          {preview.sheets.length > 0 && (
            <Panel title="Sheets to import">
              {preview.sheets.map(({ name, used }) => (
                <TickRow
                  key={name}
                  label={name}
                  checked={corrections.sheets?.includes(name) ?? used}
                  onChange={(checked) => setSheetUsed(name, checked)}
                />
              ))}
            </Panel>
          )}
          <ColumnsPanel
            columns={preview.columns}
            choices={corrections}
            onChange={(changes) => setCorrections({ ...corrections, ...changes })}
          />
          <FirstJobsPanel preview={preview} />
          <IgnoredRowsPanel preview={preview} />
        </>
      )}
    </FormPage>
  );
}
