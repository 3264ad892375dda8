import type { Company, CompanyChanges, Profile, RecoveryCode, SignedIn } from "@concrete/domain";

import { write } from "./client";
import { type Connection, request } from "./http";

export interface Credentials {
  email: string;
  password: string;
}

export interface Registration extends Credentials {
  companyName: string;
  name: string;
  timeZone: string;
}

export interface Joining extends Credentials {
  code: string;
  name: string;
}

/** The password is the new one. */
export interface Reset extends Credentials {
  code: string;
}

export type ProfileChanges = Partial<Pick<Profile, "name" | "defaultWastePct" | "pushToken">>;

export const ME_PATH = "/me";
export const RECOVERY_CODE_PATH = "/me/recovery-code";
export const COMPANY_PATH = "/company";

function postAuth(serverUrl: string, path: string, body: Credentials): Promise<SignedIn> {
  return request({ serverUrl, token: null }, { method: "POST", path, body });
}

export function postLogin(serverUrl: string, body: Credentials): Promise<SignedIn> {
  return postAuth(serverUrl, "/auth/login", body);
}

export function postRegistration(serverUrl: string, body: Registration): Promise<SignedIn> {
  return postAuth(serverUrl, "/auth/register", body);
}

export function postJoining(serverUrl: string, body: Joining): Promise<SignedIn> {
  return postAuth(serverUrl, "/invites/redeem", body);
}

export function postReset(serverUrl: string, body: Reset): Promise<SignedIn> {
  return postAuth(serverUrl, "/auth/reset", body);
}

export async function postLogout(connection: Connection): Promise<void> {
  await request(connection, { method: "POST", path: "/auth/logout" });
}

export function patchProfile(changes: ProfileChanges): Promise<Profile> {
  return write({ method: "PATCH", path: ME_PATH, body: { changes } });
}

export function patchCompany(changes: CompanyChanges): Promise<Company> {
  return write({ method: "PATCH", path: COMPANY_PATH, body: { changes } });
}

export async function changePassword(body: { current: string; next: string }): Promise<void> {
  await write({ method: "POST", path: `${ME_PATH}/password`, body });
}

export function makeRecoveryCode(body: { password: string }): Promise<RecoveryCode> {
  return write({ method: "POST", path: RECOVERY_CODE_PATH, body });
}
