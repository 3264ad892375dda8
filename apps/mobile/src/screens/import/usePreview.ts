import type { ImportChoices, ImportPreview } from "@concrete/domain";
import { useEffect, useState } from "react";

import { hasStatus } from "../../api/http";
import { type PickedFile, previewImport } from "../../api/imports";
import { errorText } from "../../components";
import { useOnline } from "../../hooks/useConnection";

/** Each preview sends the whole file, so it waits for a pause in typing. */
const PAUSE_MS = 500;

export interface Preview {
  /** The last one of this file. It stays while the next is fetched, so that the screen does not jump. */
  data: ImportPreview | undefined;
  /** `data` is of these very choices. */
  current: boolean;
  checking: boolean;
  error: string | undefined;
  /** Null when the server has refused, so that trying again would not help. */
  retry: (() => void) | null;
}

interface Outcome {
  file: PickedFile;
  asked: string | null;
  data?: ImportPreview;
  error?: unknown;
}

export function usePreview(file: PickedFile, choices: ImportChoices): Preview {
  const online = useOnline();
  const [last, setLast] = useState<Outcome>();
  const outcome = last?.file === file ? last : undefined;
  const asked = JSON.stringify(choices);
  const isChecked = outcome?.asked === asked;
  const checking = online && !isChecked;
  const data = outcome?.data;

  useEffect(() => {
    if (!checking) return undefined;
    const abort = new AbortController();
    const check = async (): Promise<void> => {
      const found = await previewImport(file, JSON.parse(asked) as ImportChoices, abort.signal).then(
        (fresh) => ({ data: fresh }),
        (error: unknown) => ({ data, error }),
      );
      if (!abort.signal.aborted) setLast({ file, asked, ...found });
    };
    const timer = setTimeout(() => void check(), data ? PAUSE_MS : 0);
    return () => {
      clearTimeout(timer);
      abort.abort();
    };
  }, [file, asked, checking, data]);

  const error = isChecked ? outcome.error : undefined;
  return {
    data,
    current: isChecked && !error,
    checking,
    error: error ? errorText(error) : undefined,
    retry: hasStatus(error, 400, 413) ? null : () => setLast({ file, asked: null, data }),
  };
}
