import type {Activity} from './activity';

/** A uniform draw that avoids the previous roll, unless nothing else is left. */
export function roll(
  eligible: readonly Activity[],
  previous: Activity | null,
  random: () => number,
): Activity | null {
  const pool =
    eligible.length > 1
      ? eligible.filter(activity => activity !== previous)
      : eligible;
  return pool[Math.floor(random() * pool.length)] ?? null;
}
