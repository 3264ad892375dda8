import { toast } from "../components/feedback/toast";

/** Desktop browsers have no share sheet, and a page on plain HTTP has no clipboard either. */
export async function shareText(message: string): Promise<void> {
  if (!window.isSecureContext)
    throw new Error("This browser cannot share from here. Select the text and copy it.");
  await navigator.clipboard.writeText(message);
  toast("Copied. Paste it into a message.");
}
