import {NOTE_LIMIT} from '../../config/limits';
import {clampNote, playAge} from '../../rules/age';
import {
  birthProblem,
  entryFields,
  lengthOf,
  nameProblem,
  noteProblem,
} from '../../rules/forms';
import {dayWrittenIn} from '../../utils/day';
import {TODAY} from './fixtures';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

function born(month) {
  const [birthYear, birthMonth] = month.split('-').map(Number);
  return {birthYear, birthMonth};
}

describe('age', () => {
  test.each([
    ['2023-12', '2027-01-07', 3],
    ['2024-02', '2027-01-31', 2],
    ['2024-02', '2027-02-01', 3],
    ['2026-01', '2027-01-01', 1],
    ['2019-02', '2027-01-31', 7],
  ])('born %s is, on %s, %i with no note', (month, date, age) => {
    expect(playAge(born(month), dayWrittenIn(date))).toBe(age);
    expect(clampNote(born(month), dayWrittenIn(date))).toBeNull();
  });

  test.each([
    ['2027-01', 1, '12 months and up'],
    ['2026-02', 1, '12 months and up'],
    ['2019-01', 7, 'up to age 7'],
  ])('born %s plays as %i, with a note', (month, age, note) => {
    expect(birthProblem(born(month), TODAY)).toBeNull();
    expect(playAge(born(month), TODAY)).toBe(age);
    expect(clampNote(born(month), TODAY)).toContain(note);
  });

  test.each([
    ['2027-02', /future/],
    ['2028-01', /future/],
    ['2024-0', /Choose/],
    ['0-5', /Choose/],
  ])('a birth date of %s is refused', (month, message) => {
    expect(birthProblem(born(month), TODAY)).toMatch(message);
  });
});

describe('a name', () => {
  test.each(['a', 'e\u0301', '李', 'कि', '🇸🇬', '👍🏽', FAMILY_EMOJI])(
    'holds 1 to 30 of %s, not counting spaces around them',
    character => {
      expect(nameProblem(character)).toBeNull();
      expect(nameProblem(` ${character.repeat(30)}\n`)).toBeNull();
      expect(nameProblem(character.repeat(31))).toMatch(/30 characters/);
    },
  );

  test.each(['', '   ', '\u00a0\t', '\u200b\u200d'])(
    'with nothing to see is refused: %j',
    name => expect(nameProblem(name)).toMatch(/Enter a name/),
  );
});

describe('a note', () => {
  const saved = note =>
    entryFields({rating: 4, note, day: TODAY}, new Date(2027, 0, 7)).note;

  test('of 279 letters and a family emoji is saved whole, at 280', () => {
    const note = 'a'.repeat(279) + FAMILY_EMOJI;
    expect(lengthOf(note, NOTE_LIMIT)).toBe(280);
    expect(noteProblem(note)).toBeNull();
    expect(saved(note)).toBe(note);
    expect(noteProblem(`${note}!`)).toMatch(/280 characters/);
  });

  test('has room for 280 of the longest emoji', () => {
    expect(noteProblem('👩🏽‍❤️‍💋‍👨🏿'.repeat(280))).toBeNull();
  });

  test('cannot hide a megabyte in one character', () => {
    expect(noteProblem('a' + '\u0301'.repeat(1e6))).toMatch(/280 characters/);
  });

  test('is trimmed, and is null when empty', () => {
    expect(saved('  So much\ngiggling ')).toBe('So much\ngiggling');
    expect(saved(' \n')).toBeNull();
  });
});
