/** Replaces the native views. The date picker becomes a plain view, so a test can fire its `valueChange`. */
jest.mock("@react-native-community/datetimepicker", () => ({ __esModule: true, default: "DateTimePicker" }));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual<{ default: object }>("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-localization", () => ({ getCalendars: () => [{ timeZone: "Australia/Sydney" }] }));
jest.unmock("react-native/Libraries/Modal/Modal");
jest.mock("react-native/Libraries/Modal/RCTModalHostViewNativeComponent", () =>
  jest.requireActual<object>("./device/modal"),
);
