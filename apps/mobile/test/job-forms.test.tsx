import type { JobSheet, MaterialOrder } from "@concrete/domain";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { MeasurementFormScreen } from "../src/screens/measurements/MeasurementFormScreen";
import { OrderFormScreen } from "../src/screens/materials/OrderFormScreen";
import { PhotoFormScreen } from "../src/screens/photos/PhotoFormScreen";
import { picker } from "./support/device/picker";
import { renderScreen } from "./support/render";
import { Refusal } from "./support/stand-in";

const PAST = "2020-03-16T20:00:00.000Z";
const STAMPS = { createdBy: "manager", createdAt: PAST, updatedAt: PAST };
const ORDER: MaterialOrder = {
  ...STAMPS,
  id: "order",
  jobId: "job",
  supplier: "Hills Readymix",
  material: "N25",
  quantity: 2,
  unit: "m3",
  deliveryAt: PAST,
  status: "ordered",
  isConcrete: true,
};
const JOB: JobSheet = {
  ...STAMPS,
  id: "job",
  ref: "J-0001",
  status: "in_progress",
  jobType: "Footpath",
  client: "Northside Council",
  clientRef: "",
  skippedDays: [],
  extraDays: [],
  address: "4 Ray Road",
  suburb: "",
  lat: null,
  lng: null,
  startAt: PAST,
  endAt: PAST,
  notes: "",
  assigneeIds: ["crew"],
  openTaskAssigneeIds: [],
  tasks: [],
  measurements: [],
  photos: [],
  materials: [ORDER],
  signOff: null,
};
const SHEET = { "GET /jobs/job": JOB };

async function press(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}

test("a refused camera leads to the gallery", async () => {
  picker.cameraAllowed = false;
  await renderScreen(<PhotoFormScreen jobId="job" />, { role: "crew", responses: SHEET });
  await press("Take photo");
  await screen.findByText("The camera is not allowed");
  await press("From gallery");
  expect(await screen.findByLabelText("The photo to save")).toBeTruthy();
});

test("a new order cannot be for a time that has passed", async () => {
  const { callsTo } = await renderScreen(<OrderFormScreen jobId="job" quantity={1.4} deliveryAt={PAST} />, {
    responses: { ...SHEET, "GET /suggestions": { clients: [], suppliers: ["Hills Readymix"] } },
  });
  await press("Save order");
  await screen.findByText("That delivery time is already in the past.");
  expect(callsTo("POST /jobs/job/materials")).toEqual([]);
});

test("a past order can be marked delivered, and only its status is sent", async () => {
  const route = "PATCH /jobs/job/materials/order";
  const { callsTo, currentRoute } = await renderScreen(<OrderFormScreen jobId="job" orderId="order" />, {
    responses: { ...SHEET, [route]: { ...ORDER, status: "delivered", editedBy: null } },
  });
  await press("Status: Ordered");
  await press("Delivered");
  await press("Save order");
  await waitFor(() => expect(currentRoute()?.name).toBe("Tabs"));
  expect(callsTo(route).map(({ body }) => body)).toEqual([
    { changes: { status: "delivered" }, updatedAt: PAST },
  ]);
});

test("a refused save gives the server's reason and keeps what was typed", async () => {
  const { currentRoute } = await renderScreen(<MeasurementFormScreen jobId="job" />, {
    role: "crew",
    responses: { ...SHEET, "POST /jobs/job/measurements": new Refusal(409, "This job is completed.") },
  });
  for (const [label, text] of Object.entries({
    Label: "North bay",
    Length: "10",
    Width: "3",
    Depth: "0,1",
  })) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  }
  await press("Save measurement");
  await screen.findByText("This job is completed.");
  expect(screen.getByLabelText("Depth")).toHaveDisplayValue("0,1");
  expect(currentRoute()?.name).toBe("Subject");
});
