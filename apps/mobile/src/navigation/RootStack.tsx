import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator, type NativeStackHeaderProps } from "@react-navigation/native-stack";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { TabHeader } from "../components";
import { guardRecentTap } from "../components/buttons/DoubleTapGuard";
import { useSession } from "../hooks/useSession";
import { AlertsScreen } from "../screens/alerts/AlertsScreen";
import { ImportScreen } from "../screens/import/ImportScreen";
import { JobEditorScreen } from "../screens/jobs/JobEditorScreen";
import { JobSheetScreen } from "../screens/jobs/JobSheetScreen";
import { MeasurementFormScreen } from "../screens/measurements/MeasurementFormScreen";
import { OrderFormScreen } from "../screens/materials/OrderFormScreen";
import { PhotoFormScreen } from "../screens/photos/PhotoFormScreen";
import { SignOffScreen } from "../screens/sign-off/SignOffScreen";
import { TaskFormScreen } from "../screens/tasks/TaskFormScreen";
import { UnsentScreen } from "../screens/unsent/UnsentScreen";
import { JobPhotosScreen } from "../screens/reports/JobPhotosScreen";
import { ReportJobsScreen } from "../screens/reports/ReportJobsScreen";
import { ReviewScreen } from "../screens/review/ReviewScreen";
import { SettingsScreen } from "../screens/settings/SettingsScreen";
import { TeamScreen } from "../screens/team/TeamScreen";
import { reportCrash } from "../platform/crash-reports";
import { recoverPhoto } from "../platform/interrupted-pick";
import { pushService } from "../platform/push";
import { navigationTheme } from "../theme/library-themes";
import { watchAlertToasts } from "./alert-toasts";
import type { RootRoutes } from "./routes";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator<RootRoutes>();

function header({ navigation, options, route }: NativeStackHeaderProps): ReactElement {
  return (
    <TabHeader title={options.title ?? route.name} onBack={() => navigation.goBack()}>
      {options.headerRight?.({ canGoBack: true })}
    </TabHeader>
  );
}

function formTitle(thing: string, id: string | undefined): { title: string } {
  return { title: `${id ? "Edit" : "New"} ${thing}` };
}

export function RootStack(): ReactElement {
  const { user } = useSession();
  const isManager = user.role === "manager";
  const container = useNavigationContainerRef<RootRoutes>();
  const [ready, setReady] = useState(false);

  useEffect(() => watchAlertToasts(), []);
  useEffect(() => {
    if (!ready) return undefined;
    return pushService.onOpen((jobId) =>
      jobId ? container.navigate("JobSheet", { jobId }) : container.navigate("Alerts"),
    );
  }, [container, ready]);
  useEffect(() => {
    if (!ready) return;
    recoverPhoto(user.id)
      .then((recovered) => {
        if (!recovered) return;
        container.navigate("JobSheet", { jobId: recovered.jobId });
        container.navigate("PhotoForm", { jobId: recovered.jobId, recovered });
      })
      .catch(reportCrash);
  }, [container, ready, user.id]);

  return (
    <SafeAreaView edges={["left", "right"]} style={styles.fill}>
      <NavigationContainer ref={container} theme={navigationTheme} onReady={() => setReady(true)}>
        <Stack.Navigator screenOptions={{ header }} screenListeners={{ focus: guardRecentTap }}>
          <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
          <Stack.Screen name="JobSheet" options={{ title: "Job sheet" }}>
            {({ route }) => <JobSheetScreen key={route.params.jobId} {...route.params} />}
          </Stack.Screen>
          <Stack.Screen
            name="MeasurementForm"
            options={({ route }) => formTitle("measurement", route.params.measurementId)}
          >
            {({ route }) => <MeasurementFormScreen {...route.params} />}
          </Stack.Screen>
          <Stack.Screen name="TaskForm" options={({ route }) => formTitle("task", route.params.taskId)}>
            {({ route }) => <TaskFormScreen {...route.params} />}
          </Stack.Screen>
          <Stack.Screen name="PhotoForm" options={{ title: "New photo" }}>
            {({ route }) => <PhotoFormScreen {...route.params} />}
          </Stack.Screen>
          <Stack.Screen name="SignOff" options={{ title: "Sign-off" }}>
            {({ route }) => <SignOffScreen {...route.params} />}
          </Stack.Screen>
          <Stack.Screen name="JobPhotos" options={{ title: "Photos" }}>
            {({ route }) => <JobPhotosScreen {...route.params} />}
          </Stack.Screen>
          <Stack.Screen name="Unsent" getComponent={() => UnsentScreen} options={{ title: "Unsent items" }} />
          <Stack.Screen name="Alerts" getComponent={() => AlertsScreen} />
          <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
          {isManager && (
            <>
              <Stack.Screen name="JobEditor" options={({ route }) => formTitle("job", route.params?.jobId)}>
                {({ route }) => <JobEditorScreen {...route.params} />}
              </Stack.Screen>
              <Stack.Screen
                name="OrderForm"
                options={({ route }) => formTitle("material order", route.params.orderId)}
              >
                {({ route }) => <OrderFormScreen {...route.params} />}
              </Stack.Screen>
              <Stack.Screen name="ReportJobs" options={({ route }) => ({ title: route.params.title })}>
                {({ route }) => <ReportJobsScreen {...route.params} />}
              </Stack.Screen>
              <Stack.Screen
                name="Import"
                getComponent={() => ImportScreen}
                options={{ title: "Import jobs" }}
              />
              <Stack.Screen name="Review" options={{ headerShown: false }}>
                {({ route }) => <ReviewScreen {...route.params} />}
              </Stack.Screen>
              <Stack.Screen name="Team" getComponent={() => TeamScreen} />
            </>
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
