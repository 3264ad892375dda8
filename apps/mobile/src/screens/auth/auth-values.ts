import {
  accountProblems,
  companyProblems,
  type Problem,
  readInviteCode,
  readResetCode,
} from "@concrete/domain";

import { hasStatus } from "../../api/http";
import { readServerUrl } from "../../session/server-address";
import { joinCompany, registerCompany, resetPassword, setServerUrl, signIn } from "../../session/session";

export type AuthMode = "signIn" | "create" | "join" | "reset";

/** One set of values serves every mode, so that switching loses nothing typed. */
export interface AuthValues {
  mode: AuthMode;
  companyName: string;
  timeZone: string;
  code: string;
  name: string;
  email: string;
  password: string;
  serverUrl: string;
}

function problem(field: keyof AuthValues, message: string | undefined | false): Problem[] {
  return message ? [{ field, message }] : [];
}

function modeProblems({ mode, companyName, timeZone, code, name, email, password }: AuthValues): Problem[] {
  switch (mode) {
    case "signIn":
      return [
        ...accountProblems({ email }),
        ...problem("password", password === "" && "Enter your password."),
      ];
    case "create":
      return [...accountProblems({ companyName, name, email, password }), ...companyProblems({ timeZone })];
    case "join":
      return [...problem("code", readInviteCode(code).error), ...accountProblems({ name, email, password })];
    case "reset":
      return [...problem("code", readResetCode(code).error), ...accountProblems({ email, password })];
  }
}

export function authProblems(values: AuthValues): Problem[] {
  return [...modeProblems(values), ...problem("serverUrl", readServerUrl(values.serverUrl).error)];
}

function send({ mode, companyName, timeZone, code, name, email, password }: AuthValues): Promise<void> {
  switch (mode) {
    case "signIn":
      return signIn({ email, password });
    case "create":
      return registerCompany({ companyName, name, email, password, timeZone });
    case "join":
      return joinCompany({ code, name, email, password });
    case "reset":
      return resetPassword({ code, email, password });
  }
}

/**
 * A try whose reply was lost may have made the account or used the code, and then this one is refused for that.
 * Signing in finishes the job. If it cannot, the refusal stands.
 */
export async function submitAuth(values: AuthValues, followsLostReply: boolean): Promise<void> {
  await setServerUrl(values.serverUrl);
  try {
    await send(values);
  } catch (refusal) {
    if (!followsLostReply || !hasStatus(refusal, 403, 404, 409)) throw refusal;
    await send({ ...values, mode: "signIn" }).catch((error: unknown) => {
      throw hasStatus(error, 401) ? refusal : error;
    });
  }
}
