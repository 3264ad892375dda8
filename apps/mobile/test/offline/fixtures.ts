import type { Alert, JobSheet, MaterialOrder, Role, SignedIn } from "@concrete/domain";

import type { Change, NewPhoto } from "../../src/api/changes";

export const SERVER = "http://127.0.0.1:8000";
export const AT = "2027-03-16T21:15:00.000Z";
const STAMPS = { createdBy: "owner", createdAt: AT, updatedAt: AT };

export function signedInAs(id: string, role: Role = "crew"): SignedIn {
  return {
    token: `token-${id}`,
    user: {
      id,
      name: id,
      role,
      active: true,
      companyId: "c",
      email: `${id}@example.com`,
      defaultWastePct: 10,
      pushToken: null,
    },
    company: {
      id: "c",
      name: "Kiln Concreting",
      timeZone: "Australia/Sydney",
      financialYearStartMonth: 7,
      qaStages: ["before", "finish"],
      workWeek: [1, 2, 3, 4, 5],
      closedDays: [],
      createdAt: AT,
    },
  };
}

export function sheet(overrides: Partial<JobSheet> = {}): JobSheet {
  return {
    ...STAMPS,
    ...{
      id: "job",
      ref: "J-0001",
      status: "in_progress",
      jobType: "Footpath",
      client: "Council",
      clientRef: "",
    },
    ...{ address: "4 Kiln Road", suburb: "Ōtaki", lat: null, lng: null, startAt: AT, endAt: AT, notes: "" },
    ...{ skippedDays: [], extraDays: [] },
    ...{ assigneeIds: [], openTaskAssigneeIds: [], tasks: [], measurements: [], photos: [], materials: [] },
    signOff: null,
    ...overrides,
  };
}

export function order(overrides: Partial<MaterialOrder>): MaterialOrder {
  const load = {
    supplier: "Quarry Mix",
    material: "25 MPa",
    quantity: 3.4,
    unit: "m3",
    isConcrete: true,
  } as const;
  return { ...STAMPS, ...load, id: "order", jobId: "job", deliveryAt: AT, status: "ordered", ...overrides };
}

export function alert(id: string, overrides: Partial<Alert> = {}): Alert {
  const unread = { read: false, reminderForOrderId: null };
  return {
    id,
    userId: "ana",
    jobId: "job",
    kind: "material",
    text: `Alert ${id}`,
    sentAt: AT,
    ...unread,
    ...overrides,
  };
}

export function newMeasurement(id: string, jobId = "job"): Change & { entity: "measurement" } {
  const fields = {
    label: id,
    shape: "slab",
    lengthM: 10,
    widthM: 3,
    depthM: 0.1,
    wastePct: 10,
    bulking: null,
  } as const;
  return { entity: "measurement", op: "create", jobId, id, fields };
}

export function editLength(id: string, lengthM: number): Change & { entity: "measurement" } {
  return { entity: "measurement", op: "update", jobId: "job", id, changes: { lengthM } };
}

export function newPhoto(id: string): NewPhoto {
  const fields = { stage: "before", caption: null, takenAt: AT, lat: -33.87, lng: 151.21 } as const;
  return { entity: "photo", op: "create", jobId: "job", id, fields };
}

export function newSignOff(): Change & { entity: "signOff" } {
  const fields = { checklist: {}, signedAt: AT, lat: null, lng: null };
  return { entity: "signOff", op: "create", jobId: "job", id: "sign-off", fields };
}

export function deferred<T>(): { promise: Promise<T>; resolve(value: T): void } {
  let resolve: (value: T) => void = () => undefined;
  const promise = new Promise<T>((settle) => (resolve = settle));
  return { promise, resolve };
}
