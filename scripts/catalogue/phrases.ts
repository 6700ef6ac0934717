// The word lists under content/. docs/writing-activities.md gives their notation.

const JOIN = '[\\s-]*';
const SPACE = '[^\\w.!?]+';
/** The point in "1.5" does not end a sentence. */
const WORD = "[\\w']+(?:\\.\\d\\w*)?";
const GAP = `(?:${SPACE}${WORD}){0,4}?${SPACE}`;

const IRREGULAR_FORMS = new Map([
  ['go', ['going', 'goes']],
  ['lie', ['lying', 'lied', 'lies']],
  ['tie', ['tying', 'tied', 'ties']],
]);

/**
 * The form in which text is searched: lower case, without accents or invisible
 * characters, and with one kind of hyphen. Unlike the app's, it keeps apostrophes.
 */
export const fold = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/[\u2010-\u2013]/g, '-')
    .toLowerCase();

function pluralOf(word: string): string {
  if (/[^aeiou]y$/.test(word)) {
    return `${word.slice(0, -1)}ies`;
  }
  return /(s|x|o|ch|sh)$/.test(word)
    ? `${word}es`
    : word.replace(/fe?$/, 'ves');
}

/** What "-ing" and "-ed" are added to. Keeps "hopping" apart from "hoping". */
const verbStem = (word: string) =>
  /^[^aeiou]+[aeiou][^aeiouwxy]$/.test(word)
    ? word + word.slice(-1)
    : word.replace(/e$/, '');

function formsOf(word: string): string[] {
  const irregular = IRREGULAR_FORMS.get(word);
  if (irregular) {
    return [...irregular, word];
  }
  if (!/^[a-z]{3,}$/.test(word) || word === 'the') {
    return [word.replace(/[^\w']/g, '\\$&')];
  }
  const stem = verbStem(word);
  return [`${stem}ing`, `${stem}ed`, `${word}s`, pluralOf(word), word];
}

function patternOfPart(part: string, index: number): string {
  if (part === '...') {
    return GAP;
  }
  const choices = (part.match(/[^()/]+/g) ?? []).flatMap(formsOf);
  const pattern = `${index > 0 ? JOIN : ''}(?:${choices.join('|')})`;
  return part.startsWith('(') ? `(?:${pattern})?` : pattern;
}

const partsOf = (phrase: string) => phrase.trim().split(/[\s-]+/);

export type Match = {word: string; start: number; end: number};

/** Each takes text that has been through `fold`. */
export type Phrases = {
  findIn(text: string): Match[];
  occurIn(text: string): boolean;
  include(word: string): boolean;
};

/** Reads a list such as "bead, pom-pom, jump/climb on ... sofa". */
export function phrases(list: string): Phrases {
  const source = fold(list)
    .split(',')
    .filter(phrase => phrase.trim())
    .map(partsOf)
    .sort((a, b) => b.length - a.length)
    .map(parts => parts.map(patternOfPart).join(''))
    .join('|');
  const anywhere = new RegExp(`\\b(?:${source})\\b`, 'g');
  const occurIn = (text: string) => text.search(anywhere) >= 0;
  const findIn = (text: string) => {
    const matches: Match[] = [];
    for (let found; (found = anywhere.exec(text));) {
      matches.push({
        word: found[0],
        start: found.index,
        end: anywhere.lastIndex,
      });
    }
    return matches;
  };
  const include = (word: string) => findIn(word)[0]?.word === word;
  return {findIn, occurIn, include};
}
