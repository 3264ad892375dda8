import type { ReactElement } from "react";
import { View } from "react-native";

import { colors } from "../../theme";
import { Icon } from "./Icon";
import type { IconName } from "./icon-set";

interface PaperIconProps {
  name: IconName | "checkbox-marked" | "checkbox-blank-outline";
  size: number;
  color: string;
}

/** Metro and Jest put this in place of the icon font that Paper asks for. */
export default function PaperIcon({ name, size, color }: PaperIconProps): ReactElement {
  if (name !== "checkbox-marked" && name !== "checkbox-blank-outline")
    return <Icon name={name} size={size} color={color} />;
  // Lucide has no filled box, and an outlined tick is hard to see in the sun.
  const box = { width: size, height: size, borderWidth: 2, borderRadius: 6, borderColor: color };
  if (name === "checkbox-blank-outline") return <View style={box} />;
  return (
    <View style={[box, { backgroundColor: color }]}>
      <Icon name="check" size={size - 4} color={colors.onNavy} strokeWidth={2.5} />
    </View>
  );
}
