import { causeChain } from "@concrete/database";

/** An error's kind, code and call stack. Messages are left out, because they quote users' text. */
export function describeFault(error: unknown): string {
  const chain = causeChain(error);
  const kinds = chain.map(({ constructor, code }) =>
    code ? `${constructor.name} ${code}` : constructor.name,
  );
  const [top] = chain;
  const stack = top?.stack ?? "";
  const afterMessage = stack.slice(stack.indexOf(top?.message ?? "") + (top?.message.length ?? 0));
  const frames = afterMessage.split("\n").filter((line) => line.startsWith("    at "));
  return [kinds.join(", caused by ") || typeof error, ...frames].join("\n");
}
