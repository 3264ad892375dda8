import {
  capitalise,
  type CompanyChanges,
  companyProblems,
  isOneOf,
  MONTH_NAMES,
  QA_STAGES,
  type QaStage,
  SIGN_OFF_STAGES,
} from "@concrete/domain";
import { type ReactElement, useMemo, useState } from "react";
import { View } from "react-native";

import { AppText, AttemptNotice, ChoiceSheet, ListRow, Panel, TickRow, toast } from "../../components";
import { showZone, zoneChoices } from "../../components/form/time-zones";
import { type Attempt, useAttempt } from "../../hooks/useAttempt";
import { useSession } from "../../hooks/useSession";
import { updateCompany } from "../../session/session";
import { TextSetting } from "./TextSetting";

const MONTHS = MONTH_NAMES.map((label, index) => ({ label, value: index + 1 }));

function useCompanyChange(): Attempt & { change: (changes: CompanyChanges) => Promise<void> } {
  const attempt = useAttempt();
  const change = (changes: CompanyChanges): Promise<void> =>
    attempt.run(
      async () => {
        await updateCompany(changes);
        toast("Saved. Schedule and Reports follow this now.");
      },
      { request: changes },
    );
  return { ...attempt, change };
}

export function CompanyPanel(): ReactElement {
  const { company } = useSession();
  const { change, ...attempt } = useCompanyChange();
  const [open, setOpen] = useState<"zone" | "year" | null>(null);
  const zones = useMemo(() => zoneChoices(company.timeZone), [company.timeZone]);
  const close = (): void => setOpen(null);
  return (
    <>
      <Panel flush title="Company">
        <TextSetting
          icon="building-2"
          title="Company name"
          value={company.name}
          check={(name) => companyProblems({ name })}
          onSave={(name) => updateCompany({ name })}
        />
        <ListRow
          icon="globe"
          title="Time zone"
          detail={showZone(company.timeZone)}
          onPress={() => setOpen("zone")}
        />
        <ListRow
          icon="calendar"
          title="Financial year"
          detail={`Starts on 1 ${MONTH_NAMES[company.financialYearStartMonth - 1]}`}
          onPress={() => setOpen("year")}
        />
      </Panel>
      <AttemptNotice attempt={attempt} />
      {open === "zone" && (
        <ChoiceSheet
          title="Time zone"
          subtitle="Every day and week is counted in this zone."
          choices={zones}
          selected={company.timeZone}
          onChoose={(timeZone) => change({ timeZone })}
          onClose={close}
        />
      )}
      {open === "year" && (
        <ChoiceSheet
          title="Financial year starts in"
          choices={MONTHS}
          selected={company.financialYearStartMonth}
          onChoose={(financialYearStartMonth) => change({ financialYearStartMonth })}
          onClose={close}
        />
      )}
    </>
  );
}

export function QaStagesPanel(): ReactElement {
  const { qaStages } = useSession().company;
  const { change, ...attempt } = useCompanyChange();
  const toggle = (stage: QaStage, required: boolean): Promise<void> =>
    change(required ? { addQaStages: [stage] } : { removeQaStages: [stage] });
  return (
    <Panel title="Required photo stages">
      <AppText variant="supporting">Reports counts a job as fully photographed when it has these.</AppText>
      <View>
        {QA_STAGES.map((stage) => {
          const isFixed = isOneOf(SIGN_OFF_STAGES, stage);
          return (
            <TickRow
              key={stage}
              label={capitalise(stage)}
              detail={isFixed ? "Always needed for sign-off" : undefined}
              checked={qaStages.includes(stage)}
              disabled={isFixed || attempt.busy}
              onChange={(required) => toggle(stage, required)}
            />
          );
        })}
      </View>
      <AttemptNotice attempt={attempt} />
    </Panel>
  );
}
