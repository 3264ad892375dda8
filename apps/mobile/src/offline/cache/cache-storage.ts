import type { Instant } from "@concrete/domain";

export interface StoredResponse {
  path: string;
  json: string;
  fetchedAt: Instant;
}

/** What eviction needs to know of a stored response. */
export interface ResponseInfo extends Omit<StoredResponse, "json"> {
  /** The length of its JSON. */
  size: number;
}

/** One owner's responses on the disk. */
export interface CacheStorage {
  /** Those of the paths that are stored. */
  get(paths: readonly string[]): Promise<StoredResponse[]>;
  list(): Promise<ResponseInfo[]>;
  put(response: StoredResponse): Promise<void>;
  remove(path: string): Promise<void>;
  clear(): Promise<void>;
}
