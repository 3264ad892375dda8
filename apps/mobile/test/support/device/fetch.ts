/** The native side of Expo's `fetch`, after NativeResponse.swift and NativeResponse.kt in the expo package. */
import { isAndroid, nativeModule, SharedObject } from "./native-module";

export interface SentRequest {
  method: string;
  headers: Record<string, string>;
  body?: string;
}

/** One that throws is a lost connection. */
type Server = (url: string, request: SentRequest) => Promise<Response>;
type State = "started" | "received" | "streaming" | "completed" | "failed";

let server: Server = () => Promise.reject(new Error("No network"));
const bodies = new WeakMap<Response, AsyncIterable<Uint8Array>>();

export function serveOnNetwork(next: Server): void {
  server = next;
}

/** A file, as our server sends it. */
export function fileResponse(content: string): Response {
  return new Response(content, { headers: { "X-File-Size": String(Buffer.byteLength(content)) } });
}

/** Makes a response's body arrive in these pieces. The connection drops where they throw. */
export function inPieces(response: Response, pieces: () => AsyncIterable<Uint8Array>): Response {
  bodies.set(response, pieces());
  return response;
}

/** The connection drops half-way through the body. */
export function cutShort(response: Response): Response {
  return inPieces(response, async function* () {
    const bytes = new Uint8Array(await response.arrayBuffer());
    yield bytes.slice(0, bytes.length / 2);
    throw new Error("The network connection was lost.");
  });
}

class NativeResponse extends SharedObject {
  head = { status: -1, headers: [] as [string, string][] };
  private state: State = "started";
  private sink: Uint8Array[] = [];
  private onCompleted?: () => void;

  get status(): number {
    return this.head.status;
  }

  get _rawHeaders(): [string, string][] {
    return this.head.headers;
  }

  /** Settles with the head, and goes on receiving the body. */
  async receive(reply: Promise<Response>): Promise<void> {
    const response = await reply;
    if (this.state !== "started") return;
    this.head = { status: response.status, headers: [...response.headers] };
    this.state = "received";
    void this.pump(response);
  }

  fail(message: string): void {
    if (this.state === "streaming") this.emit("didFailWithError", message);
    this.state = "failed";
  }

  private async pump(response: Response): Promise<void> {
    try {
      for await (const piece of bodies.get(response) ?? [new Uint8Array(await response.arrayBuffer())]) {
        if (this.state === "streaming") this.emit("didReceiveResponseData", piece);
        else this.sink.push(piece);
      }
    } catch (error) {
      this.fail(String(error));
    }
    // After a failure, iOS stays failed, so that a read never settles. Android goes on to "completed".
    if (this.state === "failed" && !isAndroid) return;
    if (this.state === "streaming") this.emit("didComplete");
    this.state = "completed";
    this.onCompleted?.();
  }

  private drain(): Uint8Array<ArrayBuffer> {
    return Uint8Array.from(Buffer.concat(this.sink.splice(0)));
  }

  private async whole(): Promise<Uint8Array<ArrayBuffer>> {
    if (this.state !== "completed") await new Promise<void>((resolve) => (this.onCompleted = resolve));
    return this.drain();
  }

  async startStreaming(): Promise<Uint8Array | null> {
    if (this.state === "completed") return this.drain();
    if (this.state !== "received") return null;
    this.state = "streaming";
    this.emit("didReceiveResponseData", this.drain());
    return null;
  }

  async cancelStreaming(): Promise<void> {
    this.state = "failed";
  }

  async arrayBuffer(): Promise<ArrayBuffer> {
    return (await this.whole()).buffer;
  }

  async text(): Promise<string> {
    return Buffer.from(await this.whole()).toString();
  }
}

class NativeRequest extends SharedObject {
  private onCancel?: (error: Error) => void;

  constructor(private readonly response: NativeResponse) {
    super();
  }

  start(
    url: string,
    init: { method: string; headers: [string, string][] },
    body: Uint8Array | null,
  ): Promise<void> {
    const headers = Object.fromEntries(init.headers);
    const reply = server(url, {
      method: init.method,
      headers,
      body: body ? Buffer.from(body).toString() : undefined,
    });
    return new Promise((resolve, reject) => {
      this.onCancel = reject;
      this.response.receive(reply).then(resolve, reject);
    });
  }

  async cancel(): Promise<void> {
    this.response.fail("The request was cancelled.");
    this.onCancel?.(new Error("The request was cancelled."));
  }
}

export const fetchModule = nativeModule({ NativeRequest, NativeResponse });
