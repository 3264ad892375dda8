import { type Alert, type AlertKind, showDayAndTime } from "@concrete/domain";
import type { ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ALERTS_PATH } from "../../api/alerts";
import {
  ActionButton,
  AppText,
  EmptyState,
  Icon,
  type IconName,
  LoadState,
  pageStyles,
  Pill,
  PullToRefresh,
  RefreshButton,
  Tappable,
} from "../../components";
import { useAlerts } from "../../hooks/useAlerts";
import { useLayout } from "../../hooks/useLayout";
import { usePaged } from "../../hooks/usePaged";
import { useSession, useToday } from "../../hooks/useSession";
import { useAppNavigation } from "../../navigation/routes";
import { colors, radii, space } from "../../theme";
import { ConnectionStrip } from "../unsent/ConnectionStrip";

const KIND_ICONS: Record<AlertKind, IconName> = {
  material: "truck",
  task: "list-checks",
  assignment: "calendar-days",
};

export function AlertsScreen(): ReactElement {
  const { unreadCount, markRead, markAllRead } = useAlerts();
  const alerts = usePaged<Alert>(ALERTS_PATH);
  const navigation = useAppNavigation();
  const { gutter, gap } = useLayout();
  const { bottom } = useSafeAreaInsets();

  const open = ({ id, jobId, kind, read }: Alert): void => {
    if (!read) void markRead(id);
    if (jobId)
      navigation.navigate("JobSheet", { jobId, section: kind === "material" ? "materials" : undefined });
  };

  return (
    <>
      <ConnectionStrip />
      <FlatList
        data={alerts.items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <AlertCard alert={item} onPress={() => open(item)} />}
        onEndReached={alerts.loadMore}
        refreshControl={<PullToRefresh onRefresh={alerts.refresh} />}
        contentContainerStyle={[
          pageStyles.column,
          styles.list,
          { paddingHorizontal: gutter, paddingTop: gap, paddingBottom: gap + bottom },
        ]}
        ListHeaderComponent={
          unreadCount > 0 ? (
            <View style={styles.summary}>
              <AppText variant="section">{unreadCount} unread</AppText>
              <ActionButton variant="link" icon="check" label="Mark all read" onPress={markAllRead} />
            </View>
          ) : null
        }
        ListEmptyComponent={
          alerts.data ? (
            <EmptyState
              icon="bell"
              title="No alerts yet"
              message="You hear here when you are put on a job, given a task, or materials are on their way."
            />
          ) : (
            <LoadState what="your alerts" error={alerts.error} onRetry={alerts.refresh} />
          )
        }
        ListFooterComponent={alerts.data ? <RefreshButton onRefresh={alerts.refresh} /> : null}
      />
    </>
  );
}

function AlertCard({ alert, onPress }: { alert: Alert; onPress: () => void }): ReactElement {
  const zone = useSession().company.timeZone;
  const today = useToday();
  return (
    <Tappable onPress={onPress} style={styles.card}>
      <Icon name={KIND_ICONS[alert.kind]} size={20} color={alert.read ? colors.secondary : colors.navy} />
      <View style={styles.words}>
        <AppText variant={alert.read ? "body" : "row"}>{alert.text}</AppText>
        <View style={styles.summary}>
          <AppText variant="supporting">{showDayAndTime(alert.sentAt, zone, today)}</AppText>
          {!alert.read && <Pill label="New" tone="info" />}
        </View>
      </View>
      {alert.jobId !== null && <Icon name="chevron-right" color={colors.secondary} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: 8 },
  summary: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: space.card,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.card,
  },
  words: { flex: 1, gap: 4 },
});
