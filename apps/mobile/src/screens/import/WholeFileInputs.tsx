import {
  DATE_ORDERS,
  type DateOrder,
  type ImportPreview,
  JOB_TYPES,
  readDate,
  showDay,
  type Suggestions,
} from "@concrete/domain";
import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";

import { SUGGESTIONS_PATH } from "../../api/jobs";
import { type Choice, ChoiceField } from "../../components";
import { useCached } from "../../hooks/useCached";
import { SuggestField } from "../jobs/forms/SuggestField";

export interface WholeFileValues {
  client: string;
  jobType: string;
  dateOrder: DateOrder | "";
  skipBadRows: boolean;
}

const ORDER_LABELS: Record<DateOrder, string> = { dmy: "Day first", mdy: "Month first" };

function dateChoices(text: string): Choice<DateOrder>[] {
  return DATE_ORDERS.flatMap((order) => {
    const day = readDate(text).value?.days[order];
    return day ? { value: order, label: `${ORDER_LABELS[order]}: ${showDay(day)}` } : [];
  });
}

interface WholeFileInputsProps {
  control: Control<WholeFileValues>;
  preview: ImportPreview;
}

/** Asks only for what this file leaves open. An input that has been filled in stays. */
export function WholeFileInputs({ control, preview }: WholeFileInputsProps): ReactElement {
  const clients = useCached<Suggestions>(SUGGESTIONS_PATH).data?.clients ?? [];
  const typed = useWatch({ control });
  const { columns, problems, ambiguousDate } = preview;
  const hasColumn = (name: string): boolean => columns.some(({ field }) => field === name);
  const inputs = [
    { name: "client", label: "Client", suggestions: clients },
    { name: "jobType", label: "Job type", suggestions: JOB_TYPES },
  ] as const;
  return (
    <>
      {inputs
        .filter(({ name }) => !hasColumn(name) || typed[name] || problems.some(({ field }) => field === name))
        .map(({ name, label, suggestions }) => (
          <SuggestField
            key={name}
            control={control}
            name={name}
            label={`${label} for ${hasColumn(name) ? "rows without one" : "every row"}`}
            suggestions={suggestions}
          />
        ))}
      {ambiguousDate !== null && (
        <ChoiceField
          control={control}
          name="dateOrder"
          label={`What day is ${ambiguousDate}?`}
          hint="The file's other dates are read the same way."
          choices={dateChoices(ambiguousDate)}
        />
      )}
    </>
  );
}
