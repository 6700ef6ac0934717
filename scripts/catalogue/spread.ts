import {CATEGORY_NAMES, SKILLS} from '../../config/categories';
import {OLDEST_AGE, YOUNGEST_AGE} from '../../config/limits';
import {WRITTEN_MOMENTS} from '../../config/moments';
import type {Activity} from '../../rules/activity';
import {isInRange} from '../../rules/age';
import {needsNothing} from '../../rules/supplies';
import {range} from '../../utils/lists';
import {type Fault, fault} from './problem';

const AGES = range(OLDEST_AGE - YOUNGEST_AGE + 1, YOUNGEST_AGE);

type Slice = {
  name: string;
  holds: (activity: Activity) => boolean;
  /** The least number in all, and the least at each of `ages`. */
  least?: number;
  leastPerAge?: number;
  ages?: number[];
};

const LEAST_BY_AGE = [80, 130, 150, 150, 150, 150, 150];

const slice = (
  name: string,
  holds: Slice['holds'],
  limits: Omit<Slice, 'name' | 'holds'>,
): Slice => ({name, holds, ...limits});

const SLICES = [
  slice('All activities', () => true, {least: 400}),
  ...AGES.map((age, index) =>
    slice(`Age ${age}`, a => isInRange(a, age), {least: LEAST_BY_AGE[index]}),
  ),
  ...CATEGORY_NAMES.map(name =>
    slice(name, a => a.category === name, {least: 40, leastPerAge: 6}),
  ),
  ...SKILLS.map(skill =>
    slice(`Skill: ${skill}`, a => a.skills.includes(skill), {least: 15}),
  ),
  slice('10 minutes or less', a => a.durationMin <= 10, {least: 140}),
  slice('31 to 60 minutes', a => a.durationMin > 30 && a.durationMin <= 60, {
    least: 25,
  }),
  slice('60 minutes or more', a => a.durationMin >= 60, {
    least: 16,
    leastPerAge: 2,
  }),
  slice('No required supplies', needsNothing, {
    least: 120,
    leastPerAge: 25,
  }),
  slice('Outdoor only', a => a.setting === 'outdoor', {least: 60}),
  slice('Medium mess', a => a.mess === 'medium', {least: 50}),
  slice('High mess', a => a.mess === 'high', {least: 25}),
  slice('Hard', a => a.difficulty === 'hard', {least: 35}),
  slice('Playable by 1', a => a.playersMin === 1, {least: 60}),
  slice('Playable by 3 or more', a => a.playersMax >= 3, {least: 150}),
  ...WRITTEN_MOMENTS.map(moment =>
    slice(`Moment: ${moment}`, a => a.moments.includes(moment), {
      leastPerAge: moment === 'bath' ? 4 : 6,
    }),
  ),
  ...AGES.slice(1).map(older =>
    slice(
      `With a sibling of ${older}`,
      a => older <= a.ageMax || a.olderChild !== null,
      {
        leastPerAge: 40,
        ages: AGES.filter(age => age < older),
      },
    ),
  ),
];

type Tally = {name: string; count: number; least: number};

const isThin = ({count, least}: Tally) => count < least;

/** For each slice, its tally in all and then its tally at each age. */
const talliesOf = (activities: Activity[]): Tally[][] =>
  SLICES.map(({name, holds, least = 0, leastPerAge = 0, ages = AGES}) => {
    const held = activities.filter(holds);
    const perAge = (leastPerAge ? ages : []).map(age => ({
      name: `${name}, at age ${age}`,
      count: held.filter(activity => isInRange(activity, age)).length,
      least: leastPerAge,
    }));
    return [{name, count: held.length, least}, ...perAge];
  });

const wideSpans = (activities: Activity[]) => ({
  name: 'Spanning over five ages',
  count: activities.filter(a => a.ageMax - a.ageMin + 1 > 5).length,
  most: Math.floor(activities.length / 10),
});

export function* spreadFaults(activities: Activity[]): Iterable<Fault> {
  for (const {name, count, least} of talliesOf(activities)
    .flat()
    .filter(isThin)) {
    yield fault(
      name,
      `There are ${count}, and it needs ${least}.`,
      `Write ${least - count} more for it; do not stretch a label.`,
    );
  }
  const {name, count, most} = wideSpans(activities);
  if (count > most) {
    yield fault(
      name,
      `There are ${count}, and one in ten is ${most}.`,
      `Narrow the ages of ${count - most}.`,
    );
  }
}

const row = (name: string, cells: string[]) =>
  (name.padEnd(30) + cells.map(cell => cell.padStart(7)).join('')).trimEnd();

/** The limits are for the whole catalogue, so a part of it is not marked thin. */
export function spreadTable(activities: Activity[], {whole}: {whole: boolean}) {
  const marked = (amount: number, fails: boolean) =>
    amount + (whole && fails ? '!' : ' ');
  const count = (tally: Tally) => marked(tally.count, isThin(tally));
  const needs = (tally?: Tally) => (tally?.least ? `(${tally.least})` : '');
  const wide = wideSpans(activities);
  return [
    row('Slice', [
      'All ',
      '(least)',
      ...AGES.map(age => `Age ${age} `),
      '(least)',
    ]),
    ...talliesOf(activities).map(([all, ...perAge]) =>
      row(all.name, [
        count(all),
        needs(all),
        ...AGES.map((_, index) => (perAge[index] ? count(perAge[index]) : '')),
        needs(perAge[0]),
      ]),
    ),
    row(wide.name, [
      marked(wide.count, wide.count > wide.most),
      whole ? ` (at most ${wide.most})` : '',
    ]),
  ].join('\n');
}
