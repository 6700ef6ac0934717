import {remembered} from './remembered';

/** Spreads a 32-bit value so that each bit of it moves about half of the result's. */
export function scramble(value: number): number {
  const once = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  const twice = Math.imul(once ^ (once >>> 13), 0xc2b2ae35);
  return (twice ^ (twice >>> 16)) >>> 0;
}

/** FNV-1a. The same few hundred ids are hashed for every ranking. */
export const hashId = remembered(id => {
  let hash = 0x811c9dc5;
  for (let at = 0; at < id.length; at++) {
    hash = Math.imul(hash ^ id.charCodeAt(at), 0x01000193);
  }
  return hash;
});

/** A number from 0 up to 1 that depends on nothing but the two ids. */
export const fractionFor = (one: string, other: string) =>
  scramble(hashId(one) ^ hashId(other)) / 2 ** 32;
