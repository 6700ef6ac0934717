import fc from 'fast-check';
import {CATEGORY_NAMES} from '../../config/categories';
import {catalogueOf} from '../../rules/activity';
import {daysNewestFirst, entriesFrom} from '../../rules/history';
import {insightsOf, newlyInRange} from '../../rules/insights';
import {streaksOf} from '../../rules/streaks';
import {dayWrittenIn} from '../../utils/day';
import {range, sumOf} from '../../utils/lists';
import {between, forAll} from './arbitraries';
import {
  activity,
  daysAgo,
  idsOf,
  LEO,
  MIA,
  pastOf,
  played,
  TODAY,
} from './fixtures';

describe('streaks, on a Thursday', () => {
  const streaksAfter = (days, today = TODAY) =>
    streaksOf(pastOf(days.map(ago => played('vanished', ago))), today);

  test.each([
    [[], 0, 0, 0],
    [[0, 0], 1, 1, 1],
    [[0, 1, 2], 3, 3, 3],
    [[0, 2], 1, 1, 2],
    [[1, 2, 3, 4], 4, 4, 3],
    [[2, 3], 0, 2, 2],
    [[8, 0, 6, 7], 1, 3, 1],
    [[-2, -1, 0], 1, 1, 1],
  ])('after playing %j days ago', (days, current, best, daysThisWeek) => {
    expect(streaksAfter(days)).toEqual({current, best, daysThisWeek});
  });

  test("Monday's streak lasts through Tuesday and is over on Wednesday", () => {
    expect(streaksAfter([3], TODAY - 2).current).toBe(1);
    expect(streaksAfter([3], TODAY - 1).current).toBe(0);
  });

  test('an entry dated ahead counts once it is due', () => {
    expect(streaksAfter([-1, 0], TODAY + 1).current).toBe(2);
  });

  test('agree with reading a calendar', () => {
    forAll(fc.shuffledSubarray(range(24, -3)), 200, days => {
      const calendar = range(21)
        .map(ago => (days.includes(ago) ? 'x' : ' '))
        .join('');
      expect(streaksAfter(days)).toMatchObject({
        current: calendar.match(/^ ?(x*)/)[1].length,
        best: Math.max(...calendar.split(' ').map(run => run.length)),
      });
    });
  });
});

describe("a child's entries", () => {
  const past = pastOf([
    played('noon', 0),
    played('last week', 7),
    played('noon again', 0),
    played('morning', daysAgo(0, '08:00:00.000-08:00')),
    played('yesterday', 1),
    played("Leo's", 2, null, LEO),
  ]);
  const listed = atLeast =>
    entriesFrom(daysNewestFirst(past), past, atLeast).map(
      entry => entry.activityId,
    );

  test('are their own, newest first', () => {
    expect(past.total).toBe(5);
    expect(listed(100)).toEqual([
      'noon again',
      'noon',
      'morning',
      'yesterday',
      'last week',
    ]);
  });

  test('come a whole day at a time', () => {
    expect([1, 3, 4].map(count => listed(count).length)).toEqual([3, 3, 4]);
  });
});

describe('insights', () => {
  const activities = [
    activity('fort', {setting: 'indoor', skills: ['Building', 'Imagination']}),
    activity('hop', {
      category: 'Move',
      setting: 'outdoor',
      skills: ['Balance', 'Counting'],
    }),
    activity('shop', {skills: ['Counting', 'Imagination']}),
    activity('song', {skills: ['Singing']}),
  ];
  const insightsAfter = entries =>
    insightsOf(pastOf(entries, activities), catalogueOf(activities, []), TODAY);
  const times = (count, id) => range(count).map(ago => played(id, ago));
  const rated = (id, ...ratings) => ratings.map(stars => played(id, 0, stars));
  const percents = ({settings}) => settings.map(({percent}) => percent);

  test('name the top three skills, the settings and the categories', () => {
    const insights = insightsAfter([
      ...times(1, 'fort'),
      ...times(2, 'hop'),
      ...times(5, 'shop'),
    ]);
    expect(insights.topSkills).toEqual([
      {skill: 'Counting', plays: 7},
      {skill: 'Imagination', plays: 6},
      {skill: 'Balance', plays: 2},
    ]);
    expect(insights.settings).toEqual([
      {setting: 'indoor', percent: 13},
      {setting: 'outdoor', percent: 25},
      {setting: 'either', percent: 62},
    ]);
    expect(insights.categories).toEqual(
      CATEGORY_NAMES.map(category => ({
        category,
        plays: {Move: 2, Make: 6}[category] ?? 0,
      })),
    );
    expect(insights.untried).toEqual(
      CATEGORY_NAMES.filter(name => name !== 'Move' && name !== 'Make'),
    );
  });

  test('give shares that add up to 100, each within a point of the truth', () => {
    const counts = fc.tuple(between(1, 9), between(0, 9), between(0, 9));
    forAll(counts, 100, plays => {
      const entries = plays.flatMap((count, at) =>
        times(count, activities[at].id),
      );
      const shares = percents(insightsAfter(entries));
      const errors = shares.map((share, at) =>
        Math.abs(share - (plays[at] * 100) / entries.length),
      );
      expect(sumOf(shares, Number)).toBe(100);
      expect(Math.max(...errors)).toBeLessThan(1);
    });
  });

  test('average only the rated entries', () => {
    expect(insightsAfter(rated('hop', 5, null, 4)).averageRating).toBe(4.5);
    expect(insightsAfter(rated('hop', null)).averageRating).toBeNull();
  });

  test('count a vanished activity in the average and the weeks, and nowhere else', () => {
    const insights = insightsAfter(rated('vanished', 5));
    expect(insights).toMatchObject({
      averageRating: 5,
      topSkills: [],
      untried: CATEGORY_NAMES,
      mostLoved: [],
    });
    expect(percents(insights)).toEqual([0, 0, 0]);
    expect(insights.weeks[7].plays).toBe(1);
  });

  test('count eight weeks, Monday to Sunday, ending with this one', () => {
    const days = [0, 0, 3, 4, 10, 11, 52, 53];
    const {weeks} = insightsAfter(days.map(ago => played('hop', ago)));
    expect(weeks.map(({plays}) => plays)).toEqual([1, 0, 0, 0, 0, 1, 2, 3]);
    expect(weeks[7].monday).toBe(dayWrittenIn('2027-01-04'));
  });

  test('call most loved what averages 4 or more, by rating and then plays', () => {
    const lovedAfter = (...entries) =>
      insightsAfter(entries.flat()).mostLoved.map(loved => loved.activity.id);
    expect(lovedAfter(rated('fort', 5, 2), rated('hop', 5, 3))).toEqual([
      'hop',
    ]);
    expect(
      lovedAfter(
        rated('fort', 4),
        rated('hop', 5),
        rated('shop', 5, 4),
        rated('song', 5, null),
      ),
    ).toEqual(['song', 'hop', 'shop']);
  });

  test.each([
    ['2027-06-30', []],
    ['2027-07-01', ['from 6']],
    ['2027-08-01', []],
    ['2029-07-01', []],
  ])('for a July birthday, what is new on %s is %j', (date, expected) => {
    const games = [5, 6, 7].map(ageMin => activity(`from ${ageMin}`, {ageMin}));
    expect(idsOf(newlyInRange(MIA, games, dayWrittenIn(date)))).toEqual(
      expected,
    );
  });
});
