import { forecastRange } from "@concrete/domain";
import { type ReactElement, useState } from "react";

import { forecastCsvPath, programmePath } from "../../../api/schedule";
import { ActionButton, type Choice, ChoiceSheet, toast } from "../../../components";
import { useOnline } from "../../../hooks/useConnection";
import type { FileShare } from "../../../hooks/useFileShare";
import { useToday } from "../../../hooks/useSession";
import { CSV } from "../../../platform/file-types";
import { ClientSheet } from "../../reports/controls/ClientSheet";
import { fileName } from "../../reports/controls/report-files";
import { ALL_CLIENTS } from "../../reports/wording";

const FILES: Choice<"forecast" | "programme">[] = [
  {
    value: "forecast",
    label: "Forecast CSV",
    detail: "Each week's value, concrete and free days",
    icon: "chart-column",
  },
  {
    value: "programme",
    label: "Client's programme CSV",
    detail: "Their jobs and dates, with no prices",
    icon: "calendar-days",
  },
];

export function ShareForecast({ share }: { share: FileShare }): ReactElement {
  const online = useOnline();
  const range = forecastRange(useToday());
  const [sheet, setSheet] = useState<"files" | "client" | null>(null);
  const close = (): void => setSheet(null);
  const shareForecast = (): void =>
    share.start({ path: forecastCsvPath(range.from), name: fileName("forecast.csv", range), type: CSV });
  const shareProgramme = (client: string): void =>
    share.start({
      path: programmePath(range.from, client),
      name: fileName("programme.csv", { ...range, client }),
      type: CSV,
    });

  return (
    <>
      <ActionButton
        variant="link"
        icon="share"
        label="Share"
        aria-label="Share the forecast or a programme"
        busy={share.busy}
        onPress={() => (online ? setSheet("files") : toast("Sharing needs a connection."))}
      />
      {sheet === "files" && (
        <ChoiceSheet
          title="Share"
          subtitle="This week and the next 4"
          choices={FILES}
          onChoose={(file) => (file === "forecast" ? shareForecast() : setSheet("client"))}
          onClose={close}
        />
      )}
      {sheet === "client" && (
        <ClientSheet
          title="Whose programme?"
          first={{ value: "", label: ALL_CLIENTS, detail: "Not for a client: it names the others" }}
          onChoose={shareProgramme}
          onClose={close}
        />
      )}
    </>
  );
}
