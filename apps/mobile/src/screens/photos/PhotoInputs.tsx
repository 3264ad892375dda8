import { PHOTO_STAGES, type PhotoFields, photoProblems, type PhotoStage } from "@concrete/domain";
import type { ReactElement } from "react";
import type { Control } from "react-hook-form";

import { ChoiceField, TextField } from "../../components";
import { wordChoices } from "../jobs/forms/choices";
import type { FormReading } from "../jobs/forms/form-reader";

export interface TypedPhoto {
  stage: PhotoStage;
  caption: string;
}

export function readPhoto({
  stage,
  caption,
}: TypedPhoto): FormReading<Pick<PhotoFields, "stage" | "caption">> {
  return { fields: { stage, caption: caption.trim() || null }, problems: photoProblems({ caption }) };
}

export function PhotoInputs({ control }: { control: Control<TypedPhoto> }): ReactElement {
  return (
    <>
      <ChoiceField control={control} name="stage" label="Stage" choices={wordChoices(PHOTO_STAGES)} />
      <TextField control={control} name="caption" label="Caption (optional)" />
    </>
  );
}
