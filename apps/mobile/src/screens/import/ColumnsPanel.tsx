import { IMPORT_FIELDS, type ImportChoices, type ImportColumn, type ImportField } from "@concrete/domain";
import { type ReactElement, useState } from "react";

import { AppText, type Choice, ChoiceSheet, ListRow, Panel } from "../../components";
import { columnUse, FIELD_LABELS } from "./wording";

type Use = ImportField | "inNotes" | "leftOut";

const USES: Choice<Use>[] = [
  ...IMPORT_FIELDS.map((field) => ({ value: field, label: FIELD_LABELS[field] })),
  { value: "inNotes", label: "Add to notes", detail: "Under its heading. Crew can read notes." },
  { value: "leftOut", label: "Leave out" },
];

interface ColumnsPanelProps {
  columns: readonly ImportColumn[];
  choices: ImportChoices;
  onChange: (changes: ImportChoices) => void;
}

/** The file's columns and what each becomes. A tap corrects the guess. */
export function ColumnsPanel({ columns, choices, onChange }: ColumnsPanelProps): ReactElement {
  const [open, setOpen] = useState(false);
  const [column, setColumn] = useState<ImportColumn>();

  const choose = (use: Use): void => {
    if (!column) return;
    const { heading } = column;
    const fields = IMPORT_FIELDS.map((field): [ImportField, string | null] => {
      const held = choices.columns
        ? choices.columns[field]
        : columns.find((each) => each.field === field)?.heading;
      if (field === use) return [field, heading];
      return [field, held === heading ? null : (held ?? null)];
    });
    const inNotes = use === "inNotes" || use === "leftOut" ? { [heading]: use === "inNotes" } : {};
    onChange({ columns: Object.fromEntries(fields), inNotes: { ...choices.inNotes, ...inNotes } });
  };

  return (
    <Panel title="Columns" flush aside={<AppText variant="supporting">Tap one to change it</AppText>}>
      {columns.map((each) => (
        <ListRow
          key={each.heading}
          title={`${each.heading} → ${columnUse(each)}`}
          detail={each.holdsMoney && !each.field ? `Holds money, such as ${each.example}` : each.example}
          onPress={() => {
            setColumn(each);
            setOpen(true);
          }}
        />
      ))}
      {open && (
        <ChoiceSheet
          title={`Use "${column?.heading ?? ""}" as`}
          choices={USES}
          selected={column?.field ?? (column?.inNotes ? "inNotes" : "leftOut")}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </Panel>
  );
}
