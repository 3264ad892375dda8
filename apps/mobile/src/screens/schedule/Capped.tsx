import { type ReactElement, type ReactNode, useState } from "react";

import { ActionButton } from "../../components";

const STEP = 20;

interface CappedProps<Item> {
  items: readonly Item[];
  /** How many show at first. */
  first: number;
  /** Names the items on the button: "Show 20 more overdue". */
  what: string;
  children: (item: Item) => ReactNode;
}

/** A list inside a scrolling page. It starts short, so that a long one cannot bury what follows it. */
export function Capped<Item>({ items, first, what, children }: CappedProps<Item>): ReactElement {
  const [limit, setLimit] = useState(first);
  // The button takes as much room as a row, so it never stands in for just one.
  const shown = items.length > limit + 1 ? items.slice(0, limit) : items;
  const left = items.length - shown.length;
  const next = left > STEP + 1 ? `${STEP} of ${left}` : left;
  return (
    <>
      {shown.map((item) => children(item))}
      {left > 0 && (
        <ActionButton
          variant="link"
          trailingIcon="chevron-down"
          label={`Show ${next} more ${what}`}
          onPress={() => setLimit(limit + STEP)}
        />
      )}
    </>
  );
}
