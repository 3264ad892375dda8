import { INVITE_SYMBOLS } from "@concrete/domain";
import { randomInt } from "node:crypto";
import { refuse } from "../../common/errors.js";

export function newCode(length: number): string {
  return Array.from({ length }, () => INVITE_SYMBOLS[randomInt(INVITE_SYMBOLS.length)]).join("");
}

export function refuseExpiredCode(): never {
  const message = "This code has expired. Ask your manager for a new one.";
  refuse(410, "code expired", [{ field: "code", message }]);
}
