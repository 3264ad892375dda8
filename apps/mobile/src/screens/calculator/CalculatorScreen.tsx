import { capitalise, isClosed, type Job } from "@concrete/domain";
import { type ReactElement, useState } from "react";
import { KeyboardAvoidingView } from "react-native";

import { ActionButton, ButtonRow, ChoiceSheet, Notice, Page, TabHeader, TextField } from "../../components";
import { useUnclosedJobs } from "../../hooks/useJobs";
import { useSession } from "../../hooks/useSession";
import { submitChange } from "../../session/writes";
import { newId } from "../../platform/ids";
import { showSavedToast } from "../jobs/feedback";
import { DimensionInputs } from "../measurements/DimensionInputs";
import { LiveVolume } from "../measurements/LiveVolume";
import { readMeasurement, type TypedMeasurement, typedMeasurement } from "../measurements/measurement-values";
import { useRecordForm } from "../jobs/forms/useRecordForm";
import { layout } from "../jobs/layout";
import { jobLine } from "../jobs/wording";
import { ConnectionStrip } from "../unsent/ConnectionStrip";

function Calculator({ wastePct }: { wastePct: number }): ReactElement {
  const jobs = useUnclosedJobs();
  const [choosing, setChoosing] = useState(false);
  const { form, busy, saving } = useRecordForm(
    typedMeasurement(undefined, wastePct),
    (typed: TypedMeasurement) =>
      readMeasurement({ ...typed, label: typed.label.trim() || capitalise(typed.shape) }),
  );
  const saveTo = (job: Job): Promise<void> =>
    saving(async (fields) => {
      const outcome = await submitChange({
        entity: "measurement",
        op: "create",
        jobId: job.id,
        id: newId(),
        fields,
      });
      showSavedToast(`Saved to ${job.ref}`, outcome);
    })();
  const failure = form.formState.errors.root?.message;
  const choices = (jobs.data ?? [])
    .filter(({ status }) => !isClosed(status))
    .map((job) => ({ value: job, label: jobLine(job), detail: job.client }));
  return (
    <Page narrow>
      <LiveVolume control={form.control} />
      <DimensionInputs control={form.control} />
      <TextField
        control={form.control}
        name="label"
        label="Label (optional)"
        hint="Names the measurement when you save it to a job."
      />
      {failure ? <Notice tone="error" title={failure} /> : null}
      <ButtonRow>
        <ActionButton variant="outline" label="Clear" onPress={() => form.reset()} />
        <ActionButton label="Save to job" busy={busy} onPress={saving(() => setChoosing(true))} />
      </ButtonRow>
      {choosing && (
        <ChoiceSheet
          title="Save to which job?"
          subtitle={jobs.data ? undefined : (jobs.error ?? "Loading your jobs…")}
          choices={choices}
          onChoose={saveTo}
          onClose={() => setChoosing(false)}
        />
      )}
    </Page>
  );
}

export function CalculatorScreen(): ReactElement {
  const { defaultWastePct } = useSession().user;
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <TabHeader title="Calculator" />
      <ConnectionStrip />
      <Calculator key={defaultWastePct} wastePct={defaultWastePct} />
    </KeyboardAvoidingView>
  );
}
