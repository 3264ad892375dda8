import { capitalise } from "@concrete/domain";

import type { Choice } from "../../../components";

export function wordChoices<Word extends string>(words: readonly Word[]): Choice<Word>[] {
  return words.map((value) => ({ value, label: capitalise(value) }));
}
