import type { ReactElement } from "react";
import { FlatList } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { EmptyState, MOUNTED_SCREENS, pageStyles } from "../../components";
import { useUnsentItems } from "../../hooks/useConnection";
import { useLayout } from "../../hooks/useLayout";
import { useWorkspace } from "../../hooks/useSession";
import { useTeam } from "../../hooks/useTeam";
import { blockersOf } from "../../offline/outbox/outbox-item";
import { UnsentCard } from "./UnsentCard";
import { UnsentHeader } from "./UnsentHeader";

const SHORTEST_CARD = 120;

export function UnsentScreen(): ReactElement {
  const items = useUnsentItems();
  const { height, gutter, gap } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const { nameOf } = useTeam();
  const blockers = blockersOf(items);
  const isShared = useWorkspace().keptForOthers.length > 0;
  return (
    <FlatList
      data={items}
      initialNumToRender={Math.ceil(height / SHORTEST_CARD)}
      windowSize={MOUNTED_SCREENS}
      keyExtractor={({ id }) => id}
      contentContainerStyle={[
        pageStyles.column,
        { flexGrow: 1, padding: gutter, paddingBottom: gutter + bottom, gap },
      ]}
      ListHeaderComponent={<UnsentHeader hasItems={items.length > 0} />}
      ListEmptyComponent={
        <EmptyState
          icon="circle-check"
          title={isShared ? "Your own work is sent" : "Everything is sent"}
          message="What you save without signal waits here."
        />
      }
      renderItem={({ item }) => <UnsentCard item={item} blocker={blockers.get(item)} nameOf={nameOf} />}
    />
  );
}
