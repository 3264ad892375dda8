import type { ReviewState } from "@concrete/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText, Icon } from "../../components";
import { tones } from "../../theme";
import { layout } from "../jobs/layout";
import { showConcerns } from "./review-state";

/** Goes wherever a completed job would otherwise look all good. */
export function ConcernLine({ state }: { state: ReviewState }): ReactElement | null {
  if (!state.hasConcern) return null;
  return (
    <View style={layout.line}>
      <Icon name="triangle-alert" size={15} color={tones.error.text} strokeWidth={2.4} />
      <AppText variant="supporting" tone="error" weight="600" style={layout.fill}>
        {showConcerns(state)}
      </AppText>
    </View>
  );
}
