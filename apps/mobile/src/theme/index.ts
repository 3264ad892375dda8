import type { JobStatus } from "@concrete/domain";
import type { TextStyle } from "react-native";

export const colors = {
  navy: "#1e3a8a",
  link: "#2563eb",
  page: "#f0f9ff",
  card: "#ffffff",
  selected: "#e0f2fe",
  tint: "#eff6ff",
  muted: "#f1f5f9",
  text: "#0f172a",
  secondary: "#475569",
  placeholder: "#64748b",
  cardBorder: "#bfdbfe",
  controlBorder: "#93c5fd",
  divider: "#e2e8f0",
  axis: "#94a3b8",
  lightBlue: "#60a5fa",
  badge: "#dc2626",
  onNavy: "#ffffff",
  onNavyMuted: "#cbd5f5",
  onNavySelected: "#40579c",
  /** Shows on white and on navy. */
  pressed: "rgba(96, 165, 250, 0.3)",
  photoBackdrop: "#020617",
  photoBar: "#1e293b",
  scrim: "rgba(15, 23, 42, 0.45)",
} as const;

export type Tone = "neutral" | "info" | "warning" | "good" | "error";

export interface ToneColors {
  fill: string;
  border: string;
  text: string;
  /** For bars and card edges; too light to carry text. */
  solid: string;
}

export const tones: Record<Tone, ToneColors> = {
  neutral: { fill: "#e5e7eb", border: "#d1d5db", text: "#374151", solid: "#64748b" },
  info: { fill: "#dbeafe", border: "#93c5fd", text: "#1e40af", solid: "#3b82f6" },
  warning: { fill: "#fef3c7", border: "#fcd34d", text: "#92400e", solid: "#d97706" },
  good: { fill: "#d1fae5", border: "#6ee7b7", text: "#065f46", solid: "#059669" },
  error: { fill: "#fee2e2", border: "#fca5a5", text: "#991b1b", solid: "#dc2626" },
};

export const statusTones: Record<JobStatus, Tone> = {
  draft: "neutral",
  scheduled: "info",
  in_progress: "warning",
  completed: "good",
  cancelled: "error",
};

export const textStyles = {
  title: { fontSize: 22, fontWeight: "700", color: colors.navy },
  sheetTitle: { fontSize: 18, fontWeight: "700", color: colors.navy },
  section: { fontSize: 15, fontWeight: "700", color: colors.navy },
  row: { fontSize: 15, fontWeight: "600", color: colors.navy },
  body: { fontSize: 15, fontWeight: "400", color: colors.text },
  supporting: { fontSize: 13, fontWeight: "400", color: colors.secondary },
  caption: { fontSize: 12, fontWeight: "400", color: colors.secondary },
  label: { fontSize: 12, fontWeight: "700", color: colors.secondary },
  figure: { fontSize: 22, fontWeight: "800", color: colors.navy },
} as const satisfies Record<string, TextStyle>;

export const radii = { control: 8, card: 10, sheet: 20, pill: 999 } as const;

export const space = {
  /** The least width and height of anything that can be tapped. */
  target: 44,
  /** The least height of a form's field. */
  field: 46,
  card: 12,
  phone: { gutter: 16, gap: 10 },
  tablet: { gutter: 24, gap: 16 },
  /** Forms and plain lists stop growing here. */
  column: 680,
  sidebar: 240,
  rail: 88,
} as const;
