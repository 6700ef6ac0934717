/** Spreads a 32-bit value so that each bit of it moves about half of the result's. */
export function scramble(value: number): number {
  const once = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  const twice = Math.imul(once ^ (once >>> 13), 0xc2b2ae35);
  return (twice ^ (twice >>> 16)) >>> 0;
}

const known = new Map<string, number>();

/** FNV-1a, remembered: the same few hundred ids are hashed for every ranking. */
export function hashId(id: string): number {
  let hash = known.get(id);
  if (hash === undefined) {
    hash = 0x811c9dc5;
    for (let at = 0; at < id.length; at++) {
      hash = Math.imul(hash ^ id.charCodeAt(at), 0x01000193);
    }
    known.set(id, hash);
  }
  return hash;
}
