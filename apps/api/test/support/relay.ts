import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";

/** Stands between the API and one of the tests' own throwaway servers, so that the line can be cut. */
export class Relay {
  private readonly sockets = new Set<Socket>();
  private readonly listener = createServer((near) => {
    const far = connect(Number(this.target.port), this.target.hostname);
    this.pass(near, far);
    this.pass(far, near);
  });
  private port = 0;

  constructor(private readonly target: URL) {}

  /** The target's address, by way of the relay. */
  get url(): string {
    return Object.assign(new URL(this.target), { hostname: "127.0.0.1", port: this.port }).href;
  }

  async open(): Promise<this> {
    await once(this.listener.listen(0, "127.0.0.1"), "listening");
    this.port = (this.listener.address() as AddressInfo).port;
    return this;
  }

  /** Drops every connection, and each new one, until `work` ends. */
  async cutDuring(work: () => Promise<void>): Promise<void> {
    const drop = (socket: Socket): void => void socket.resetAndDestroy();
    this.sockets.forEach((socket) => socket.destroy());
    this.listener.on("connection", drop);
    await work().finally(() => this.listener.off("connection", drop));
  }

  /** Keeps every connection open, and each new one, but passes nothing on until `work` ends. */
  async silenceDuring(work: () => Promise<void>): Promise<void> {
    const silence = (): void => this.sockets.forEach((socket) => socket.cork());
    silence();
    this.listener.on("connection", silence);
    await work().finally(() => {
      this.listener.off("connection", silence);
      for (const socket of this.sockets) while (socket.writableCorked) socket.uncork();
    });
  }

  close(): void {
    this.listener.close();
    this.sockets.forEach((socket) => socket.destroy());
  }

  private pass(from: Socket, to: Socket): void {
    this.sockets.add(from);
    from.pipe(to);
    from.on("error", () => to.destroy());
    from.on("close", () => {
      this.sockets.delete(from);
      to.destroy();
    });
  }
}
