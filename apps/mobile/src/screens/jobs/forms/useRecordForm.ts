import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from "react-hook-form";

import { resolverOf, showFailure } from "../../../components";
import { errorFeedback } from "../../../platform/haptics";
import type { FormReading } from "./form-reader";

export interface RecordForm<Typed extends FieldValues, Fields> {
  form: UseFormReturn<Typed>;
  busy: boolean;
  /** Makes a button's handler. A failed save is shown in the form, which keeps what was typed. */
  saving: (save: (fields: Fields) => Promise<void> | void) => () => Promise<void>;
}

export function useRecordForm<Typed extends FieldValues, Fields>(
  initial: Typed,
  read: (typed: Typed) => FormReading<Fields>,
): RecordForm<Typed, Fields> {
  const form = useForm<Typed>({
    defaultValues: initial as DefaultValues<Typed>,
    resolver: resolverOf<Typed>((typed) => read(typed).problems),
  });
  return {
    form,
    busy: form.formState.isSubmitting,
    saving: (save) =>
      form.handleSubmit(async (typed) => {
        try {
          await save(read(typed).fields);
        } catch (failure) {
          errorFeedback();
          showFailure(form, failure);
        }
      }),
  };
}
