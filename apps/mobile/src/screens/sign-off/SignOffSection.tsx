import { isClosed, showPlace } from "@concrete/domain";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { AppText, Icon } from "../../components";
import type { ShownSheet } from "../../hooks/useJobs";
import { useTeam } from "../../hooks/useTeam";
import { tones } from "../../theme";
import { layout } from "../jobs/layout";
import { useShowWhen } from "../jobs/wording";
import { ItemRow, SheetSection } from "../jobs/sheet/SheetSection";

export const SignOffSection = memo(function SignOffSection({
  job: { signOff, status },
}: {
  job: ShownSheet;
}): ReactElement {
  const { nameOf } = useTeam();
  const showWhen = useShowWhen();
  return (
    <SheetSection
      title="Sign-off"
      empty={
        isClosed(status)
          ? "Not signed off."
          : "Signing off needs every task done, a before photo and a finish photo."
      }
    >
      {signOff && (
        <ItemRow name="sign-off" mark={signOff} actions={false}>
          <AppText variant="row">Signed off by {nameOf(signOff.signedBy)}</AppText>
          <AppText variant="supporting">
            {showWhen(signOff.signedAt)} · {showPlace(signOff)}
          </AppText>
          {Object.entries(signOff.checklist).map(([item, ticked]) => (
            <View key={item} style={layout.line}>
              <Icon
                name={ticked ? "check" : "triangle-alert"}
                color={ticked ? undefined : tones.error.text}
              />
              <AppText tone={ticked ? undefined : "error"} style={layout.fill}>
                {ticked ? item : `${item} (not ticked)`}
              </AppText>
            </View>
          ))}
        </ItemRow>
      )}
    </SheetSection>
  );
});
