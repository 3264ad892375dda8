import { readFileSync } from "node:fs";
import { parseEnv } from "node:util";
import { describe, expect, it } from "vitest";
import { readSettings } from "../src/settings.js";

const S3 = {
  S3_ENDPOINT: "http://127.0.0.1:9000",
  S3_BUCKET: "photos",
  S3_ACCESS_KEY: "key",
  S3_SECRET_KEY: "hunter2",
};

describe("settings", () => {
  it("need nothing, and treat a blank as unset", () => {
    expect(readSettings({ PORT: "", DATABASE_URL: " ", S3_BUCKET: "" })).toMatchObject({
      port: 8000,
      host: "127.0.0.1",
      databaseUrl: null,
      s3: null,
      trustedProxies: [],
    });
  });

  it("read a list of proxies", () => {
    const { trustedProxies } = readSettings({ TRUST_PROXY: "loopback, 10.0.0.0/8,::1" });
    expect(trustedProxies).toEqual(["loopback", "10.0.0.0/8", "::1"]);
  });

  it.each([
    ["PORT", { PORT: "eighty" }],
    ["PORT", { PORT: "65536" }],
    ["HOST", { HOST: "http://localhost" }],
    ["DATABASE_URL", { DATABASE_URL: "mysql://root:hunter2@localhost/jobs" }],
    ["S3_SECRET_KEY", { ...S3, S3_SECRET_KEY: "" }],
    ["S3_ENDPOINT", { ...S3, S3_ENDPOINT: "localhost:9000" }],
    ["S3_ENDPOINT", { ...S3, S3_ENDPOINT: "https://key:hunter2@localhost" }],
    ["S3_BUCKET", { ...S3, S3_BUCKET: "My Photos" }],
    ["TRUST_PROXY", { TRUST_PROXY: "true" }],
    ["TRUST_PROXY", { TRUST_PROXY: "10.0.0.0/33" }],
  ])("name %s when it is wrong, and repeat no secret", (name, env) => {
    expect(() => readSettings(env)).toThrow(new RegExp(`^${name} (?!.*hunter2)`));
  });
});

it("takes the example file as it stands, and with every line turned on", () => {
  const example = readFileSync(new URL("../../../.env.example", import.meta.url), "utf8");
  expect(readSettings(parseEnv(example))).toEqual(readSettings({}));
  expect(readSettings(parseEnv(example.replace(/^#(?=\w+=)/gm, "")))).toMatchObject({
    dataDir: expect.stringContaining("concrete-jobs"),
    trustedProxies: ["loopback"],
    databaseUrl: "postgres://concrete:PASSWORD@127.0.0.1:5432/concrete",
    s3: { bucket: "site-photos", secretKey: "SECRET-KEY", region: "us-east-1" },
  });
});
