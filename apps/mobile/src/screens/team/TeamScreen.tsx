import { capitalise, type Member } from "@concrete/domain";
import { type ReactElement, useState } from "react";

import { ConnectionStrip, ListRow, LoadState, Page, Panel } from "../../components";
import { useSession } from "../../hooks/useSession";
import { useTeam } from "../../hooks/useTeam";
import { InvitePanel } from "./InvitePanel";
import { MemberSheet } from "./MemberSheet";

export function TeamScreen(): ReactElement {
  const team = useTeam();
  const { user } = useSession();
  const [chosen, setChosen] = useState<Member | null>(null);
  const groups = [
    { title: "Members", members: team.members.filter(({ active }) => active) },
    { title: "Deactivated", members: team.members.filter(({ active }) => !active) },
  ].filter(({ members }) => members.length > 0);

  return (
    <>
      <ConnectionStrip offlineNote="Changing the team needs a connection." />
      <Page narrow onRefresh={team.refresh}>
        <InvitePanel />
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
