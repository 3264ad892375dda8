import { type Member, type ResetCode, showCode } from "@concrete/domain";
import { type ReactElement, useState } from "react";

import { issueResetCode, updateMember } from "../../api/team";
import {
  ActionButton,
  AppText,
  AttemptNotice,
  confirm,
  ListRow,
  Panel,
  Sheet,
  toast,
} from "../../components";
import type { Question } from "../../components/dialogs/confirm";
import { shareCode } from "./share-code";
import { useAttempt } from "../../hooks/useAttempt";
import { useUnclosedJobs } from "../../hooks/useJobs";
import { useSession } from "../../hooks/useSession";
import { CodeCard } from "./CodeCard";
import {
  deactivateQuestion,
  demoteQuestion,
  promoteQuestion,
  reactivateQuestion,
  resetQuestion,
} from "./member-questions";
import { useExpiryText } from "./useExpiryText";

function IssuedCode({ member, issued }: { member: Member; issued: ResetCode }): ReactElement {
  const { serverUrl } = useSession();
  const sharing = useAttempt();
  const expiry = useExpiryText()(issued);
  const message = `Choose “Forgot password?” in the app at ${serverUrl}, then enter ${member.email} and the reset code ${showCode(issued.code)}. ${expiry}`;
  return (
    <>
      <CodeCard code={issued.code} note={expiry} />
      <AppText variant="supporting">
        They enter it with their email under “Forgot password?”. It works once, and is not shown again.
      </AppText>
      <AttemptNotice attempt={sharing} title="Not shared" />
      <ActionButton icon="share" label="Share code" onPress={() => sharing.run(() => shareCode(message))} />
    </>
  );
}

export function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }): ReactElement {
  const { user } = useSession();
  const unclosedJobs = useUnclosedJobs();
  const attempt = useAttempt();
  const [issued, setIssued] = useState<ResetCode | null>(null);
  const { busy, run } = attempt;
  const { id, name, role, active } = member;

  const apply = async (
    changes: Partial<Pick<Member, "role" | "active">>,
    outcome: string,
    question: Question,
  ): Promise<void> => {
    if (!(await confirm(question))) return;
    await run(
      async () => {
        await updateMember(id, changes);
        toast(`${name} ${outcome}.`);
        onClose();
      },
      { request: changes },
    );
  };
  const reset = async (): Promise<void> => {
    if (await confirm(resetQuestion(member))) await run(async () => setIssued(await issueResetCode(id)));
  };

  return (
    <Sheet title={name} subtitle={member.email} icon="user" onClose={onClose}>
      <AttemptNotice attempt={attempt} />
      {issued ? (
        <IssuedCode member={member} issued={issued} />
      ) : (
        <Panel flush>
          {active && id !== user.id && (
            <ListRow
              icon="lock"
              title="Issue reset code"
              detail="For a forgotten password or a lost phone."
              disabled={busy}
              onPress={() => void reset()}
            />
          )}
          {role === "crew" ? (
            <ListRow
              icon="arrow-left-right"
              title="Make manager"
              detail="Sees every job and price, and runs the team."
              disabled={busy}
              onPress={() => void apply({ role: "manager" }, "is now a manager", promoteQuestion(member))}
            />
          ) : (
            <ListRow
              icon="arrow-left-right"
              title="Make crew"
              detail="Sees only their own jobs, without prices."
              disabled={busy}
              onPress={() => void apply({ role: "crew" }, "is now crew", demoteQuestion(member))}
            />
          )}
          {active ? (
            <ListRow
              icon="user-x"
              title="Deactivate"
              detail="Ends their access. Their work stays on the jobs."
              disabled={busy || (unclosedJobs.loading && !unclosedJobs.data)}
              onPress={() =>
                void apply({ active: false }, "is deactivated", deactivateQuestion(member, unclosedJobs.data))
              }
            />
          ) : (
            <ListRow
              icon="user-plus"
              title="Reactivate"
              detail="Lets them sign in again."
              disabled={busy}
              onPress={() => void apply({ active: true }, "can sign in again", reactivateQuestion(member))}
            />
          )}
        </Panel>
      )}
    </Sheet>
  );
}
