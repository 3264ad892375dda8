import { defaultServerUrl } from "../../src/platform/default-server";

jest.mock("expo-constants", () => ({ expoConfig: { hostUri: "192.168.1.20:8081" } }));

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_PORT;
  delete process.env.EXPO_PUBLIC_API_URL;
});

test("under `npm run phone`, the server is at the address that the app came from, unless one is named", () => {
  expect(defaultServerUrl()).toBe("");
  process.env.EXPO_PUBLIC_API_PORT = "8000";
  expect(defaultServerUrl()).toBe("http://192.168.1.20:8000");
  process.env.EXPO_PUBLIC_API_URL = "https://jobs.example.com";
  expect(defaultServerUrl()).toBe("https://jobs.example.com");
});
