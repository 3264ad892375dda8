/** Words for a record and its fields, for telling someone what an edit changed. */
import { centsToMoney } from "../measures/amounts.js";
import { showDayAndTime, showMoney } from "../text/format.js";
import type { When } from "../time/zone.js";

export interface FieldContext {
  zone: string;
  nameOf: (userId: string) => string;
}

type ShowValue = (value: never, context: FieldContext) => string;

const LONGEST_TEXT = 500;

const text = (value: string): string =>
  `“${value.length > LONGEST_TEXT ? `${value.slice(0, LONGEST_TEXT)}…` : value}”`;
const plain = (value: string | number): string => String(value);
const metres = (value: number): string => `${value} m`;
const yesOrNo = (value: boolean): string => (value ? "yes" : "no");
const time = (value: When, { zone }: FieldContext): string => showDayAndTime(value, zone);

const FIELDS: Record<string, [label: string, show: ShowValue]> = {
  jobType: ["job type", text],
  client: ["client", text],
  clientRef: ["client ref", text],
  address: ["address", text],
  suburb: ["suburb", text],
  lat: ["latitude", plain],
  lng: ["longitude", plain],
  startAt: ["start", time],
  endAt: ["end", time],
  quotedPrice: ["price", showMoney],
  priceCents: ["price", (cents: number) => showMoney(centsToMoney(cents))],
  notes: ["notes", text],
  assigneeIds: ["crew", (ids: string[], { nameOf }) => ids.map(nameOf).join(" and ") || "nobody"],
  title: ["title", text],
  assigneeId: ["assignee", (id: string, { nameOf }) => nameOf(id)],
  dueAt: ["due", time],
  done: ["done", yesOrNo],
  label: ["label", text],
  shape: ["shape", plain],
  lengthM: ["length", metres],
  widthM: ["width", metres],
  depthM: ["depth", metres],
  wastePct: ["waste", (value: number) => `${value}%`],
  bulking: ["bulking", plain],
  supplier: ["supplier", text],
  material: ["material", text],
  quantity: ["quantity", plain],
  unit: ["unit", plain],
  isConcrete: ["concrete", yesOrNo],
  deliveryAt: ["delivery", time],
  status: ["status", plain],
  stage: ["stage", plain],
  caption: ["caption", text],
};

/** False for a stamp or a derived figure. */
export function isTypedField(field: string): boolean {
  return field in FIELDS;
}

export function fieldLabel(field: string): string {
  return FIELDS[field]?.[0] ?? field;
}

export function showFieldValue(field: string, value: unknown, context: FieldContext): string {
  if (value === null || value === "") return "none";
  return (FIELDS[field]?.[1] ?? plain)(value as never, context);
}

type NamedItem = { title: string } | { label: string } | { material: string } | { stage: string };

/** "measurement “North bay”", "finish photo" */
export function showItemName(item: NamedItem): string {
  if ("title" in item) return `task ${text(item.title)}`;
  if ("label" in item) return `measurement ${text(item.label)}`;
  return "material" in item ? `order ${text(item.material)}` : `${item.stage} photo`;
}
