import type { ReactElement } from "react";

import { ActionButton, EmptyState } from "../../../components";
import { useSession } from "../../../hooks/useSession";
import { useAppNavigation } from "../../../navigation/routes";

export function NoJobs({ searching, mine }: { searching: boolean; mine: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const { role } = useSession().user;
  if (mine)
    return (
      <EmptyState
        icon="list-checks"
        title="No open tasks of yours"
        message="Turn off Mine to see all your jobs."
      />
    );
  if (searching)
    return (
      <EmptyState
        icon="search"
        title="No jobs match"
        message="Every word must be in the ref, job type, client, client ref, address or suburb. Try fewer words."
      />
    );
  if (role === "crew") {
    return (
      <EmptyState
        icon="clipboard-list"
        title="Nothing assigned"
        message="Jobs show here once your manager puts you on them."
      />
    );
  }
  return (
    <EmptyState
      icon="clipboard-list"
      title="No jobs yet"
      message="Jobs that you enter fill the Schedule and Reports."
    >
      <ActionButton icon="plus" label="Create a job" onPress={() => navigation.navigate("JobEditor")} />
      <ActionButton
        variant="outline"
        icon="file-text"
        label="Import a spreadsheet"
        onPress={() => navigation.navigate("Import")}
      />
    </EmptyState>
  );
}
