import type { ReactElement } from "react";
import { View } from "react-native";

import type { DrawingProps } from "./Icon";
import { ICONS } from "./icon-set";

export function IconDrawing({ name, ...look }: DrawingProps): ReactElement {
  const Drawing = ICONS[name].default;
  return (
    <View aria-hidden>
      <Drawing {...look} />
    </View>
  );
}
