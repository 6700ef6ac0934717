import {SMALL_PARTS_AGE} from '../config/limits';
import type {Day} from '../utils/day';
import type {Activity} from './activity';
import {playAge, yearsOld} from './age';
import type {Child, Settings} from './records';

/** Who is playing: the selected child first, then any others chosen with them. */
export function playersOf(
  children: readonly Child[],
  selectedChildId: Settings['selectedChildId'],
  companionIds: readonly string[],
): Child[] {
  if (children.length === 0) {
    return [];
  }
  const selected =
    children.find(({id}) => id === selectedChildId) ?? children[0];
  return [
    selected,
    ...children.filter(
      child => child !== selected && companionIds.includes(child.id),
    ),
  ];
}

/** The players' ages, or `null` with no child, when everything fits. */
type Ages = {youngest: number; oldest: number} | null;

export function agesOf(players: readonly Child[], today: Day): Ages {
  const ages = players.map(child => playAge(child, today));
  return ages.length > 0
    ? {youngest: Math.min(...ages), oldest: Math.max(...ages)}
    : null;
}

/** The youngest is in range, and anyone past the range has a part of their own. */
export const fitsAges = (activity: Activity, ages: Ages) =>
  ages === null ||
  (activity.ageMin <= ages.youngest &&
    ages.youngest <= activity.ageMax &&
    (ages.oldest <= activity.ageMax || activity.olderChild !== null));

export const isTooOldFor = (activity: Activity, ages: Ages) =>
  ages !== null && ages.youngest < activity.ageMin;

export type Part = 'too-young' | 'steps' | 'older-part' | 'outgrown';

export function partFor(child: Child, activity: Activity, today: Day): Part {
  const age = playAge(child, today);
  if (age > activity.ageMax) {
    return activity.olderChild === null ? 'outgrown' : 'older-part';
  }
  // A baby is shown activities for age 1, but is not yet old enough for them.
  return yearsOld(child, today) < activity.ageMin ? 'too-young' : 'steps';
}

/** Everyone in the family, playing or not, who could choke on this activity's pieces. */
export const atRiskFromSmallParts = (
  activity: Activity,
  family: readonly Child[],
  today: Day,
) =>
  activity.hazards.includes('W-small')
    ? family.filter(child => yearsOld(child, today) < SMALL_PARTS_AGE)
    : [];
