/** Replaces the native views. */
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual<{ default: object }>("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-localization", () => ({ getCalendars: () => [{ timeZone: "Australia/Sydney" }] }));
jest.unmock("react-native/Libraries/Modal/Modal");
jest.mock("react-native/Libraries/Modal/RCTModalHostViewNativeComponent", () =>
  jest.requireActual<object>("./device/modal"),
);
