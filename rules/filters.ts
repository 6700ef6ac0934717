import {OLDEST_AGE, YOUNGEST_AGE} from '../config/limits';
import type {Moment} from '../config/moments';
import type {Activity, Difficulty, Mess, Setting} from './activity';
import {missingSupplies, needsNothing} from './supplies';

export const DURATIONS = ['0-10', '10-30', '30-60', '60+'] as const;
export const PLAYER_COUNTS = ['1', '2', '3+'] as const;

export type Duration = (typeof DURATIONS)[number];
type PlayerCount = (typeof PLAYER_COUNTS)[number];

export type FilterState = {
  ageRange: [number, number];
  durations: Duration[];
  difficulties: Difficulty[];
  setting: Setting | null;
  players: PlayerCount | null;
  mess: Mess[];
  materialIds: readonly string[];
  onlyWithMaterials: boolean;
  moment: Moment | null;
};

export const NO_FILTERS: FilterState = {
  ageRange: [YOUNGEST_AGE, OLDEST_AGE],
  durations: [],
  difficulties: [],
  setting: null,
  players: null,
  mess: [],
  materialIds: [],
  onlyWithMaterials: false,
  moment: null,
};

/** An hour exactly is in both of the last two. */
const MINUTES: Record<Duration, {least: number; most: number}> = {
  '0-10': {least: 0, most: 10},
  '10-30': {least: 11, most: 30},
  '30-60': {least: 31, most: 60},
  '60+': {least: 60, most: Infinity},
};

export function lasts({durationMin}: Activity, duration: Duration): boolean {
  const {least, most} = MINUTES[duration];
  return least <= durationMin && durationMin <= most;
}

export const isPlayableIn = (activity: Activity, setting: Setting) =>
  activity.setting === setting || activity.setting === 'either';

export const suitsMoment = (activity: Activity, moment: Moment) =>
  moment === 'nothing-needed'
    ? needsNothing(activity)
    : activity.moments.includes(moment);

const takes = ({playersMin, playersMax}: Activity, players: PlayerCount) =>
  players === '3+'
    ? playersMax >= 3
    : playersMin <= Number(players) && Number(players) <= playersMax;

type Test = (activity: Activity) => boolean;

/** One test for each kind of filter that is switched on. */
function activeTests(filters: FilterState): Test[] {
  const {durations, difficulties, setting, players, mess, moment} = filters;
  const [from, to] = filters.ageRange;
  const owned = new Set(filters.materialIds);
  const tests: (Test | false)[] = [
    (from > YOUNGEST_AGE || to < OLDEST_AGE) &&
      (({ageMin, ageMax}) => ageMin <= to && from <= ageMax),
    durations.length > 0 &&
      (activity => durations.some(duration => lasts(activity, duration))),
    difficulties.length > 0 &&
      (activity => difficulties.includes(activity.difficulty)),
    setting !== null && (activity => isPlayableIn(activity, setting)),
    players !== null && (activity => takes(activity, players)),
    mess.length > 0 && (activity => mess.includes(activity.mess)),
    moment !== null && (activity => suitsMoment(activity, moment)),
    filters.onlyWithMaterials &&
      (activity => missingSupplies(activity, owned).length === 0),
  ];
  return tests.filter(test => test !== false);
}

export const activeFilterCount = (filters: FilterState) =>
  activeTests(filters).length;

const both =
  (first: Test, second: Test): Test =>
  activity =>
    first(activity) && second(activity);

/** Joined up once, since search calls it for every hit of every keystroke. */
export function matcherFor(filters: FilterState): Test {
  const tests = activeTests(filters);
  return tests.length > 0 ? tests.reduce(both) : () => true;
}
