import type { Role } from "@concrete/domain";
import NetInfo from "@react-native-community/netinfo";
import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, cleanupAsync, render } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { Alert, Dimensions } from "react-native";
import { PaperProvider } from "react-native-paper";

import { ToastHost } from "../../src/components/feedback/toast";
import type { RootRoutes } from "../../src/navigation/routes";
import { openSession, setServerUrl, signOut } from "../../src/session/session";
import { networkStore, signedInAccount } from "../../src/session/state";
import { paperTheme } from "../../src/theme/library-themes";
import { type Responses, SERVER_URL, serveStandIn, signedInAs, type StandIn } from "./stand-in";

const Stack = createNativeStackNavigator();
const ROUTES: (keyof RootRoutes)[] = [
  "Tabs",
  "JobSheet",
  "JobEditor",
  "MeasurementForm",
  "OrderForm",
  "TaskForm",
  "PhotoForm",
  "SignOff",
  "JobPhotos",
  "ReportJobs",
  "Review",
  "Unsent",
  "Team",
  "Alerts",
  "Settings",
];
const SIZES = {
  phone: { width: 390, height: 844 },
  /** Jest lays nothing out, so a list never gets past its first screen. On this one, that is the whole page. */
  tallPhone: { width: 390, height: 8000 },
  tablet: { width: 1180, height: 820 },
};

export interface Setting {
  role?: Role;
  responses?: Responses;
  size?: keyof typeof SIZES;
}

export interface Rendered extends StandIn {
  /** "Subject" while the screen under test shows, and "Tabs" once it has gone back. */
  currentRoute: () => { name: string; params?: object } | undefined;
  goBack: () => void;
}

afterEach(async () => {
  await cleanupAsync();
  if (signedInAccount()) await signOut();
});

/** Starts the stand-in and signs in to it, on a device of the given size. */
export async function signInToStandIn({
  role = "manager",
  responses,
  size = "phone",
}: Setting = {}): Promise<StandIn> {
  const window = { ...SIZES[size], scale: 2, fontScale: 1 };
  Dimensions.set({ window, screen: window });
  const standIn = serveStandIn(role, responses);
  // As the app does at its start. Otherwise a lost call starts the library's own probe, which never ends.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  networkStore.setState({ online: true });
  setServerUrl(SERVER_URL);
  await openSession(signedInAs(role));
  return standIn;
}

/** Waits for the loads in progress, and those that they start, until a turn of the event loop changes nothing. */
export async function settle(): Promise<void> {
  const cacheState = (): unknown => signedInAccount()?.workspace.cache.store.getState();
  let before;
  do {
    before = cacheState();
    await act(() => new Promise<void>((resolve) => setTimeout(resolve)));
  } while (cacheState() !== before);
}

function Blank(): null {
  return null;
}

/** Shows one screen, signed in, in a stack whose other routes are blank. */
export async function renderScreen(subject: ReactElement, setting?: Setting): Promise<Rendered> {
  const standIn = await signInToStandIn(setting);
  const container = createNavigationContainerRef<ParamListBase>();
  render(
    <PaperProvider theme={paperTheme}>
      <NavigationContainer ref={container} initialState={{ routes: [{ name: "Tabs" }, { name: "Subject" }] }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} component={Blank} />
          ))}
          <Stack.Screen name="Subject">{() => subject}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
      <ToastHost />
    </PaperProvider>,
  );
  await settle();
  return {
    ...standIn,
    currentRoute: () => container.getCurrentRoute(),
    goBack: () => act(() => container.goBack()),
  };
}

/** Makes the phone's dialogs answer with the button of this label. */
export function answerDialogsWith(label: string): jest.SpyInstance {
  return jest
    .spyOn(Alert, "alert")
    .mockClear()
    .mockImplementation((_title, _message, buttons) =>
      buttons?.find(({ text }) => text === label)?.onPress?.(),
    );
}
