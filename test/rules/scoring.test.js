import {EXCLUDED, jitterFor, scoreFor} from '../../rules/scoring';
import {loadCatalogue} from '../../services/catalogue';
import {range} from '../../utils/lists';
import {forAll, madeUpWorld} from './arbitraries';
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
import {isExcluded, mean, points} from './naive';

/** The score without its jitter. */
function steadyScore(who, what, {history, favorites}) {
  const score = scoreFor(who, what, history, favorites, TODAY);
  return score === EXCLUDED ? score : score - jitterFor(who.id, what.id, TODAY);
}

describe('the score', () => {
  const tower = activity('tower', {skills: ['Building', 'Counting']});
  const activities = [
    tower,
    activity('bridge', {skills: ['Building', 'Counting']}),
    activity('shop', {skills: ['Counting', 'Imagination']}),
    activity('song', {skills: ['Singing']}),
  ];
  const scoreAfter = (entries, favorites) =>
    steadyScore(MIA, tower, explore({activities, entries, favorites}).audience);

  test.each([
    ['no history', [], 3 + 3 + 2],
    ['no shared skill', [played('song', 1, 1)], 3 + 3 + 2],
    ['a shared skill', [played('shop', 1, 5)], 3 + 5 + 2],
    ['an unrated entry', [played('shop', 1, 5), played('shop', 2)], 3 + 4 + 2],
    [
      'two shared skills in one entry',
      [played('bridge', 1, 5), played('shop', 1, 2)],
      3 + 3.5 + 2,
    ],
    ['a vanished activity', [played('gone', 1, 5)], 3 + 3 + 2],
    ["a sibling's low rating", [played('tower', 0, 1, LEO)], 3 + 3 + 2],
    ['a play today', [played('tower', 0)], 3 + 3 - 2],
    ['a play 6 days ago', [played('tower', 6)], 3 + 3 - 2],
    ['a play 7 days ago', [played('tower', 7)], 3 + 3],
    ['3 stars today', [played('tower', 0, 3)], 3 + 3 - 2],
    ['2 stars 30 days ago', [played('tower', 30, 2)], 3 + 2],
  ])('with %s', (_, entries, expected) => {
    expect(scoreAfter(entries)).toBeCloseTo(expected);
    expect(scoreAfter(entries, ['tower'])).toBeCloseTo(expected + 1);
  });

  test.each([
    ['1 star today', [played('tower', 0, 1)]],
    ['2 stars 29 days ago', [played('tower', 29, 2)]],
    ['1 star and then 5', [played('tower', 9, 1), played('tower', 1, 5)]],
  ])('is excluded after %s', (_, entries) => {
    expect(scoreAfter(entries, ['tower'])).toBe(EXCLUDED);
  });

  test('agrees with going through the history entry by entry', () => {
    forAll(madeUpWorld(6), 200, world => {
      const {audience} = explore(world);
      const table = cell =>
        world.players.map(who => world.activities.map(what => cell(who, what)));
      expect(table((who, what) => steadyScore(who, what, audience))).toEqual(
        table((who, what) =>
          isExcluded(who, what, world)
            ? EXCLUDED
            : expect.closeTo(points(who, what, world), 9),
        ),
      );
    });
  });
});

describe('the jitter', () => {
  const {activities} = loadCatalogue();
  const picksOn = (today, players) =>
    idsOf(explore({activities, players, today}).forYou);
  const shared = (some, others) =>
    some.filter(id => others.includes(id)).length / some.length;

  test('spreads evenly from 0 to 0.5, even over ids that are nearly alike', () => {
    const tenths = range(5000).map(at =>
      Math.floor(jitterFor('mia', `game-${at}`, TODAY) * 10),
    );
    expect(new Set(tenths)).toEqual(new Set(range(5)));
    for (const tenth of range(5)) {
      expect(Math.abs(shared(tenths, [tenth]) - 0.2)).toBeLessThan(0.02);
    }
  });

  test("keeps a day's picks, whatever the order of the catalogue", () => {
    const {forYou} = explore({activities: [...activities].reverse()});
    expect(idsOf(forYou)).toEqual(picksOn(TODAY, [MIA]));
  });

  test.each([
    ['a toddler', [child('Kit', 1)]],
    ['a five-year-old', [MIA]],
    ['two together', [MIA, LEO]],
    ['no child', []],
  ])('really reshuffles the picks for %s from day to day', (_, players) => {
    const days = range(30, TODAY).map(today => picksOn(today, players));
    const repeats = days.slice(1).map((picks, at) => shared(picks, days[at]));
    expect(mean(repeats)).toBeLessThan(0.2);
    expect(new Set(days.flat()).size).toBeGreaterThan(30);
  });

  test('gives twins different picks', () => {
    const overlaps = range(20, TODAY).map(today =>
      shared(picksOn(today, [MIA]), picksOn(today, [child('Mib', 5)])),
    );
    expect(mean(overlaps)).toBeLessThan(0.2);
  });
});
