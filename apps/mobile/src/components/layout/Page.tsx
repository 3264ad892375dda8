import type { ReactElement, ReactNode, Ref } from "react";
import { ScrollView, type ScrollViewProps, StyleSheet } from "react-native";

import { useLayout } from "../../hooks/useLayout";
import { space } from "../../theme";
import { PullToRefresh, RefreshButton } from "./PullToRefresh";

interface PageProps extends ScrollViewProps {
  onRefresh?: () => unknown;
  /** Keeps the content to one readable column on a tablet. */
  narrow?: boolean;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** A scrolling screen body with the gutter, the gap between cards, and pull to refresh. */
export function Page({
  onRefresh,
  narrow,
  children,
  contentContainerStyle,
  ...rest
}: PageProps): ReactElement {
  const { gutter, gap } = useLayout();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      {...rest}
      contentContainerStyle={[
        styles.content,
        { paddingHorizontal: gutter, paddingVertical: gap, gap },
        narrow && pageStyles.column,
        contentContainerStyle,
      ]}
    >
      {children}
      {onRefresh && <RefreshButton onRefresh={onRefresh} />}
    </ScrollView>
  );
}

export const pageStyles = StyleSheet.create({
  column: { width: "100%", maxWidth: space.column, alignSelf: "center" },
});

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
