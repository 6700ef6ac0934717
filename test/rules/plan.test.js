import fc from 'fast-check';
import {CATEGORY_NAMES} from '../../config/categories';
import {MOMENT_IDS} from '../../config/moments';
import {
  fillsTheTime,
  PLAN_LENGTHS,
  planFor,
  planMinutes,
  swapInPlan,
} from '../../rules/plan';
import {loadCatalogue} from '../../services/catalogue';
import {range} from '../../utils/lists';
import {
  between,
  familyOver,
  forAll,
  madeUpActivities,
  madeUpWorld,
  oneOf,
} from './arbitraries';
import {activity, child, explore, idsOf} from './fixtures';
import {isEligible} from './naive';
import {
  brokenRules,
  everyPlan,
  isFull,
  isLivelyFirst,
  minutesOf,
  mostOfOneCategory,
} from './naivePlans';

const {activities: REAL} = loadCatalogue();
const length = oneOf(PLAN_LENGTHS);
const without = (all, ...some) => all.filter(one => !some.includes(one));

function expectLawful(plan, request, world) {
  expect(brokenRules(plan, request)).toEqual([]);
  expect(isLivelyFirst(plan)).toBe(true);
  expect(plan.filter(one => !isEligible(one, world))).toEqual([]);
  expect(planMinutes(plan)).toBe(minutesOf(plan));
  expect(fillsTheTime(plan, request.minutes)).toBe(
    isFull(plan, request.minutes),
  );
}

function expectSwapped(before, unwanted, after, {minutes}) {
  expect(without(before, ...after)).toEqual([unwanted]);
  expect(after.length).toBeGreaterThanOrEqual(before.length);
  expect(isFull(after, minutes)).toBe(isFull(before, minutes));
}

test.each([
  ['the real catalogue', familyOver(REAL)],
  ['made-up catalogues', madeUpWorld(30)],
])('on %s, every plan and swap keeps every rule', (_, families) => {
  const swaps = fc.tuple(between(0, 4), between(0, 4), between(0, 4));
  forAll(fc.tuple(families, length, swaps), 150, ([family, minutes, turns]) => {
    const world = {activities: REAL, ...family};
    const {eligible} = explore(world);
    const request = {eligible, minutes, moment: world.filters.moment};
    let plan = planFor(request);
    expectLawful(plan, request, world);
    for (const turn of plan.length > 0 ? turns : []) {
      const unwanted = plan[turn % plan.length];
      const swapped = swapInPlan(plan, unwanted, request);
      if (swapped) {
        expectLawful(swapped, request, world);
        expectSwapped(plan, unwanted, swapped, request);
        plan = swapped;
      }
    }
  });
});

describe.each([
  ['real', fc.shuffledSubarray([...REAL], {minLength: 4, maxLength: 12})],
  ['made-up', madeUpActivities(16)],
])('beside trying every combination of some %s activities', (_, some) => {
  const requests = fc.record({
    eligible: some,
    minutes: length,
    moment: oneOf([null, 'car', 'bath', 'waiting']),
  });

  test('a plan is full if any is, as varied as any, and otherwise the longest', () => {
    forAll(requests, 200, request => {
      const plan = planFor(request);
      const all = everyPlan([], request.eligible, request);
      const full = all.filter(other => isFull(other, request.minutes));
      expect(isFull(plan, request.minutes)).toBe(full.length > 0);
      if (full.length > 0) {
        expect(mostOfOneCategory(plan)).toBe(
          Math.min(...full.map(mostOfOneCategory)),
        );
      } else {
        expect(minutesOf(plan)).toBe(Math.max(0, ...all.map(minutesOf)));
      }
    });
  });

  test('a swap is refused only when nothing could take that place', () => {
    forAll(requests, 150, request => {
      const {eligible, minutes} = request;
      const plan = planFor(request);
      for (const unwanted of plan) {
        const possible = everyPlan(
          without(plan, unwanted),
          without(eligible, ...plan),
          request,
        ).some(other => isFull(other, minutes) || !isFull(plan, minutes));
        expect(swapInPlan(plan, unwanted, request) !== null).toBe(possible);
      }
    });
  });
});

describe('choosing', () => {
  /** Activities named a, b, c…, best first, each in a category of its own. */
  const requestFor = (minutes, games, moment = null) => ({
    minutes,
    moment,
    eligible: games.map((fields, at) =>
      activity('abcdefg'[at], {category: CATEGORY_NAMES[at + 1], ...fields}),
    ),
  });
  const lasting = (...lengths) => lengths.map(durationMin => ({durationMin}));
  const letters = plan => idsOf(plan).join('');

  test.each([
    ['the best-ranked that fill the time', 30, [10, 10, 10, 10, 10], 'abc'],
    ['exactly three quarters', 20, [10, 4, 5], 'ac'],
    ['two, though one alone would fill it', 20, [20, 10, 10], 'bc'],
    ['the longest five when too little fits', 90, [5, 6, 6, 6, 6, 6], 'bcdef'],
    ['the better of two that are equally short', 20, [15, 18, 18], 'b'],
    ['nothing when everything overruns', 20, [21], ''],
  ])('takes %s', (_, minutes, lengths, expected) => {
    const plan = planFor(requestFor(minutes, lasting(...lengths)));
    expect(letters(plan)).toBe(expected);
  });

  test('goes from burning energy to bedtime', () => {
    const games = [
      {moments: ['bedtime']},
      {moments: ['lying-down']},
      {},
      {category: 'Move'},
      {moments: ['energy', 'lying-down']},
    ];
    expect(letters(planFor(requestFor(60, games)))).toBe('edcba');
  });

  test.each([
    [null, 'bc'],
    ['waiting', 'ab'],
  ])(
    'with the moment %s and a car game ranked first, takes %s',
    (moment, ids) => {
      const waiting = {moments: ['waiting']};
      const games = [{moments: ['car', 'waiting']}, waiting, waiting];
      expect(letters(planFor(requestFor(20, games, moment)))).toBe(ids);
    },
  );

  test('swapping again goes down the ranking and then around', () => {
    const request = requestFor(20, lasting(10, 10, 10, 10));
    let plan = planFor(request);
    const seen = range(3).map(() => {
      plan = swapInPlan(plan, plan[1], request);
      return letters(plan);
    });
    expect(seen).toEqual(['ac', 'ad', 'ab']);
  });

  test.each([
    [[20, 5, 10, 10, 20], 'be'],
    [[20, 5, 10, 10], 'bcd'],
  ])('among %j, the long first one is swapped to give %s', (lengths, ids) => {
    const request = requestFor(30, lasting(...lengths));
    const plan = planFor(request);
    expect(letters(swapInPlan(plan, plan[0], request))).toBe(ids);
  });
});

describe.each(range(7, 1))('at age %i, the real catalogue fills', age => {
  function fills(minutes, moment) {
    const players = [child('Kit', age)];
    const {eligible} = explore({activities: REAL, players, filters: {moment}});
    return isFull(planFor({eligible, minutes, moment}), minutes);
  }

  test('every length, and half an hour of every moment', () => {
    expect(PLAN_LENGTHS.filter(minutes => !fills(minutes, null))).toEqual([]);
    expect(MOMENT_IDS.filter(moment => !fills(30, moment))).toEqual([]);
  });
});
