/** Where photo files live. Keys are made by the server, from letters, digits and `-_./`. */
export abstract class PhotoStore {
  /** Resolves once the whole file is safely stored. */
  abstract put(key: string, bytes: Buffer): Promise<void>;
  /** Null when there is no such file. */
  abstract get(key: string): Promise<Buffer | null>;
  /** Succeeds when there is no such file. */
  abstract remove(key: string): Promise<void>;
  /** Rejects when the store cannot be used. */
  abstract check(): Promise<void>;
}

/** The store failed, through no fault of the request. The API responds with 503. */
export class PhotoStoreDown extends Error {
  override readonly name = "PhotoStoreDown";

  constructor(cause: unknown) {
    super("The photo store cannot be reached.", { cause });
  }
}

export function orStoreDown<T>(work: () => Promise<T>): Promise<T> {
  return work().catch((cause: unknown) => {
    throw new PhotoStoreDown(cause);
  });
}
