import {format} from 'date-fns/format';

/**
 * A calendar day, counted from 1 January 1970. It has no time and no zone, so
 * subtracting two days is right across daylight saving and travel.
 */
export type Day = number & {readonly unit: 'day'};

const DAY_MS = 86_400_000;

/** `month` counts from 1, and rolls over into the neighboring years. */
export const dayFrom = (year: number, month: number, date: number) =>
  (Date.UTC(year, month - 1, date) / DAY_MS) as Day;

export const addDays = (day: Day, days: number) => (day + days) as Day;

/** The day on the phone's own calendar at that instant. */
export const dayOf = (instant: Date) =>
  dayFrom(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());

/** The day written at the start of an ISO date or timestamp, whatever its offset. */
export const dayWrittenIn = (timestamp: string) =>
  (Date.parse(timestamp.slice(0, 10)) / DAY_MS) as Day;

let lastParts = {day: 0, year: 1970, month: 1, date: 1};

/** Keeps its last answer, because scoring asks about today for every activity. */
export function partsOf(
  day: Day,
): Readonly<Record<'year' | 'month' | 'date', number>> {
  if (day !== lastParts.day) {
    const midnight = new Date(day * DAY_MS);
    lastParts = {
      day,
      year: midnight.getUTCFullYear(),
      month: midnight.getUTCMonth() + 1,
      date: midnight.getUTCDate(),
    };
  }
  return lastParts;
}

/** Noon exists on every day in every zone; midnight does not. */
export function noonOf(day: Day): Date {
  const {year, month, date} = partsOf(day);
  return new Date(year, month - 1, date, 12);
}

/** Day 0 was a Thursday, three days after a Monday. */
export const mondayOf = (day: Day) =>
  (Math.floor((day + 3) / 7) * 7 - 3) as Day;

/** The first day of the month that lies `months` after the one `day` is in. */
export function monthStart(day: Day, months = 0): Day {
  const {year, month} = partsOf(day);
  return dayFrom(year, month + months, 1);
}

export const formatDay = (day: Day, pattern: string) =>
  format(noonOf(day), pattern);

/** Local time with its offset, such as `2027-01-07T18:30:00.000+08:00`. */
export const timestampOf = (instant: Date) =>
  format(instant, "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");

/** "Today", "Yesterday", "Monday, January 4", and the year when it is another. */
export function nameOfDay(day: Day, today: Day): string {
  const thisYear = partsOf(day).year === partsOf(today).year;
  return (
    ['Today', 'Yesterday'][today - day] ??
    formatDay(day, thisYear ? 'EEEE, MMMM d' : 'MMMM d, yyyy')
  );
}
