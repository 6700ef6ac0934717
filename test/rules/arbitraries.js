import fc from 'fast-check';
import {CATEGORY_NAMES, SKILLS} from '../../config/categories';
import {MOMENT_IDS, WRITTEN_MOMENTS} from '../../config/moments';
import {DIFFICULTIES, MESS_LEVELS, SETTINGS} from '../../rules/activity';
import {DURATIONS, PLAYER_COUNTS} from '../../rules/filters';
import {activity, daysAgo, idsOf, played, supply} from './fixtures';

const SEED = 2027;
export const MATERIALS = ['paper', 'tape', 'socks', 'cups'];
const TIMES = ['00:10:00.000+13:00', '12:00:00.000Z', '23:50:00.000-11:00'];

export const forAll = (arbitrary, numRuns, check) =>
  fc.assert(fc.property(arbitrary, check), {seed: SEED, numRuns});

export const between = (min, max) => fc.noBias(fc.integer({min, max}));
export const oneOf = values =>
  between(0, values.length - 1).map(at => values[at]);

/** Usually the plain value, so that several narrowings at once still leave something. */
const sometimes = (arbitrary, usual) =>
  fc.oneof({arbitrary: fc.constant(usual), weight: 5}, {arbitrary, weight: 1});

const upTo = (maxLength, item, minLength = 0) =>
  fc.noBias(fc.array(item, {minLength, maxLength, size: 'max'}));

const ordered = (min, max) =>
  fc.tuple(between(min, max), between(min, max)).map(pair => pair.sort());

const supplies = upTo(
  2,
  fc.tuple(
    oneOf(MATERIALS),
    fc.record({optional: fc.boolean(), alternatives: fc.subarray(MATERIALS)}),
  ),
).map(all => all.map(([id, fields]) => supply(id, fields)));

// Few categories and skills, so that activities often share them.
const traits = fc.record({
  category: oneOf(CATEGORY_NAMES.slice(0, 5)),
  skills: fc.subarray(SKILLS.slice(-5), {minLength: 1, maxLength: 3}),
  ageMin: sometimes(between(2, 4), 1),
  ageMax: between(4, 7),
  olderChild: oneOf([null, 'Be the judge.']),
  durationMin: oneOf([5, 5, 10, 10, 11, 15, 20, 30, 31, 60, 75]),
  setupMin: between(0, 5),
  difficulty: oneOf(DIFFICULTIES),
  setting: oneOf(SETTINGS),
  playersMin: between(1, 2),
  playersMax: between(2, 4),
  mess: oneOf(['low', ...MESS_LEVELS]),
  moments: fc.subarray([...WRITTEN_MOMENTS], {maxLength: 2}),
  hazards: sometimes(fc.constant(['W-road']), []),
  long: sometimes(oneOf(['outing', 'project']), undefined),
  weather: sometimes(fc.constant('snow'), undefined),
  supplies,
});

export const madeUpActivities = most =>
  upTo(most, traits, 1).map(all =>
    all.map((fields, at) => activity(`game-${at}`, fields)),
  );

const filtersOver = materialIds =>
  fc.record({
    ageRange: sometimes(ordered(1, 7), [1, 7]),
    durations: sometimes(fc.subarray([...DURATIONS]), []),
    difficulties: sometimes(fc.subarray([...DIFFICULTIES]), []),
    setting: sometimes(oneOf(SETTINGS), null),
    players: sometimes(oneOf(PLAYER_COUNTS), null),
    mess: sometimes(fc.subarray([...MESS_LEVELS]), []),
    materialIds: fc.subarray(materialIds),
    onlyWithMaterials: sometimes(fc.constant(true), false),
    moment: fc.oneof(fc.constant(null), oneOf(MOMENT_IDS)),
  });

const NAMES = ['Ana', 'Ben', 'Cy'];

const players = upTo(
  NAMES.length,
  fc.record({birthMonth: between(1, 12), birthYear: between(2018, 2026)}),
).map(births =>
  births.map((birth, at) => ({id: NAMES[at], name: NAMES[at], ...birth})),
);

/** Any family, history and filters: what `explore` takes, but for the activities. */
export function familyOver(activities) {
  const activityId = oneOf([...idsOf(activities), 'vanished']);
  const materialIds = activities.flatMap(one =>
    one.supplies.flatMap(use => [use.materialId, ...use.alternatives]),
  );
  const entry = fc
    .tuple(
      activityId,
      oneOf([-1, 0, 1, 6, 7, 13, 14, 29, 30, 45, 400]),
      oneOf(TIMES),
      oneOf([null, 1, 2, 3, 4, 5, 5]),
      oneOf(NAMES),
    )
    .map(([what, days, time, rating, id]) =>
      played(what, daysAgo(days, time), rating, {id}),
    );
  return fc.record({
    players,
    entries: upTo(30, entry),
    favorites: upTo(3, activityId),
    dismissals: upTo(2, fc.record({childId: oneOf(NAMES), activityId})),
    filters: filtersOver([...new Set(materialIds)]),
  });
}

export const madeUpWorld = most =>
  madeUpActivities(most).chain(activities =>
    familyOver(activities).map(family => ({...family, activities})),
  );
