import type { ReactElement, ReactNode } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";

import { ActionButton, Notice, Sheet, showFailure, toast } from "../../components";
import { confirmDiscard } from "../../components/form/useLeaveGuard";

interface FormSheetProps<Values extends FieldValues> {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Values>;
  onSave: (values: Values) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

/** A short form that stays open, with what was typed, until the server has it. */
export function FormSheet<Values extends FieldValues>({
  title,
  subtitle,
  form,
  onSave,
  onClose,
  children,
}: FormSheetProps<Values>): ReactElement {
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const save = form.handleSubmit(async (values) => {
    try {
      await onSave(values);
      toast(`${title} saved.`);
      onClose();
    } catch (error) {
      showFailure(form, error);
    }
  });
  const leave = async (): Promise<void> => {
    if (!isDirty || (await confirmDiscard())) onClose();
  };
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={() => void leave()}
      footer={<ActionButton label="Save" busy={isSubmitting} onPress={save} />}
    >
      {children}
      {errors.root?.message ? <Notice tone="error" title={errors.root.message} /> : null}
    </Sheet>
  );
}
