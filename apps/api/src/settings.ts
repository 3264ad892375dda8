import { isIP } from "node:net";
import { resolve } from "node:path";
import { fileURLToPath } from "node:url";

export type Environment = Record<string, string | undefined>;

export interface BucketSettings {
  endpoint: URL;
  bucket: string;
  accessKey: string;
  secretKey: string;
  region: string | undefined;
}

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  webDir: string;
  databaseUrl: string | null;
  s3: BucketSettings | null;
  /** The proxies whose X-Forwarded-For is believed. */
  trustedProxies: string[];
  /** Anyone may create a company, even when the server has one. */
  openSignUp: boolean;
}

/** Stops the start. The message names the setting, and never repeats a secret. */
export class BadSetting extends Error {
  override readonly name = "BadSetting";
}

const BUILT_WEB_APP = fileURLToPath(new URL("../../mobile/dist", import.meta.url));
const S3_NAMES = ["S3_ENDPOINT", "S3_BUCKET", "S3_ACCESS_KEY", "S3_SECRET_KEY"] as const;

function readPort(text = "8000"): number {
  if (/^\d+$/.test(text) && Number(text) <= 65_535) return Number(text);
  throw new BadSetting(`PORT must be a whole number from 0 to 65535, not "${text}".`);
}

function readHost(text = "127.0.0.1"): string {
  if (isIP(text) || /^[a-z\d.-]+$/i.test(text)) return text;
  throw new BadSetting(`HOST must be an address such as 127.0.0.1 or 0.0.0.0, not "${text}".`);
}

function readDatabaseUrl(text: string | undefined): string | null {
  if (text === undefined) return null;
  if (/^postgres(ql)?:\/\//.test(text)) return text;
  throw new BadSetting("DATABASE_URL must look like postgres://user:password@host:5432/database.");
}

function readBucket(env: Environment): BucketSettings | null {
  const missing = S3_NAMES.filter((name) => env[name] === undefined);
  if (missing.length === S3_NAMES.length) return null;
  const [address, bucket, accessKey, secretKey] = S3_NAMES.map((name) => env[name]);
  if (!address || !bucket || !accessKey || !secretKey) {
    throw new BadSetting(`${missing.join(" and ")} must be set too, to keep photos in S3.`);
  }
  if (!/^https?:\/\/[^/@]+\/?$/.test(address) || !URL.canParse(address)) {
    throw new BadSetting("S3_ENDPOINT must look like https://host or http://host:9000, with no path.");
  }
  if (!/^[a-z\d][a-z\d.-]{1,61}[a-z\d]$/.test(bucket)) {
    throw new BadSetting("S3_BUCKET must be 3 to 63 lower-case letters, digits, dots or dashes.");
  }
  return { endpoint: new URL(address), bucket, accessKey, secretKey, region: env.S3_REGION };
}

function isAddressRange(text: string): boolean {
  const [, address = "", bits = "1"] = /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
  const family = isIP(address);
  return family !== 0 && Number(bits) >= 1 && Number(bits) <= (family === 4 ? 32 : 128);
}

function readProxies(text: string | undefined): string[] {
  const proxies = text?.split(",").map((proxy) => proxy.trim()) ?? [];
  if (proxies.every((proxy) => proxy === "loopback" || isAddressRange(proxy))) return proxies;
  throw new BadSetting(
    `TRUST_PROXY must list your proxies' addresses, such as "loopback" or "10.0.0.0/8,192.168.1.5", not "${text}".`,
  );
}

function readOpenSignUp(text = "false"): boolean {
  if (/^(true|false)$/i.test(text)) return text.toLowerCase() === "true";
  throw new BadSetting(`OPEN_SIGN_UP must be true or false, not "${text}".`);
}

/** A blank setting counts as unset. */
export function readSettings(given: Environment): Settings {
  const env: Environment = Object.fromEntries(
    Object.entries(given).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  return {
    port: readPort(env.PORT),
    host: readHost(env.HOST),
    dataDir: resolve(env.DATA_DIR ?? "data"),
    webDir: resolve(env.WEB_DIR ?? BUILT_WEB_APP),
    databaseUrl: readDatabaseUrl(env.DATABASE_URL),
    s3: readBucket(env),
    trustedProxies: readProxies(env.TRUST_PROXY),
    openSignUp: readOpenSignUp(env.OPEN_SIGN_UP),
  };
}
