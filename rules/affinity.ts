import {SKILLS} from '../config/categories';

/** What an unrated entry counts as, and what is assumed of untried skills. */
export const NEUTRAL_RATING = 3;

/** `sign` says whether inclusion and exclusion adds this total or takes it away. */
type Total = {plays: number; stars: number; sign: number};

/**
 * For each set of skills, written as bits, the entries whose activity
 * practiced all of them.
 */
export type SkillTotals = Map<number, Total>;

const BITS = new Map(SKILLS.map((skill, place) => [skill, 1 << place]));

function bitsOf(skills: readonly string[]): number {
  let bits = 0;
  for (const skill of skills) {
    bits |= BITS.get(skill) ?? 0;
  }
  return bits;
}

/** 1 for a set of odd size, and -1 for one of even size. */
const signOf = (set: number): number =>
  set === 0 ? -1 : -signOf(set & (set - 1));

export function addPlays(
  totals: SkillTotals,
  skills: readonly string[],
  plays: number,
  stars: number,
): void {
  const all = bitsOf(skills);
  for (let subset = all; subset > 0; subset = (subset - 1) & all) {
    const total = totals.get(subset);
    if (total) {
      total.plays += plays;
      total.stars += stars;
    } else {
      totals.set(subset, {plays, stars, sign: signOf(subset)});
    }
  }
}

export const timesPracticed = (totals: SkillTotals, skill: string) =>
  totals.get(bitsOf([skill]))?.plays ?? 0;

/**
 * The mean rating of the entries that share any of these skills. Inclusion and
 * exclusion counts each entry once, in seven lookups however long the history.
 */
export function affinityFor(
  totals: SkillTotals,
  skills: readonly string[],
): number {
  const all = bitsOf(skills);
  let plays = 0;
  let stars = 0;
  for (let subset = all; subset > 0; subset = (subset - 1) & all) {
    const total = totals.get(subset);
    if (total) {
      plays += total.sign * total.plays;
      stars += total.sign * total.stars;
    }
  }
  return plays > 0 ? stars / plays : NEUTRAL_RATING;
}
