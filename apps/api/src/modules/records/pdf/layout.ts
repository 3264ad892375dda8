/** The record's page, colours and type. Sizes are in points. */

export const PAGE = { left: 42, width: 511, top: 70, bottom: 786 } as const;

export const COLORS = {
  navy: "#1e3a8a",
  text: "#0f172a",
  secondary: "#475569",
  warning: "#92400e",
  tint: "#eff6ff",
  border: "#bfdbfe",
  divider: "#e2e8f0",
  white: "#ffffff",
} as const;

export const TEXT_STYLES = {
  title: { font: "bold", size: 18, color: COLORS.navy },
  subtitle: { font: "regular", size: 11, color: COLORS.secondary },
  section: { font: "bold", size: 11, color: COLORS.navy },
  columnHeading: { font: "bold", size: 8, color: COLORS.white },
  label: { font: "bold", size: 8.5, color: COLORS.navy },
  body: { font: "regular", size: 8.5, color: COLORS.text },
  note: { font: "regular", size: 8, color: COLORS.secondary },
  warning: { font: "bold", size: 8, color: COLORS.warning },
} as const;

export interface Paragraph {
  text: string;
  style: keyof typeof TEXT_STYLES;
}

/** Paragraphs under one another. Empty ones take no room. */
export type Block = readonly Paragraph[];

export function text(words: string | null | false, style: Paragraph["style"] = "body"): Paragraph {
  return { text: words || "", style };
}

export interface Box {
  x: number;
  y: number;
  width: number;
  align?: "left" | "center" | "right";
}
