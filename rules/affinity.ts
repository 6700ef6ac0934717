import {SKILLS} from '../config/categories';

/** What an unrated entry counts as, and what is assumed of untried skills. */
export const NEUTRAL_RATING = 3;

type Total = {plays: number; stars: number};

/**
 * For each set of skills, written as bits, the entries whose activity
 * practiced all of them.
 */
export type SkillTotals = Map<number, Total>;

const BITS = new Map(SKILLS.map((skill, place) => [skill, 1 << place]));

const bitsOf = (skills: readonly string[]) =>
  skills.reduce((bits, skill) => bits | (BITS.get(skill) ?? 0), 0);

const isOddSized = (set: number): boolean =>
  set !== 0 && !isOddSized(set & (set - 1));

export function addPlays(
  totals: SkillTotals,
  skills: readonly string[],
  {plays, stars}: Total,
): void {
  const all = bitsOf(skills);
  for (let subset = all; subset > 0; subset = (subset - 1) & all) {
    const total = totals.get(subset);
    if (total) {
      total.plays += plays;
      total.stars += stars;
    } else {
      totals.set(subset, {plays, stars});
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
      const sign = isOddSized(subset) ? 1 : -1;
      plays += sign * total.plays;
      stars += sign * total.stars;
    }
  }
  return plays > 0 ? stars / plays : NEUTRAL_RATING;
}
