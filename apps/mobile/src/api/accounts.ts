import type { Company, CompanySettings, Profile, SignedIn } from "@concrete/domain";

import { ask, write } from "./client";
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

export type ProfileChanges = Partial<Pick<Profile, "name" | "defaultWastePct" | "pushToken">>;

export const ME_PATH = "/me";
export const COMPANY_PATH = "/company";

function enter(serverUrl: string, path: string, body: Credentials): Promise<SignedIn> {
  return request({ serverUrl, token: null }, { method: "POST", path, body });
}

export function postLogin(serverUrl: string, body: Credentials): Promise<SignedIn> {
  return enter(serverUrl, "/auth/login", body);
}

export function postRegistration(serverUrl: string, body: Registration): Promise<SignedIn> {
  return enter(serverUrl, "/auth/register", body);
}

export function postJoining(serverUrl: string, body: Joining): Promise<SignedIn> {
  return enter(serverUrl, "/invites/redeem", body);
}

export async function postLogout(connection: Connection): Promise<void> {
  await request(connection, { method: "POST", path: "/auth/logout" });
}

export function patchProfile(changes: ProfileChanges): Promise<Profile> {
  return write({ method: "PATCH", path: ME_PATH, body: { changes } });
}

export function patchCompany(changes: Partial<CompanySettings>): Promise<Company> {
  return write({ method: "PATCH", path: COMPANY_PATH, body: { changes } });
}

export async function changePassword(body: { current: string; next: string }): Promise<void> {
  await ask({ method: "POST", path: `${ME_PATH}/password`, body });
}
