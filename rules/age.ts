import {OLDEST_AGE, YOUNGEST_AGE} from '../config/limits';
import {partsOf, type Day} from '../utils/day';
import type {Activity} from './activity';
import type {Child} from './records';

type Birth = Pick<Child, 'birthMonth' | 'birthYear'>;

/** Whole years, going up on the first of the birth month. Negative before birth. */
export function yearsOld({birthMonth, birthYear}: Birth, today: Day): number {
  const {year, month} = partsOf(today);
  return year - birthYear - (month < birthMonth ? 1 : 0);
}

/** The age that activities are chosen for. */
export const playAge = (birth: Birth, today: Day) =>
  Math.min(Math.max(yearsOld(birth, today), YOUNGEST_AGE), OLDEST_AGE);

/** What to tell the parent when the child's age lies outside the catalogue's. */
export function clampNote(birth: Birth, today: Day): string | null {
  const years = yearsOld(birth, today);
  if (years < YOUNGEST_AGE) {
    return "We'll show activities for age 1. They are written for 12 months and up.";
  }
  return years > OLDEST_AGE
    ? "Our activities go up to age 7, so we'll show the ones for age 7."
    : null;
}

export const isInRange = (activity: Activity, age: number) =>
  activity.ageMin <= age && age <= activity.ageMax;
