import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    root: import.meta.dirname,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000, interval: 200 } },
    maxWorkers: 2,
    // The server is compiled output, which Node loads as it is.
    server: { deps: { external: [/\/(api|database|domain)\/dist\//] } },
  },
});
