import fc from 'fast-check';
import {MOMENT_IDS} from '../../config/moments';
import {roll} from '../../rules/random';
import {jitterFor} from '../../rules/scoring';
import {loadCatalogue} from '../../services/catalogue';
import {groupBy, range} from '../../utils/lists';
import {forAll, madeUpWorld, MATERIALS} from './arbitraries';
import {
  activity,
  child,
  daysAgo,
  explore,
  idsOf,
  LEO,
  MIA,
  played,
  TODAY,
} from './fixtures';
import * as naive from './naive';

const {activities: REAL} = loadCatalogue();
const sortedIds = activities => idsOf(activities).sort();

describe('for any family and filters', () => {
  const always = check =>
    forAll(madeUpWorld(14), 100, world => check(world, explore(world)));

  test('what is eligible fits everyone and the filters, and nobody holds it back', () => {
    always((world, {eligible}) => {
      expect(sortedIds(eligible)).toEqual(
        sortedIds(world.activities.filter(one => naive.isEligible(one, world))),
      );
    });
  });

  test("suggestions follow the players' mean score", () => {
    always((world, {eligible, forYou, quick}) => {
      fc.pre(world.players.length > 0);
      const scoreOf = one =>
        naive.mean(
          world.players.map(
            who =>
              naive.points(who, one, world) + jitterFor(who.id, one.id, TODAY),
          ),
        );
      const best = [...eligible].sort((a, b) => scoreOf(b) - scoreOf(a));
      expect(idsOf(eligible)).toEqual(idsOf(best));
      expect(idsOf(forYou)).toEqual(
        idsOf(best)
          .filter(id => !world.favorites.includes(id))
          .slice(0, 6),
      );
      expect(idsOf(quick)).toEqual(
        idsOf(best.filter(one => one.durationMin <= 10)),
      );
    });
  });

  test('only filters narrow All Activities and Favorites', () => {
    always(({activities, players, filters, favorites}, rows) => {
      const shown = activities.filter(one => naive.passesFilters(one, filters));
      const fits = one => naive.fitsEveryone(one, players);
      expect(idsOf(rows.all)).toEqual(
        idsOf([...shown.filter(fits), ...shown.filter(one => !fits(one))]),
      );

      const pinsAmong = some =>
        [...new Set(favorites)].filter(id => idsOf(some).includes(id));
      expect(idsOf(rows.favorites)).toEqual(pinsAmong(shown));
      expect(rows.favoritesHidden).toBe(
        pinsAmong(activities).length - pinsAmong(shown).length,
      );
    });
  });

  test('"One thing short" is all that one more material would make eligible', () => {
    always((world, rows) => {
      const owning = (...materialIds) => ({
        ...world,
        filters: {...world.filters, materialIds, onlyWithMaterials: true},
      });
      const unlocked = world.activities.filter(
        one =>
          !naive.isEligible(one, owning('cups')) &&
          MATERIALS.some(id => naive.isEligible(one, owning('cups', id))),
      );
      expect(sortedIds(explore(owning('cups')).nearlyThere)).toEqual(
        sortedIds(unlocked),
      );
      if (!world.filters.onlyWithMaterials) {
        expect(rows.nearlyThere).toEqual([]);
      }
    });
  });
});

describe('on the real catalogue', () => {
  test('with no child, For You is six different categories', () => {
    for (const today of range(10, TODAY)) {
      const {forYou} = explore({activities: REAL, players: [], today});
      expect(new Set(forYou.map(one => one.category)).size).toBe(6);
    }
  });

  test.each(MOMENT_IDS)('"%s" has suggestions at every age', moment => {
    for (const age of range(7, 1)) {
      const players = [child('Kit', age)];
      const {forYou} = explore({activities: REAL, players, filters: {moment}});
      expect(forYou.length).toBeGreaterThanOrEqual(4);
    }
  });

  test.each([
    [1, 0],
    [5, 6],
  ])('after %i stars, %i of the picks share its skills', (rating, count) => {
    const [{id, skills}] = explore({activities: REAL}).forYou;
    const entries = [played(id, 1, rating)];
    const alike = explore({activities: REAL, entries}).forYou.filter(one =>
      one.skills.some(skill => skills.includes(skill)),
    );
    expect(alike).toHaveLength(count);
  });
});

describe('Play again', () => {
  const activities = [activity('tag')];
  const tag = (...details) => played('tag', ...details);
  const morning = daysAgo(20, '09:00:00.000-08:00');
  const isBack = (entries, players) =>
    explore({activities, entries, players}).playAgain.length === 1;

  test.each([
    ['4 stars 14 days ago', [tag(14, 4)], true],
    ['5 stars 13 days ago', [tag(13, 5)], false],
    ['3 stars', [tag(20, 3)], false],
    ['no rating', [tag(20)], false],
    ['5 stars, then 3', [tag(40, 5), tag(20, 3)], false],
    ['3 stars, then 5 later that day', [tag(morning, 3), tag(20, 5)], true],
    ['5 stars, then an unrated play', [tag(40, 5), tag(20)], true],
    ['5 stars, then an unrated play this week', [tag(40, 5), tag(2)], false],
    ['5 stars during a hold', [tag(25, 1), tag(20, 5)], false],
    ['5 stars, and a hold that has ended', [tag(30, 1), tag(20, 5)], true],
    ["a sibling's 5 stars", [tag(20, 5, LEO)], false],
  ])('after %s, in whichever order they were logged', (_, entries, back) => {
    expect(isBack(entries)).toBe(back);
    expect(isBack([...entries].reverse())).toBe(back);
  });

  test.each([
    ['has not tried it', [], true],
    ['gave it 3 stars', [tag(20, 3, LEO)], false],
    ['played it this week', [tag(2, 5, LEO)], false],
  ])('together, when one loved it and the other %s', (_, entries, back) => {
    expect(isBack([tag(20, 5), ...entries], [MIA, LEO])).toBe(back);
  });
});

describe('the dice', () => {
  const games = ['a', 'b', 'c', 'd'].map(id => activity(id));

  /** How often each comes up as the random number sweeps evenly from 0 to 1. */
  function odds(eligible, previous) {
    const picks = range(120).map(step =>
      roll(eligible, previous, () => (step + 0.5) / 120),
    );
    return Object.fromEntries(
      [...groupBy(picks, ({id}) => id)].map(([id, all]) => [id, all.length]),
    );
  }

  test('gives each the same chance', () => {
    expect(odds(games, null)).toEqual({a: 30, b: 30, c: 30, d: 30});
  });

  test("shares the previous roll's chance among the rest", () => {
    expect(odds(games, games[1])).toEqual({a: 40, c: 40, d: 40});
    expect(odds(games.slice(2), games[1])).toEqual({c: 60, d: 60});
  });

  test('repeats only when there is nothing else', () => {
    expect(odds([games[0]], games[0])).toEqual({a: 120});
  });

  test('lands at both ends of the range, and on nothing when nothing fits', () => {
    expect(roll(games, null, () => 0)).toBe(games[0]);
    expect(roll(games, null, () => 1 - Number.EPSILON)).toBe(games[3]);
    expect(roll([], games[0], () => 0)).toBeNull();
  });
});
