import type { Member } from "@concrete/domain";
import type { ReactElement } from "react";

import { updateMember } from "../../api/team";
import { confirm, ListRow, Notice, Panel, Sheet, toast } from "../../components";
import type { Question } from "../../components/confirm";
import { useAttempt } from "../../hooks/useAttempt";

export function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }): ReactElement {
  const { busy, failure, run } = useAttempt();
  const { id, name, role, active } = member;

  const apply = async (
    changes: Partial<Pick<Member, "role" | "active">>,
    outcome: string,
    question?: Question,
  ): Promise<void> => {
    if (question && !(await confirm(question))) return;
    await run(async () => {
      await updateMember(id, changes);
      toast(`${name} ${outcome}.`);
      onClose();
    });
  };
  const deactivate = (): Promise<void> =>
    apply({ active: false }, "is deactivated", {
      title: `Deactivate ${name}?`,
      message: "They are signed out at once. You can reactivate them later.",
      confirmLabel: "Deactivate",
      destructive: true,
    });

  return (
    <Sheet title={name} subtitle={member.email} icon="user" onClose={onClose}>
      {failure ? <Notice tone="error" title={failure} /> : null}
      <Panel flush>
        {role === "crew" ? (
          <ListRow
            icon="arrow-left-right"
            title="Make manager"
            detail="Sees every job and price, and runs the team."
            disabled={busy}
            onPress={() => void apply({ role: "manager" }, "is now a manager")}
          />
        ) : (
          <ListRow
            icon="arrow-left-right"
            title="Make crew"
            detail="Sees only their own jobs, without prices."
            disabled={busy}
            onPress={() => void apply({ role: "crew" }, "is now crew")}
          />
        )}
        {active ? (
          <ListRow
            icon="user-x"
            title="Deactivate"
            detail="Ends their access. Their work stays on the jobs."
            disabled={busy}
            onPress={() => void deactivate()}
          />
        ) : (
          <ListRow
            icon="user-plus"
            title="Reactivate"
            detail="Lets them sign in again."
            disabled={busy}
            onPress={() => void apply({ active: true }, "can sign in again")}
          />
        )}
      </Panel>
    </Sheet>
  );
}
