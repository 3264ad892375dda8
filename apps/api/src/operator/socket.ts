/** The embedded database allows one process, so commands reach a running server through a socket in DATA_DIR. */
import { once } from "node:events";
import { chmod, rm } from "node:fs/promises";
import { connect, createServer, type Server, type Socket } from "node:net";
import { join } from "node:path";
import type { Command, Outcome } from "./commands.js";

/** macOS's limit, which is the lowest. A longer path would be cut short, and so land outside DATA_DIR. */
const LONGEST_PATH_BYTES = 103;

function socketPath(dataDir: string): string | null {
  const path = join(dataDir, "operator.sock");
  return process.platform !== "win32" && Buffer.byteLength(path) <= LONGEST_PATH_BYTES ? path : null;
}

/** One JSON value, up to the other side's end of writing. Ours stays open for the response. */
async function receive<T>(socket: Socket): Promise<T> {
  let text = "";
  socket.setEncoding("utf8").on("data", (chunk: string) => (text += chunk));
  await once(socket, "end");
  return JSON.parse(text) as T;
}

/** Call only while holding the database's lock, since it replaces a socket left by a killed server. */
export async function acceptCommands(
  dataDir: string,
  run: (command: Command) => Promise<Outcome>,
): Promise<Server | null> {
  const path = socketPath(dataDir);
  if (!path) return null;
  await rm(path, { force: true });
  const server = createServer({ allowHalfOpen: true }, (socket) => {
    socket.on("error", () => socket.destroy());
    receive<Command>(socket)
      .then(run)
      .then(
        (outcome) => socket.end(JSON.stringify(outcome)),
        () => socket.destroy(),
      );
  });
  await once(server.listen(path), "listening");
  await chmod(path, 0o600);
  return server;
}

/** Null when no server is listening. */
export async function sendCommand(dataDir: string, command: Command): Promise<Outcome | null> {
  const path = socketPath(dataDir);
  if (!path) return null;
  const socket = connect(path);
  const isConnected = await once(socket, "connect").then(
    () => true,
    () => false,
  );
  if (!isConnected) return null;
  socket.end(JSON.stringify(command));
  return receive<Outcome>(socket).catch(() => ({
    ok: false,
    message: "The server stopped before it finished.",
  }));
}
