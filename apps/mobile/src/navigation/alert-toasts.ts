/** A phone shows its own banner for an alert, so the app adds nothing. */
export function watchAlertToasts(): (() => void) | undefined {
  return undefined;
}
