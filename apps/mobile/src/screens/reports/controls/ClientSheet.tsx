import { LIMITS, type Suggestions } from "@concrete/domain";
import type { ReactElement } from "react";

import { SUGGESTIONS_PATH } from "../../../api/jobs";
import { ActionButton, type Choice, ChoiceSheet } from "../../../components";
import { useCachedData } from "../../../hooks/useCached";

interface ClientSheetProps {
  title: string;
  /** Offered above the clients. */
  first?: Choice<string>;
  selected?: string;
  onChoose: (client: string) => void;
  onClose: () => void;
}

function earlierClient(name: string): Choice<string> {
  return { value: name, label: name, detail: "For an earlier client, type the whole name" };
}

export function ClientSheet({ first, ...sheet }: ClientSheetProps): ReactElement {
  const { data, error, refresh } = useCachedData<Suggestions>(SUGGESTIONS_PATH);
  const names = [...(data?.clients ?? [])].sort((a, b) => a.localeCompare(b));
  const failure = data ? null : error;
  return (
    <ChoiceSheet
      {...sheet}
      subtitle={data ? undefined : (failure ?? "Loading your clients…")}
      choices={[...(first ? [first] : []), ...names.map((name) => ({ value: name, label: name }))]}
      unlisted={names.length >= LIMITS.suggestions ? earlierClient : undefined}
      footer={failure && <ActionButton variant="outline" icon="refresh-cw" label="Retry" onPress={refresh} />}
    />
  );
}
