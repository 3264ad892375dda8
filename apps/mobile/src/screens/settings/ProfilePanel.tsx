import { accountProblems, capitalise, LIMITS, readNumber, wasteProblems } from "@concrete/domain";
import { type ReactElement, useState } from "react";

import { ListRow, Panel } from "../../components";
import { useSession } from "../../hooks/useSession";
import { updateProfile } from "../../session/session";
import { PasswordSheet } from "./PasswordSheet";
import { RecoveryCodeRow } from "./RecoveryCodeRow";
import { TextSetting } from "./TextSetting";

const WASTE_DECIMALS = 1;

function checkWaste(text: string): { message: string }[] {
  const { value, error } = readNumber(text, WASTE_DECIMALS);
  return error === undefined ? wasteProblems(value) : [{ message: error }];
}

export function ProfilePanel(): ReactElement {
  const { user } = useSession();
  const [changingPassword, setChangingPassword] = useState(false);
  return (
    <Panel flush title="Profile">
      <TextSetting
        icon="user"
        title="Your name"
        value={user.name}
        check={(name) => accountProblems({ name })}
        onSave={(name) => updateProfile({ name })}
      />
      <ListRow icon="info" title="Account" detail={`${user.email} · ${capitalise(user.role)}`} />
      <ListRow icon="lock" title="Change password" onPress={() => setChangingPassword(true)} />
      {user.role === "manager" && <RecoveryCodeRow />}
      <TextSetting
        icon="ruler"
        title="Default waste"
        value={String(user.defaultWastePct)}
        suffix="%"
        hint={`From 0 to ${LIMITS.wastePct}. Your new measurements start with it.`}
        keyboardType="decimal-pad"
        check={checkWaste}
        onSave={(text) => updateProfile({ defaultWastePct: readNumber(text, WASTE_DECIMALS).value })}
      />
      {changingPassword && <PasswordSheet onClose={() => setChangingPassword(false)} />}
    </Panel>
  );
}
