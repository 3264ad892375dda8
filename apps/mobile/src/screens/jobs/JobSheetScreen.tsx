import type { ReactElement } from "react";
import { View } from "react-native";

import type { ScreenProps } from "../../navigation/routes";
import { layout } from "./layout";
import { JobSheetBody } from "./sheet/JobSheetBody";
import { useLeave } from "./useLeave";
import { ConnectionStrip } from "../unsent/ConnectionStrip";

export function JobSheetScreen({ jobId, section }: ScreenProps<"JobSheet">): ReactElement {
  const leave = useLeave();
  return (
    <View style={layout.fill}>
      <ConnectionStrip />
      <JobSheetBody key={jobId} jobId={jobId} section={section} onDeleted={leave} />
    </View>
  );
}
