import { toast } from "../../components";
import { shareText } from "../../platform/share-text";

export async function shareCode(message: string): Promise<void> {
  if ((await shareText(message)) === "copied") toast("Copied. Paste it into a message.");
}
