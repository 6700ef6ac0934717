/** @jest-environment <rootDir>/test/rules/zoneEnvironment.js */
/* global travelTo */
import {dayProblem, entryFields} from '../../rules/forms';
import {streaksOf} from '../../rules/streaks';
import {
  addDays,
  dayOf,
  dayWrittenIn,
  formatDay,
  mondayOf,
  monthStart,
  nameOfDay,
  timestampOf,
} from '../../utils/day';
import {range} from '../../utils/lists';
import {pastOf, played, TODAY} from './fixtures';

const iso = day => formatDay(day, 'yyyy-MM-dd');
const stampFor = (day, now, before) =>
  entryFields({rating: null, note: '', day}, now, before).completedAt;

/** What the form saves at that time on the phone's clock. */
function loggedAt(localTime) {
  const now = new Date(localTime);
  return played('any', stampFor(dayOf(now), now));
}

const streaksAt = (localTime, entries) =>
  streaksOf(pastOf(entries), dayOf(new Date(localTime)));

test.each([
  ['Asia/Kathmandu', '2027-01-08T05:15:00.000+05:45'],
  ['Europe/London', '2027-01-07T23:30:00.000+00:00'],
  ['America/St_Johns', '2027-01-07T20:00:00.000-03:30'],
])('a timestamp in %s is local time with its offset', (zone, written) => {
  travelTo(zone);
  const instant = new Date('2027-01-07T23:30Z');
  expect(timestampOf(instant)).toBe(written);
  expect(dayOf(instant)).toBe(dayWrittenIn(written));
});

test("a streak runs through London's 23-hour day", () => {
  travelTo('Europe/London');
  const entries = ['28T23:45', '29T23:45', '30T00:15'].map(time =>
    loggedAt(`2026-03-${time}`),
  );
  expect(entries[0].completedAt).toMatch(/\+00:00$/);
  expect(entries[1].completedAt).toMatch(/\+01:00$/);
  expect(streaksAt('2026-03-30T00:30', entries).current).toBe(3);
});

test("yesterday, just after Berlin's short day, is that day", () => {
  travelTo('Europe/Berlin');
  const now = new Date('2023-03-27T00:30');
  expect(stampFor(addDays(dayOf(now), -1), now)).toBe(
    '2023-03-26T00:30:00.000+01:00',
  );
});

test('two days in Singapore are still two days in Los Angeles', () => {
  travelTo('Asia/Singapore');
  const entries = ['2026-06-09T18:00', '2026-06-10T09:00'].map(loggedAt);
  travelTo('America/Los_Angeles');
  const localDates = entries.map(entry =>
    new Date(entry.completedAt).getDate(),
  );
  expect(localDates).toEqual([9, 9]);
  expect(streaksAt('2026-06-09T20:00', entries).best).toBe(1);
  expect(streaksAt('2026-06-10T08:00', entries).best).toBe(2);
});

test.each([
  ['America/Nuuk', '2026-03-28', 'skips the hour before midnight'],
  ['America/Santiago', '2026-09-06', 'skips midnight'],
  ['America/Havana', '2026-11-01', 'has midnight twice'],
  ['Australia/Lord_Howe', '2026-10-04', 'skips half an hour'],
  ['Pacific/Kiritimati', '2026-12-31', 'is 14 hours ahead'],
])('an entry lands on the chosen day in %s, where %s %s', (zone, date) => {
  travelTo(zone);
  const day = dayWrittenIn(date);
  const dates = range(24).map(hour =>
    stampFor(day, new Date(2027, 0, 31, hour, 15)).slice(0, 10),
  );
  expect(new Set(dates)).toEqual(new Set([date]));
  expect(iso(day)).toBe(date);
});

test('an entry for today keeps the very instant, in an hour that happens twice', () => {
  travelTo('America/New_York');
  const now = new Date('2026-11-01T01:30-05:00');
  expect(stampFor(dayOf(now), now)).toBe('2026-11-01T01:30:00.000-05:00');
});

test('an edit keeps its time and offset unless its day moves', () => {
  travelTo('America/Los_Angeles');
  const before = played('any', '2026-06-10T09:00:00.000+08:00');
  const now = new Date('2026-06-20T15:00');
  const movedTo = date => stampFor(dayWrittenIn(date), now, before);
  expect(movedTo('2026-06-10')).toBe(before.completedAt);
  expect(movedTo('2026-06-11')).toBe('2026-06-11T15:00:00.000-07:00');
});

test('the form takes today and refuses tomorrow', () => {
  expect(dayProblem(TODAY, TODAY)).toBeNull();
  expect(dayProblem(addDays(TODAY, 1), TODAY)).toMatch(/future/);
});

test.each([
  ['2027-01-04', '2027-01-04'],
  ['2027-01-03', '2026-12-28'],
  ['1969-12-24', '1969-12-22'],
])('the week of %s starts on %s', (date, monday) => {
  expect(iso(mondayOf(dayWrittenIn(date)))).toBe(monday);
});

test.each([
  ['2028-02-29', 0, '2028-02-01'],
  ['2027-01-31', 1, '2027-02-01'],
  ['2027-01-31', -1, '2026-12-01'],
])('from %s, %i months on starts on %s', (date, months, first) => {
  expect(iso(monthStart(dayWrittenIn(date), months))).toBe(first);
});

test.each([
  [0, 'Today'],
  [-1, 'Yesterday'],
  [-3, 'Monday, January 4'],
  [-7, 'December 31, 2026'],
  [1, 'Friday, January 8'],
])('%i days from today is called %s', (days, name) => {
  expect(nameOfDay(addDays(TODAY, days), TODAY)).toBe(name);
});
