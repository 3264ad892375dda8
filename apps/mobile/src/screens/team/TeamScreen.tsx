import { capitalise, type LiveInvite, type Member } from "@concrete/domain";
import { type ReactElement, useState } from "react";

import { INVITES_PATH } from "../../api/team";
import { ListRow, LoadState, Page, Panel } from "../../components";
import { useCached } from "../../hooks/useCached";
import { useSession } from "../../hooks/useSession";
import { useTeam } from "../../hooks/useTeam";
import { InvitePanel } from "./InvitePanel";
import { MemberSheet } from "./MemberSheet";
import { ConnectionStrip } from "../unsent/ConnectionStrip";

export function TeamScreen(): ReactElement {
  const team = useTeam();
  const invites = useCached<{ items: LiveInvite[] }>(INVITES_PATH);
  const { user } = useSession();
  const [chosen, setChosen] = useState<Member | null>(null);
  const groups = [
    { title: "Members", members: team.members.filter(({ active }) => active) },
    { title: "Deactivated", members: team.members.filter(({ active }) => !active) },
  ].filter(({ members }) => members.length > 0);
  const refresh = async (): Promise<void> => {
    await Promise.all([team.refresh(), invites.refresh()]);
  };

  return (
    <>
      <ConnectionStrip offlineNote="Changing the team needs a connection." />
      <Page narrow onRefresh={refresh}>
        <InvitePanel live={invites} />
        {!team.data && <LoadState what="the team" error={team.error} onRetry={team.refresh} />}
        {groups.map(({ title, members }) => (
          <Panel key={title} flush title={`${title} (${members.length})`}>
            {members.map((member) => (
              <ListRow
                key={member.id}
                icon={member.active ? "user" : "user-x"}
                title={member.id === user.id ? `${member.name} (you)` : member.name}
                detail={[capitalise(member.role), member.email].filter(Boolean).join(" · ")}
                onPress={() => setChosen(member)}
              />
            ))}
          </Panel>
        ))}
      </Page>
      {chosen && <MemberSheet member={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}
