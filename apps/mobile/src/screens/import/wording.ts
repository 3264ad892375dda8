import {
  type ImportColumn,
  type ImportField,
  type ImportResult,
  showCount,
  showMoney,
  type UndoneImport,
} from "@concrete/domain";

export const FIELD_LABELS: Record<ImportField, string> = {
  jobType: "Job type",
  client: "Client",
  clientRef: "Client ref",
  address: "Address",
  suburb: "Suburb",
  quotedPrice: "Price",
  startAt: "Start",
  endAt: "End",
  notes: "Notes",
};

export function columnUse({ field, inNotes }: ImportColumn): string {
  if (field) return FIELD_LABELS[field];
  return inNotes ? "Added to notes" : "Left out";
}

export function showsMoneyToCrew({ field, inNotes, holdsMoney }: ImportColumn): boolean {
  return holdsMoney && (inNotes || field === "notes");
}

export function draftsWorth({ created, totalValue }: ImportResult): string {
  return `${showCount(created, "draft")} worth ${showMoney(totalValue)}`;
}

export function alreadyThereText({ alreadyThere }: ImportResult): string | false {
  return (
    alreadyThere > 0 &&
    `Skipped: ${showCount(alreadyThere, "row that is", "rows that are")} already in your jobs.`
  );
}

export function undoneText({ removed, kept }: UndoneImport): string {
  const stayed = kept > 0 ? ` Kept ${showCount(kept, "job")} that someone has worked on.` : "";
  return `Removed ${showCount(removed, "draft")}.${stayed}`;
}
