/**
 * Which earlier values a save leaves no copy of: the `previous` one, so that it
 * can never be restored, or `all`, damaged ones included.
 */
export type Forget = 'previous' | 'all';

/**
 * Keeps one JSON value under each key. Every call rejects when it fails. Calls
 * that change a key must not overlap with other calls for that key.
 */
export type Storage = {
  /**
   * Resolves with `null` when nothing was ever saved under the key. When the
   * newest value is damaged, it calls `onRestored` and gives the one before, or
   * rejects with a `DamagedError` if there is none.
   */
  load(key: string, onRestored?: () => void): Promise<unknown>;
  /** A damaged value is set aside first, never overwritten. */
  save(key: string, value: unknown, forget?: Forget): Promise<void>;
  /** Also removes the key's spare, temporary and damaged copies. */
  remove(key: string): Promise<void>;
  /** Every key that holds anything, even one that only a newer release knows. */
  keys(): Promise<string[]>;
};

/** Unlike other failures to load, this one does not pass with another try. */
export class DamagedError extends Error {
  constructor(key: string) {
    super(`The value stored as "${key}" is damaged.`);
  }
}
