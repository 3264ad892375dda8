/** Sends changes as one user. Only a response that names the record counts, as a Wi-Fi portal also says 200. */
import { type BatchedRequest, type BatchResult, type Instant, JOB_ITEM_KINDS } from "@concrete/domain";

import {
  type Change,
  isEvidence,
  isNewPhoto,
  type NewPhoto,
  photoFileOf,
  recordId,
  type SavedChange,
  type SavedRecord,
} from "./changes";
import {
  type Connection,
  headersFor,
  NetworkError,
  parseResponse,
  type RawResponse,
  request,
  withQuery,
} from "./http";
import { jobPath } from "./jobs";

export interface Upload {
  url: string;
  headers: Record<string, string>;
  fields: Record<string, string>;
  /** A path within the app's own storage. */
  file: string;
  onProgress(fraction: number): void;
}

export type Uploader = (upload: Upload) => Promise<RawResponse>;

/** Gives the record, or throws why there is none. */
export type Delivery = () => SavedRecord;

export interface Transport {
  send(item: SavedChange, onProgress: Upload["onProgress"]): Promise<SavedRecord>;
  /** For any but new photos. The server stops at the first that fails, so the result may be shorter. */
  sendBatch(items: readonly SavedChange[]): Promise<Delivery[]>;
}

function listPath(change: Change): string {
  if (change.entity === "job") return "/jobs";
  return `${jobPath(change.jobId)}/${change.entity === "signOff" ? "sign-off" : JOB_ITEM_KINDS[change.entity].list}`;
}

function callFor({ change, savedAt }: SavedChange): Omit<BatchedRequest, "idempotencyKey"> {
  const id = recordId(change);
  const path = `${listPath(change)}/${id}`;
  switch (change.op) {
    case "create":
      return {
        method: "POST",
        path: listPath(change),
        body: { ...change.fields, id, ...(isEvidence(change) && { savedAt }) },
      };
    case "update": {
      const { changes, updatedAt, leaveOrderIds } = change;
      return { method: "PATCH", path, body: { changes, updatedAt, leaveOrderIds } };
    }
    case "delete":
      return {
        method: "DELETE",
        path: withQuery(path, { updatedAt: change.updatedAt, itemsSeenTo: change.itemsSeenTo }),
      };
    case "command":
      return {
        method: "POST",
        path: `${path}/${change.command}`,
        body: change.command === "start" ? { startedAt: savedAt } : undefined,
      };
  }
}

function formFields({ id, fields }: NewPhoto, savedAt: Instant): Record<string, string> {
  const given = Object.entries({ ...fields, id, savedAt }).filter(([, value]) => value !== null);
  return Object.fromEntries(given.map(([name, value]) => [name, String(value)]));
}

function recordFor(change: Change, response: Record<string, unknown> | null): SavedRecord {
  const isOurs = change.op === "delete" ? response === null : response?.id === recordId(change);
  if (!isOurs) throw new NetworkError();
  return response as SavedRecord;
}

function requestFor(item: SavedChange): BatchedRequest {
  return { ...callFor(item), idempotencyKey: item.id };
}

export function createTransport(connection: Connection, upload: Uploader): Transport {
  return {
    async send(item, onProgress) {
      const { id: key, change } = item;
      if (!isNewPhoto(change)) return recordFor(change, await request(connection, requestFor(item)));
      const response = await upload({
        url: connection.serverUrl + listPath(change),
        headers: headersFor(connection, key),
        fields: formFields(change, item.savedAt),
        file: photoFileOf(change.id),
        onProgress,
      });
      return recordFor(change, parseResponse(response));
    },
    async sendBatch(items) {
      const body = { requests: items.map(requestFor) };
      const result = await request<Partial<BatchResult> | null>(connection, {
        method: "POST",
        path: "/batch",
        body,
      });
      const deliveries = items.flatMap(({ change }, index): Delivery[] => {
        const response = result?.responses?.[index];
        if (!response) return [];
        return [
          () =>
            recordFor(
              change,
              parseResponse({ status: response.status, text: JSON.stringify(response.body) }),
            ),
        ];
      });
      if (deliveries.length === 0) throw new NetworkError();
      return deliveries;
    },
  };
}
