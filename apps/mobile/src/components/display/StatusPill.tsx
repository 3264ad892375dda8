import { type JobStatus, STATUS_LABELS } from "@concrete/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, statusTones, type Tone, tones } from "../../theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import type { IconName } from "./icon-set";
import { tints } from "./tints";

export const STATUS_ICONS: Record<JobStatus, IconName> = {
  draft: "pencil",
  scheduled: "clock",
  in_progress: "hammer",
  completed: "check",
  cancelled: "x",
};

export function Pill({ label, tone, icon }: { label: string; tone: Tone; icon?: IconName }): ReactElement {
  const { text } = tones[tone];
  return (
    <View style={[styles.pill, tints[tone]]}>
      {icon && <Icon name={icon} size={13} color={text} strokeWidth={2.4} />}
      <AppText variant="label" color={text}>
        {label}
      </AppText>
    </View>
  );
}

export function StatusPill({ status }: { status: JobStatus }): ReactElement {
  return <Pill label={STATUS_LABELS[status]} tone={statusTones[status]} icon={STATUS_ICONS[status]} />;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
