import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { PhotosSection } from "../../src/screens/photos/PhotosSection";
import { sheet } from "../offline/fixtures";
import { photo } from "../phone/site";
import { disk } from "../support/device/file-system";
import { presentations } from "../support/device/modal";
import { renderScreen, settle } from "../support/render";
import { type Responses, Refusal } from "../support/stand-in";

const FILE = "GET /jobs/job/photos/before/file";
const PHOTOS = [photo("before"), { ...photo("defect"), caption: "Crack in bay 2", late: true }];

async function press(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole("button", { name }));
  await settle();
}

async function openViewer(responses?: Responses) {
  const server = await renderScreen(<PhotosSection job={sheet({ photos: PHOTOS })} />, { responses });
  await press(/Before/);
  return server;
}

const gesture = (name: string, ...events: object[]): void =>
  act(() => fireGestureHandler(getByGestureTestId(name), events));

function expectScale(scale: number): void {
  expect(screen.getByTestId("zoomed-photo")).toHaveStyle({
    transform: [{ translateX: 0 }, { translateY: 0 }, { scale }],
  });
}

test("a pinch and a double tap zoom, and a swipe or a button leads to the next photo, whole", async () => {
  await openViewer();
  gesture("pinch", { scale: 1 }, { scale: 1 }, { scale: 1.5 }, { scale: 2 }, { scale: 2 });
  expectScale(2);
  gesture("double-tap", { x: 0, y: 0 });
  expectScale(1);
  await settle();

  gesture("swipe", { translationX: -100, translationY: 5 });
  expect(screen.getByText("2 of 2")).toBeOnTheScreen();
  expect(screen.getByText("Crack in bay 2")).toBeOnTheScreen();
  expect(screen.getByText(/Late: it reached the server/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Next photo" })).toBeDisabled();
  await press("Zoom in");
  expectScale(3);
  await press("Previous photo");
  expect(screen.getByText("1 of 2")).toBeOnTheScreen();
  expectScale(1);
});

test("Share says why it failed, and then hands over the whole photo", async () => {
  jest.mocked(shareAsync).mockClear();
  const server = await openViewer({ [FILE]: new Refusal(503, "The photo store is not answering.") });
  await press("Share photo");
  expect(await screen.findByText("The file was not shared")).toBeOnTheScreen();
  expect(shareAsync).not.toHaveBeenCalled();

  server.responses[FILE] = "the picture";
  await press("Share photo");
  const uri = "file:///cache/J-0001-before-before.jpg";
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(uri, expect.objectContaining({ UTI: "public.jpeg" })),
  );
  expect(Buffer.from(disk.get(uri)!).toString()).toBe("the picture");
});

test("Edit opens the photo's form once the viewer has gone", async () => {
  await openViewer();
  presentations.length = 0;
  await press("Edit photo");
  expect(screen.getByRole("button", { name: "Delete photo" })).toBeOnTheScreen();
  expect([presentations[0], presentations.at(-1)]).toEqual(["dismiss", "present"]);
});
