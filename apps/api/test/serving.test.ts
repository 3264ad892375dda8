import { LIMITS } from "@concrete/domain";
import { Logger } from "@nestjs/common";
import { sql } from "drizzle-orm";
import { once } from "node:events";
import { mkdirSync, mkdtempSync, rmSync, statSync, writeFileSync } from "node:fs";
import { request, type IncomingMessage } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, describe, expect, it, vi } from "vitest";
import { startServer } from "../src/server.js";
import { makeScratchStores } from "./support/scratch-stores.js";
import { useTestApi } from "./support/test-api.js";

const BUNDLE = `index-${"a1".repeat(16)}.js`;
const webDir = mkdtempSync(join(tmpdir(), "concrete-web-"));
writeFileSync(join(webDir, "index.html"), "<title>Jobs</title>");
writeFileSync(join(webDir, BUNDLE), "start();".repeat(1000));
afterAll(() => rmSync(webDir, { recursive: true }));

const api = useTestApi({ env: { WEB_DIR: webDir } });

describe("the web build", () => {
  it.each(["/", "/app"])("is where %s leads", async (path) => {
    expect((await api.nobody.send("GET", path)).headers.get("location")).toBe("/app/");
  });

  it.each(["/app/", "/app/jobs/42"])("opens at %s, checked afresh each time", async (path) => {
    const { bytes, headers } = await api.nobody.send("GET", path);
    expect(bytes.toString()).toBe("<title>Jobs</title>");
    expect(headers.get("cache-control")).toBe("no-cache");
    expect(headers.get("content-security-policy")).toContain("script-src 'self'");
  });

  it("has its bundle compressed, and cached for good", async () => {
    const { bytes, headers } = await api.nobody.send("GET", `/app/${BUNDLE}`);
    expect(bytes).toHaveLength(8000);
    expect(headers.get("content-encoding")).toBe("gzip");
    expect(headers.get("cache-control")).toContain("immutable");
  });

  it.each(["/app/gone.js", `/app/..%2f${BUNDLE}`, "/app/%00.js", "/app/%E0%A4%A", "/nowhere"])(
    "refuses %s in the error shape",
    async (path) => {
      const { status, body } = await api.nobody.send("GET", path);
      expect([400, 403, 404]).toContain(status);
      expect(body).toEqual({ statusCode: status, message: expect.any(String) as string });
    },
  );
});

describe("the API", () => {
  it("reports its health, and keeps answers out of caches", async () => {
    const { body, headers } = await api.nobody.send("GET", "/health/deps");
    expect(body).toEqual({ database: "ok", photos: "ok" });
    expect(headers.get("cache-control")).toBe("no-store");
    expect(headers.get("x-content-type-options")).toBe("nosniff");
  });

  it.each([
    ["cut-off JSON", 400, '{"email":', "application/json"],
    ["a list", 400, "[]", "application/json"],
    ["deep nesting", 400, `{"email":${"[".repeat(50_000)}${"]".repeat(50_000)}}`, "application/json"],
    ["a reserved name", 400, '{"email":"a@b.co","password":"x","__proto__":{}}', "application/json"],
    ["a NUL", 400, '{"email":"a\\u0000@b.co","password":"x"}', "application/json"],
    ["half an emoji", 400, '{"email":"a\\ud83d@b.co","password":"x"}', "application/json"],
    ["too much", 413, `{"email":"${"a".repeat(LIMITS.jsonBytes)}"}`, "application/json"],
    ["XML", 415, "<email/>", "text/xml"],
  ])("refuses %s with %i", async (_, statusCode, text, type) => {
    const { body } = await api.nobody.send("POST", "/auth/login", Buffer.from(text), {
      "content-type": type,
    });
    expect(body).toMatchObject({ statusCode, message: expect.any(String) as string });
  });

  it("logs its own faults without users' text", async () => {
    const owner = await api.newOwner();
    const log = vi.spyOn(Logger.prototype, "error").mockImplementation(() => undefined);
    await api.db.execute(sql`alter table users add constraint faulty check (name not like '%Private%')`);
    const { status, bytes } = await owner.send("PATCH", "/me?x=Private", {
      changes: { name: "A\n    at Private" },
    });
    const logged = log.mock.calls.join("\n");
    log.mockRestore();
    expect(status).toBe(500);
    expect(logged).toMatch(/^PATCH \/me: .*23514\n {4}at /);
    expect(logged + bytes.toString()).not.toContain("Private");
  });
});

describe("the server", () => {
  it("closes its data folder to others, and names the setting when it cannot use it", async () => {
    const folder = join(webDir, "data");
    mkdirSync(folder, { mode: 0o755 });
    writeFileSync(join(folder, "photos"), "a file where a folder belongs");
    await expect(startServer({ env: { PORT: "0", DATA_DIR: folder } })).rejects.toThrow(
      /^DATA_DIR cannot be used/,
    );
    expect(statSync(folder).mode & 0o777).toBe(0o700);
  });

  it("names the setting when its port is taken", async () => {
    const stores = await makeScratchStores();
    const takenPort = { ...stores.env, PORT: new URL(api.url).port };
    await expect(startServer({ env: takenPort })).rejects.toThrow(/^PORT \d+ is in use/);
    await stores.remove();
  });

  it("finishes a save that is under way when it is told to stop", async () => {
    const owner = await api.newOwner();
    const headers = { authorization: `Bearer ${owner.token}`, "content-type": "application/json" };
    const saving = request(`${api.url}/me`, { method: "PATCH", headers });
    saving.write('{"changes":');
    const http = api.app.getHttpServer();
    await once(http, "request");
    const restarted = api.restart();
    await expect.poll(() => http.listening, { timeout: 30_000 }).toBe(false);
    saving.end('{"name":"Saved"}}');
    const [response] = (await once(saving, "response")) as [IncomingMessage];
    expect(response.resume().statusCode).toBe(200);
    await restarted;
    expect(await owner.get("/me")).toMatchObject({ name: "Saved" });
  });
});
