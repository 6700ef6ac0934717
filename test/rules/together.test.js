import {
  agesOf,
  atRiskFromSmallParts,
  isTooOldFor,
  partFor,
  playersOf,
} from '../../rules/together';
import {loadCatalogue} from '../../services/catalogue';
import {
  activity,
  child,
  explore,
  idsOf,
  LEO,
  MIA,
  played,
  TODAY,
} from './fixtures';

const SAM = child('Sam', 3);
const PART = 'Be the judge.';

test.each([
  ['leo', [], ['leo']],
  ['sam', ['sam', 'mia', 'deleted'], ['sam', 'mia']],
  ['deleted', [], ['mia']],
  [null, [], ['mia']],
])('selecting %s with %j means %j play', (selected, companions, expected) => {
  const players = playersOf([MIA, LEO, SAM], selected, companions);
  expect(idsOf(players)).toEqual(expected);
  expect(playersOf([], selected, companions)).toEqual([]);
});

test.each([
  [2, 5, null, ['steps', 'steps'], true],
  [1, 3, PART, ['steps', 'older-part'], true],
  [1, 3, null, ['steps', 'outgrown'], false],
  [1, 1, PART, ['older-part', 'older-part'], false],
  [3, 7, PART, ['too-young', 'steps'], false],
])(
  'ages 2 and 5, at a game for %i to %i whose older part is %j',
  (ageMin, ageMax, olderChild, parts, suggested) => {
    const game = activity('game', {ageMin, ageMax, olderChild});
    const players = [LEO, MIA];
    const {forYou, all} = explore({activities: [game], players});
    expect(players.map(who => partFor(who, game, TODAY))).toEqual(parts);
    expect(forYou.includes(game)).toBe(suggested);
    expect(all).toEqual([game]);
    expect(isTooOldFor(game, agesOf(players, TODAY))).toBe(ageMin > 2);
    expect(isTooOldFor(game, agesOf([], TODAY))).toBe(false);
  },
);

test.each([
  ['a low rating', {entries: [played('game', 3, 2, MIA)]}],
  ['"Not for us"', {dismissals: [{childId: MIA.id, activityId: 'game'}]}],
])('%s from the older child counts only when she plays', (_, records) => {
  const activities = [activity('game', {ageMax: 3, olderChild: PART})];
  const eligibleFor = players =>
    explore({activities, players, ...records}).eligible;
  expect(eligibleFor([LEO, MIA])).toEqual([]);
  expect(eligibleFor([LEO])).toEqual(activities);
});

test('small parts put everyone under 3 at risk', () => {
  const family = [MIA, SAM, LEO, child('Baby', 0)];
  const atRisk = hazards =>
    idsOf(atRiskFromSmallParts(activity('game', {hazards}), family, TODAY));
  expect(atRisk(['W-small'])).toEqual(['leo', 'baby']);
  expect(atRisk(['W-sun'])).toEqual([]);
});

test('a 14-month-old and a 5-year-old get six picks, and nothing unsafe for the younger', () => {
  const {activities, materialById} = loadCatalogue();
  const baby = {...LEO, birthYear: 2025, birthMonth: 11};
  const {forYou, eligible} = explore({activities, players: [MIA, baby]});
  const unsafe = eligible
    .flatMap(one => one.supplies.filter(use => !use.adultOnly))
    .flatMap(use => [use.materialId, ...use.alternatives])
    .filter(id => materialById.get(id).minAge > 1);
  expect(forYou).toHaveLength(6);
  expect(unsafe).toEqual([]);
  expect(eligible.flatMap(one => one.hazards)).not.toContain('W-small');
});

test('a baby is shown games for age 1, and is named as too young for them', () => {
  const baby = child('Bo', 0);
  const game = activity('game', {ageMin: 1, ageMax: 2});
  expect(explore({activities: [game], players: [baby]}).forYou).toEqual([game]);
  expect(partFor(baby, game, TODAY)).toBe('too-young');
});
