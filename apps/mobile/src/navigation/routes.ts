import type { ConcreteShape, Day, Instant, ReportJobsFilter } from "@concrete/domain";
import { type NavigatorScreenParams, useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";

import type { RecoveredPhoto } from "../platform/interrupted-pick";

export type JobSection = "tasks" | "measurements" | "photos" | "materials" | "signOff";

/** The figure that a list of report jobs adds up to. */
export type ReportFigure =
  | "count"
  | "value"
  | "quoted"
  | "poured"
  | "booked"
  | "spoil"
  | "unmeasured"
  | "overrun"
  | ConcreteShape
  | "underWay"
  | "qa";

export type TabRoutes = {
  Jobs: undefined;
  Schedule: undefined;
  Reports: undefined;
  Calculator: undefined;
  AlertsTab: undefined;
  TeamTab: undefined;
  SettingsTab: undefined;
  More: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  JobSheet: { jobId: string; section?: JobSection };
  JobEditor: { jobId?: string; day?: Day; assigneeId?: string } | undefined;
  MeasurementForm: { jobId: string; measurementId?: string };
  /** Given a quantity, the form fills in concrete, m³ and the last supplier. */
  OrderForm: { jobId: string; orderId?: string; quantity?: number; deliveryAt?: Instant };
  TaskForm: { jobId: string; taskId?: string };
  PhotoForm: { jobId: string; recovered?: RecoveredPhoto };
  SignOff: { jobId: string };
  JobPhotos: { jobId: string };
  ReportJobs: { title: string; filter: ReportJobsFilter; figure: ReportFigure };
  Import: undefined;
  /** Steps through the unreviewed jobs of this range and client. */
  Review: { scope: Pick<ReportJobsFilter, "from" | "to" | "client">; firstJobId?: string };
  Unsent: undefined;
  Team: undefined;
  Alerts: undefined;
  Settings: undefined;
};

/** A screen takes its route's params as plain props, so that it can also fill a tablet pane. */
export type ScreenProps<Name extends keyof RootRoutes> = NonNullable<RootRoutes[Name]>;

export type AppNavigation = NativeStackNavigationProp<RootRoutes>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
