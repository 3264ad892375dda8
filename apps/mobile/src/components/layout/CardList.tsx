import { type ReactElement, useCallback, useState } from "react";
import { FlatList, type StyleProp, type ViewStyle, type ViewToken } from "react-native";

import { MOUNTED_SCREENS } from "./long-lists";
import { PullToRefresh, RefreshButton } from "./PullToRefresh";

interface CardListProps {
  /** Each needs a key. */
  cards: (ReactElement | false)[];
  /** How many reach into the first screen. */
  inView: number;
  onRefresh?: () => unknown;
  contentContainerStyle: StyleProp<ViewStyle>;
}

/** A scrolling column that mounts a card only as it nears the screen. One that has been seen keeps its state. */
export function CardList({ cards, inView, onRefresh, contentContainerStyle }: CardListProps): ReactElement {
  const [seenCount, setSeenCount] = useState(0);
  const noteSeen = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    const count = (viewableItems.at(-1)?.index ?? 0) + 1;
    setSeenCount((before) => Math.max(before, count));
  }, []);
  return (
    <FlatList
      data={cards.filter((card) => card !== false)}
      keyExtractor={({ key }) => String(key)}
      renderItem={({ item }) => item}
      // A list never unmounts these.
      initialNumToRender={Math.max(inView, seenCount)}
      onViewableItemsChanged={noteSeen}
      maxToRenderPerBatch={1}
      windowSize={MOUNTED_SCREENS}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      ListFooterComponent={onRefresh && <RefreshButton onRefresh={onRefresh} />}
      contentContainerStyle={contentContainerStyle}
    />
  );
}
