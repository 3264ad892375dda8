import type { Reading } from "@concrete/domain";

const ADDRESS = /^(?:(https?):\/\/)?([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?(\/[^\s?#]*)?$/i;
const NEARBY_HOST = /^(localhost|[\d.]+|\[.*\]|[^.]+|.*\.local)$/;

/** Takes "192.168.1.20:8000", "jobs.example.com" or the web build's own address. */
export function readServerUrl(text: string): Reading<string> {
  const [, scheme, typedHost, port = "", path = ""] = ADDRESS.exec(text.trim()) ?? [];
  if (!typedHost) return { error: "Enter the server's address, such as https://jobs.example.com." };
  const host = typedHost.toLowerCase();
  const protocol = scheme?.toLowerCase() ?? (NEARBY_HOST.test(host) ? "http" : "https");
  return { value: `${protocol}://${host}${port}${path.replace(/(\/app)?\/*$/, "")}` };
}
