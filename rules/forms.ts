import {countGraphemes} from 'unicode-segmenter/grapheme';
import {NAME_LIMIT, NOTE_LIMIT, type TextLimit} from '../config/limits';
import {
  dayOf,
  dayWrittenIn,
  noonOf,
  partsOf,
  timestampOf,
  type Day,
} from '../utils/day';
import {yearsOld} from './age';
import type {Child, HistoryEntry} from './records';

/** Trimmed, with one emoji as one character. `null` for text too large to be worth counting. */
export const lengthOf = (text: string, {raw}: TextLimit) =>
  text.length > raw ? null : countGraphemes(text.trim());

const isOver = (text: string, limit: TextLimit) =>
  (lengthOf(text, limit) ?? Infinity) > limit.characters;

const VISIBLE = /[\p{L}\p{N}\p{P}\p{S}\u{1F000}-\u{1FAFF}]/u;

/** A birth month or year of 0 has not been chosen yet. */
export type ChildDraft = Pick<
  Child,
  'name' | 'birthMonth' | 'birthYear' | 'avatar'
>;

export function nameProblem(name: string): string | null {
  if (isOver(name, NAME_LIMIT)) {
    return `Keep the name to ${NAME_LIMIT.characters} characters or fewer`;
  }
  return VISIBLE.test(name) ? null : 'Enter a name or nickname';
}

export function birthProblem(draft: ChildDraft, today: Day): string | null {
  if (draft.birthMonth === 0 || draft.birthYear === 0) {
    return 'Choose a birth month and year';
  }
  return yearsOld(draft, today) < 0
    ? "The birth date can't be in the future"
    : null;
}

export type EntryDraft = {rating: number | null; note: string; day: Day};

export const noteProblem = (note: string) =>
  isOver(note, NOTE_LIMIT)
    ? `Keep the note to ${NOTE_LIMIT.characters} characters or fewer`
    : null;

export const dayProblem = (day: Day, today: Day) =>
  day > today ? "The date can't be in the future" : null;

/** This time of day on that day, or noon where the clocks skipped it into the next. */
function timestampOn(day: Day, now: Date): string {
  const then = new Date(now);
  if (day !== dayOf(now)) {
    const {year, month, date} = partsOf(day);
    then.setFullYear(year, month - 1, date);
  }
  return timestampOf(dayOf(then) === day ? then : noonOf(day));
}

/** The fields of an entry that the form sets. An edit keeps its time unless the day moves. */
export const entryFields = (
  {rating, note, day}: EntryDraft,
  now: Date,
  before?: HistoryEntry,
) => ({
  completedAt:
    before && dayWrittenIn(before.completedAt) === day
      ? before.completedAt
      : timestampOn(day, now),
  rating,
  note: note.trim() || null,
});
