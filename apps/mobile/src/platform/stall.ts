const STALL_MS = 60_000;

/** A slow upload may take as long as it needs, but one that stops moving is given up. */
export function watchForStall(onStall: () => void): { moved(): void; end(): void } {
  let timer = setTimeout(onStall, STALL_MS);
  return {
    moved() {
      clearTimeout(timer);
      timer = setTimeout(onStall, STALL_MS);
    },
    end: () => clearTimeout(timer),
  };
}
