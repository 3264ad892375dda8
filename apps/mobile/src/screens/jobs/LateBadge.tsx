import type { ReactElement } from "react";

import { Pill } from "../../components";

/** Marks a photo or measurement that arrived after its job was closed, or after its author left the crew. */
export function LateBadge({ uncounted }: { uncounted?: boolean }): ReactElement {
  return <Pill label={uncounted ? "Late · not counted" : "Late"} tone="warning" icon="clock" />;
}
