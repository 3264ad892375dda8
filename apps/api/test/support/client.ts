import type { ErrorBody } from "@concrete/domain";

export interface Answer<T> {
  status: number;
  headers: Headers;
  /** The parsed JSON; undefined when the answer is anything else. */
  body: T;
  bytes: Buffer;
}

export type RequestHeaders = Record<string, string>;

function encode(body: unknown): { body?: FormData | Buffer | string; type?: string } {
  if (body === undefined || body instanceof FormData) return { body };
  return { body: Buffer.isBuffer(body) ? body : JSON.stringify(body), type: "application/json" };
}

/** Calls the API as one person. `get`, `post`, `patch` and `delete` throw on a refusal; `send` never does. */
export class Client {
  constructor(
    private readonly server: { url: string },
    readonly token: string | null = null,
  ) {}

  /** A FormData body goes as a multipart form, a Buffer as it is, and anything else as JSON. */
  async send<T = ErrorBody>(
    method: string,
    path: string,
    body?: unknown,
    headers: RequestHeaders = {},
  ): Promise<Answer<T>> {
    const sent = encode(body);
    const response = await fetch(this.server.url + path, {
      method,
      body: sent.body,
      redirect: "manual",
      headers: {
        ...(sent.type && { "content-type": sent.type }),
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get("content-type")?.includes("json");
    const parsed: unknown = isJson ? JSON.parse(bytes.toString()) : undefined;
    return { status: response.status, headers: response.headers, body: parsed as T, bytes };
  }

  get<T>(path: string): Promise<T> {
    return this.succeed("GET", path);
  }

  post<T>(path: string, body?: unknown, headers?: RequestHeaders): Promise<T> {
    return this.succeed("POST", path, body, headers);
  }

  /** Wraps `changes` as a PATCH body. */
  patch<T>(path: string, changes: object, updatedAt?: string): Promise<T> {
    return this.succeed("PATCH", path, { changes, updatedAt });
  }

  async delete(path: string): Promise<void> {
    await this.succeed("DELETE", path);
  }

  private async succeed<T>(
    method: string,
    path: string,
    body?: unknown,
    headers?: RequestHeaders,
  ): Promise<T> {
    const answer = await this.send<T>(method, path, body, headers);
    if (answer.status >= 300)
      throw new Error(`${method} ${path} gave ${answer.status}: ${answer.bytes.toString()}`);
    return answer.body;
  }
}
