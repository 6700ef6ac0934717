/** Keeps one JSON value under each key. Every call rejects when it fails. */
export type Storage = {
  /** Resolves with `null` when nothing was ever saved under the key. */
  load(key: string): Promise<unknown>;
  save(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
};
