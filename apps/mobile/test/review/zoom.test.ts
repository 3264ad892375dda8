import { NO_ZOOM, type ZoomAction, zoomReducer } from "../../src/screens/photos/zoom";

/** A landscape photo on an upright phone: it is drawn 400 × 300. */
const FITTED = { ...NO_ZOOM, frame: { width: 400, height: 600 }, picture: { width: 1600, height: 1200 } };

const after = (...actions: ZoomAction[]): object => actions.reduce(zoomReducer, FITTED);

test("a double tap enlarges the spot that was tapped, and the next one shows the whole photo", () => {
  const tap = { type: "toggle", at: { x: 300, y: 330 } } as const;
  expect(after(tap)).toMatchObject({ scale: 3, offset: { x: -200, y: -60 } });
  expect(after(tap, tap)).toEqual(FITTED);
});

test("a pinch keeps the spot between the fingers, and stops at the whole photo and at six times", () => {
  const fingers = { type: "note", facts: { fingers: { x: 100, y: 300 } } } as const;
  expect(after(fingers, { type: "pinch", factor: 2 })).toMatchObject({ scale: 2, offset: { x: 100, y: 0 } });
  expect(after({ type: "pinch", factor: 50 })).toMatchObject({ scale: 6 });
  expect(after({ type: "pinch", factor: 0.2 })).toEqual(FITTED);
});

test("a drag stops at the photo's edges, also after the device is turned", () => {
  const dragged: ZoomAction[] = [
    { type: "toggle", at: null },
    { type: "drag", by: { x: 9000, y: -9000 } },
  ];
  expect(after(...dragged)).toMatchObject({ offset: { x: 400, y: -150 } });
  expect(after(...dragged, { type: "note", facts: { frame: { width: 800, height: 300 } } })).toMatchObject({
    offset: { x: 200, y: -150 },
  });
});
