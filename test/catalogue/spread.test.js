import {spreadFaults, spreadTable} from '../../scripts/catalogue/spread';
import {GOOD} from './project';

const many = (count, changes) =>
  Array(count).fill({...GOOD, category: 'Move', ...changes});

const thinSlices = activities =>
  Array.from(spreadFaults(activities), ({field}) => field);

test.each([
  ['All activities', 400, {}],
  ['Age 1', 80, {ageMin: 1}],
  ['Age 2', 130, {ageMin: 2}],
  ['Age 7', 150, {}],
  ['Move', 40, {}],
  ['Move, at age 3', 6, {}],
  ['Skill: Memory', 15, {}],
  ['10 minutes or less', 140, {durationMin: 10}],
  ['31 to 60 minutes', 25, {durationMin: 60}],
  ['60 minutes or more', 16, {durationMin: 60}],
  ['60 minutes or more, at age 4', 2, {durationMin: 60}],
  ['No required supplies', 120, {supplies: [{optional: true}]}],
  ['No required supplies, at age 5', 25, {}],
  ['Outdoor only', 60, {setting: 'outdoor'}],
  ['Medium mess', 50, {mess: 'medium'}],
  ['High mess', 25, {mess: 'high'}],
  ['Hard', 35, {difficulty: 'hard'}],
  ['Playable by 1', 60, {playersMin: 1}],
  ['Playable by 3 or more', 150, {playersMax: 3}],
  ['Moment: car, at age 6', 6, {moments: ['car']}],
  ['Moment: bath, at age 6', 4, {moments: ['bath']}],
  ['With a sibling of 7, at age 3', 40, {}],
  ['With a sibling of 7, at age 3', 40, {ageMax: 4, olderChild: 'Wink.'}],
])('"%s" needs %i', (slice, least, changes) => {
  expect(thinSlices(many(least - 1, changes))).toContain(slice);
  expect(thinSlices(many(least, changes))).not.toContain(slice);
});

test.each([
  ['Age 2', {}],
  ['Make', {}],
  ['10 minutes or less', {durationMin: 11}],
  ['31 to 60 minutes', {durationMin: 30}],
  ['No required supplies', {supplies: [{optional: false}]}],
  ['Outdoor only', {setting: 'either'}],
  ['With a sibling of 7, at age 3', {ageMax: 6}],
])('"%s" does not count %j', (slice, changes) => {
  expect(thinSlices(many(400, changes))).toContain(slice);
});

test('at most one in ten spans over five ages', () => {
  const withWide = count =>
    thinSlices([...many(count, {ageMin: 2}), ...many(100 - count)]);
  expect(withWide(10)).not.toContain('Spanning over five ages');
  expect(withWide(11)).toContain('Spanning over five ages');
});

test('the table holds only the whole catalogue to the limit on wide spans', () => {
  const lastRow = whole =>
    spreadTable(many(1, {ageMin: 1}), {whole})
      .split('\n')
      .pop();
  expect(lastRow(true)).toMatch(/ 1! \(at most 0\)$/);
  expect(lastRow(false)).toMatch(/ 1$/);
});
