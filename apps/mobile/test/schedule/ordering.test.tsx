/** Order is not offered again for concrete that the schedule's figures have yet to count. */
import { act, screen } from "@testing-library/react-native";

import { jobPath } from "../../src/api/jobs";
import { requireAccount } from "../../src/session/state";
import { submitChange } from "../../src/session/writes";
import { sheet } from "../offline/fixtures";
import { SLAB } from "../phone/site";
import { settle } from "../support/render";
import { at } from "./fixtures";
import { SHORT, show } from "./tab";

const PATH = jobPath(SHORT.id);
const FIELDS = {
  supplier: "Northside Mix",
  material: "Concrete",
  unit: "m3",
  isConcrete: true,
  status: "ordered",
  deliveryAt: at(18, 7),
} as const;
const { createdBy, createdAt, updatedAt } = SLAB;
const FIRST = { ...FIELDS, id: "first", jobId: SHORT.id, quantity: 2, createdBy, createdAt, updatedAt };
const REST = { ...FIRST, id: "rest", quantity: 1.4 };
const SHEET = sheet({ id: SHORT.id, measurements: [SLAB], materials: [FIRST] });

const offersOrder = () => screen.queryAllByRole("button", { name: "Order: J-0002" }).length > 0;

test("an order that is sent counts before the schedule has refreshed", async () => {
  const app = await show({ [`GET ${PATH}`]: SHEET, [`POST ${PATH}/materials`]: REST });
  await act(() => requireAccount().workspace.cache.refresh(PATH));
  expect(offersOrder()).toBe(true);

  for (const route of ["GET /attention", "GET /schedule", `GET ${PATH}`])
    app.responses[route] = () => Promise.reject(new Error("No signal"));
  const fields = { ...FIELDS, quantity: REST.quantity };
  await act(() => submitChange({ entity: "material", op: "create", jobId: SHORT.id, id: REST.id, fields }));
  await settle();
  expect(requireAccount().workspace.outbox.store.getState().items).toEqual([]);
  expect(offersOrder()).toBe(false);
  expect(screen.getAllByText("Its job sheet has 3.4 m³ booked")).not.toEqual([]);
});

test("an old copy of the job sheet does not hide Order once a colleague has deleted an order", async () => {
  await show({ [`GET ${PATH}`]: SHEET });
  await act(() =>
    requireAccount().workspace.cache.edit(PATH, () => ({ ...SHEET, materials: [FIRST, REST] })),
  );
  await settle();
  expect(offersOrder()).toBe(true);
});
