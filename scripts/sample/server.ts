import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { startServer } from "../../apps/api/dist/server.js";

export interface ScratchServer {
  url: string;
  /** Stops the server and deletes its data. */
  close(): Promise<void>;
}

/** The built server on loopback and a throwaway folder, whatever stores the environment names. */
export async function startScratchServer(
  options: { now?: () => Date; port?: string } = {},
): Promise<ScratchServer> {
  const folder = await mkdtemp(join(tmpdir(), "concrete-"));
  const server = await startServer({
    env: { HOST: "127.0.0.1", PORT: options.port ?? "0", DATA_DIR: folder },
    now: options.now,
  });
  return {
    url: server.url,
    async close() {
      await server.close();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
