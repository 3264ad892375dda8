/** Desktop browsers have no share sheet, and a page on plain HTTP has no clipboard either. */
export async function shareText(message: string): Promise<"shared" | "copied"> {
  if (!window.isSecureContext)
    throw new Error("This browser cannot share from here. Select the text and copy it.");
  await navigator.clipboard.writeText(message);
  return "copied";
}
