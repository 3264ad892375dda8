import { accountProblems, companyProblems, type Problem, readInviteCode } from "@concrete/domain";

import { readServerUrl } from "../../offline/server-address";
import { joinCompany, registerCompany, setServerUrl, signIn } from "../../offline/session";

export type AuthMode = "signIn" | "create" | "join";

/** One set of values serves all three modes, so that switching loses nothing typed. */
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
  }
}

export function authProblems(values: AuthValues): Problem[] {
  return [...modeProblems(values), ...problem("serverUrl", readServerUrl(values.serverUrl).error)];
}

export async function submitAuth({
  mode,
  companyName,
  timeZone,
  code,
  name,
  email,
  password,
  serverUrl,
}: AuthValues): Promise<void> {
  await setServerUrl(serverUrl);
  switch (mode) {
    case "signIn":
      return signIn({ email, password });
    case "create":
      return registerCompany({ companyName, name, email, password, timeZone });
    case "join":
      return joinCompany({ code, name, email, password });
  }
}
