/** The storage interface in memory. Values pass through JSON, as on a phone. */
export function createMemoryStorage(initial = {}) {
  const texts = new Map(
    Object.entries(initial).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  let failing = false;

  async function write(change) {
    if (failing) {
      failing = false;
      throw new Error('The write was set to fail.');
    }
    change();
  }

  return {
    load: async key => JSON.parse(texts.get(key) ?? 'null'),
    save: (key, value) => write(() => texts.set(key, JSON.stringify(value))),
    remove: key => write(() => texts.delete(key)),
    keys: async () => [...texts.keys()],
    /** The next `save` or `remove` rejects and changes nothing. */
    failNextWrite() {
      failing = true;
    },
  };
}
