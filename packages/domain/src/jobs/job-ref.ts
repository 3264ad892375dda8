export function jobRef(number: number): string {
  return `J-${String(number).padStart(4, "0")}`;
}

export function jobNumber(ref: string): number {
  return Number(ref.slice("J-".length));
}

/** The ref that "j4" or "J-04" is short for, or null if the text is no ref. */
export function readJobRef(typed: string): string | null {
  const digits = /^j-?(\d{1,9})$/i.exec(typed)?.[1];
  return digits ? jobRef(Number(digits)) : null;
}
