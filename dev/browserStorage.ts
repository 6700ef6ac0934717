import {DamagedError, type Storage} from '../services/storage';

/**
 * Plain JSON in localStorage, under `<prefix>:<key>`. One prefix must not
 * extend another with a colon, or deleting everything would take both.
 */
export function createBrowserStorage(prefix: string): Storage {
  /** The text of the values that did not parse, for a save to set aside. */
  const damaged = new Map<string, string>();

  const itemOf = (key: string) => `${prefix}:${key}`;
  const keyOf = (item: string) => item.slice(itemOf('').length).split('.')[0];
  const items = () =>
    Object.keys(localStorage).filter(item => item.startsWith(itemOf('')));
  const copiesOf = (key: string) =>
    items().filter(item => item.startsWith(`${itemOf(key)}.`));
  const removeCopies = (key: string) =>
    copiesOf(key).forEach(item => localStorage.removeItem(item));

  return {
    async load(key) {
      const text = localStorage.getItem(itemOf(key)) ?? 'null';
      try {
        return JSON.parse(text);
      } catch {
        damaged.set(key, text);
        throw new DamagedError(key);
      }
    },

    async save(key, value, forget) {
      const text = damaged.get(key);
      if (text !== undefined) {
        localStorage.setItem(
          `${itemOf(key)}.damaged-${copiesOf(key).length + 1}`,
          text,
        );
        damaged.delete(key);
      }
      localStorage.setItem(itemOf(key), JSON.stringify(value));
      if (forget === 'all') {
        removeCopies(key);
      }
    },

    async remove(key) {
      damaged.delete(key);
      removeCopies(key);
      localStorage.removeItem(itemOf(key));
    },

    keys: async () => [...new Set(items().map(keyOf))],
  };
}
