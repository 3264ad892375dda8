import type { Measurement } from "@concrete/domain";
import type { ReactElement } from "react";

import { ActionButton, FormPage, TextField } from "../../components";
import { useSession } from "../../hooks/useSession";
import type { ScreenProps } from "../../navigation/routes";
import { DimensionInputs } from "./DimensionInputs";
import { LiveVolume } from "./LiveVolume";
import { readMeasurement, typedMeasurement } from "./measurement-values";
import { useItemSaver } from "../jobs/forms/useItemSaver";
import { useRecordForm } from "../jobs/forms/useRecordForm";
import { useScreenTitle } from "../jobs/useScreenTitle";
import { WithSheet } from "../jobs/WithSheet";

function MeasurementForm({ jobId, saved }: { jobId: string; saved: Measurement | undefined }): ReactElement {
  const { defaultWastePct } = useSession().user;
  const { form, busy, saving } = useRecordForm(typedMeasurement(saved, defaultWastePct), readMeasurement);
  const save = saving(useItemSaver("measurement", jobId, saved));
  const footer = (
    <>
      <LiveVolume control={form.control} />
      <ActionButton label="Save measurement" busy={busy} onPress={save} />
    </>
  );
  return (
    <FormPage control={form.control} footer={footer}>
      <TextField control={form.control} name="label" label="Label" placeholder="Such as north bay" />
      <DimensionInputs control={form.control} />
    </FormPage>
  );
}

export function MeasurementFormScreen({
  jobId,
  measurementId,
}: ScreenProps<"MeasurementForm">): ReactElement {
  useScreenTitle(measurementId ? "Edit measurement" : "New measurement");
  return (
    <WithSheet jobId={jobId}>
      {({ measurements }) => (
        <MeasurementForm jobId={jobId} saved={measurements.find(({ id }) => id === measurementId)} />
      )}
    </WithSheet>
  );
}
