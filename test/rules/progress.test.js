import {
  afterCompleting,
  needsPhoneAway,
  nextStep,
  progressWith,
  unfinished,
  withoutProgress,
  withProgress,
} from '../../rules/progress';
import {activity, TODAY} from './fixtures';

const TONIGHT = new Date(2027, 0, 7, 23, 59);
const TOMORROW = new Date(2027, 0, 8, 0, 1);

const after = (...changes) =>
  changes.reduce(
    (all, [id, change, now = TONIGHT]) =>
      withProgress(all, id, () => change, now),
    [],
  );

test('each activity keeps its own ticks, and a change builds on them', () => {
  const all = withProgress(
    after(['fort', {supplies: ['sheet'], steps: [0]}], ['tag', {steps: [2]}]),
    'fort',
    ({steps}) => ({steps: [...steps, 1]}),
    TONIGHT,
  );
  expect(all).toHaveLength(2);
  expect(progressWith('tag', all, TODAY).steps).toEqual([2]);
  expect(progressWith('fort', all, TODAY)).toMatchObject({
    supplies: ['sheet'],
    steps: [0, 1],
  });
});

test('progress lasts for the day', () => {
  const fort = ['fort', {started: true, steps: [0]}];
  expect(unfinished(after(fort), TODAY + 1)).toBeUndefined();
  expect(progressWith('fort', after(fort), TODAY + 1)).toMatchObject({
    started: false,
    steps: [],
  });
  expect(after(fort, ['tag', {}, TOMORROW])).toMatchObject([
    {activityId: 'tag'},
  ]);
});

test.each([
  [{started: true}, 'tag'],
  [{steps: [0]}, 'tag'],
  [{supplies: ['ball']}, 'tag'],
  [{upNext: ['song']}, 'tag'],
  [{supplies: [], steps: []}, 'fort'],
])('after a fort, and then tag left at %j, carry on with %s', (left, id) => {
  const all = after(['tag', {}], ['fort', {started: true}], ['tag', left]);
  expect(unfinished(all, TODAY).activityId).toBe(id);
});

test('forgetting takes out one activity, and changes nothing when it has no ticks', () => {
  const all = after(['fort', {steps: [0]}], ['tag', {steps: [1]}]);
  expect(withoutProgress(all, 'tag')).toEqual([all[0]]);
  expect(withoutProgress(all, 'song')).toBe(all);
});

test.each([
  [[], 0],
  [[2, 0], 1],
  [[0, 1, 2], 2],
  [[0, 9], 1],
])('with %j of three steps ticked, play goes on at %i', (steps, expected) => {
  expect(nextStep(activity('fort'), {steps})).toBe(expected);
});

test.each([
  [['W-water'], true],
  [['W-heat'], true],
  [['W-sun', 'W-road'], true],
  [['W-sun', 'W-small'], false],
])('with %j, the phone is put away: %s', (hazards, expected) => {
  expect(needsPhoneAway(activity('any', {hazards}))).toBe(expected);
});

test('completing part of a plan hands the rest to the next activity', () => {
  const plan = after(['fort', {steps: [0], upNext: ['tag', 'song']}]);
  expect(afterCompleting(plan, 'fort', TONIGHT)).toMatchObject([
    {activityId: 'tag', steps: [], upNext: ['song']},
  ]);
  expect(
    afterCompleting(after(['song', {upNext: []}]), 'song', TONIGHT),
  ).toEqual([]);
});
