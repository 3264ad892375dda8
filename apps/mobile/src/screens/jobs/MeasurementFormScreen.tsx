import type { Measurement } from "@concrete/domain";
import type { ReactElement } from "react";

import { ActionButton, FormPage, TextField } from "../../components";
import { useSession } from "../../hooks/useSession";
import type { ScreenProps } from "../../navigation/routes";
import { DimensionInputs } from "./forms/DimensionInputs";
import { LiveVolume } from "./forms/LiveVolume";
import { readMeasurement, typedMeasurement } from "./forms/measurement-values";
import { usePartSaver } from "./forms/usePartSaver";
import { useRecordForm } from "./forms/useRecordForm";
import { useScreenTitle } from "./useScreenTitle";
import { WithSheet } from "./WithSheet";

function MeasurementForm({ jobId, saved }: { jobId: string; saved: Measurement | undefined }): ReactElement {
  const { defaultWastePct } = useSession().user;
  const { form, busy, saving } = useRecordForm(typedMeasurement(saved, defaultWastePct), readMeasurement);
  const save = saving(usePartSaver("measurement", jobId, saved));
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
