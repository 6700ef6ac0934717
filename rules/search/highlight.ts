import {fold, wordsOf} from '../../utils/fold';
import type {Activity, Catalogue} from '../activity';

type Span = {start: number; end: number};

/** A folded word, with where in the original text each of its letters ends. */
type PlacedWord = {word: string; start: number; ends: number[]};

const EXCERPT_LENGTH = 70;
/** How much of the sentence an excerpt shows before its first hit. */
const EXCERPT_LEAD = 24;

function placeWords(text: string, offset: number): PlacedWord[] {
  const placed: PlacedWord[] = [];
  let current: PlacedWord | null = null;
  let start = offset;
  for (const character of text) {
    const end = start + character.length;
    const folded = fold(character);
    if (current && folded === '' && /\p{M}/u.test(character)) {
      // An accent stays with its letter.
      current.ends[current.ends.length - 1] = end;
    }
    for (const letter of folded) {
      if (wordsOf(letter).length === 0) {
        current = null;
        continue;
      }
      if (!current) {
        current = {word: '', start, ends: []};
        placed.push(current);
      }
      current.word += letter;
      current.ends.push(...letter.split('').map(() => end));
    }
    start = end;
  }
  return placed;
}

const longestTermIn = (word: string, terms: readonly string[]) =>
  terms.reduce(
    (longest, term) =>
      word.startsWith(term) ? Math.max(longest, term.length) : longest,
    0,
  );

function termsIn(text: string, terms: readonly string[]): string[] {
  const words = wordsOf(text);
  return terms.filter(term => words.some(word => word.startsWith(term)));
}

function spansOf(text: string, terms: readonly string[]): Span[] {
  const spans: Span[] = [];
  let offset = 0;
  for (const chunk of text.split(' ')) {
    // Placing goes letter by letter, so it is kept for the chunks with a hit.
    const placed = termsIn(chunk, terms).length
      ? placeWords(chunk, offset)
      : [];
    for (const {word, start, ends} of placed) {
      const length = longestTermIn(word, terms);
      if (length > 0) {
        spans.push({start, end: ends[length - 1]});
      }
    }
    offset += chunk.length + 1;
  }
  return spans;
}

/** Cuts a text into runs that join back into it, marking where a term begins a word. */
export function highlight(
  text: string,
  terms: readonly string[],
): {text: string; hit: boolean}[] {
  const runs = [];
  let done = 0;
  for (const {start, end} of terms.length > 0 ? spansOf(text, terms) : []) {
    runs.push({text: text.slice(done, start), hit: false});
    // One character, such as ½, can hold two words.
    runs.push({text: text.slice(Math.max(start, done), end), hit: true});
    done = end;
  }
  runs.push({text: text.slice(done), hit: false});
  return runs.filter(run => run.text !== '');
}

/** Whole words from around a span, with an ellipsis at each end that was cut. */
function clip(text: string, span: Span): string {
  const from = Math.min(
    span.start - EXCERPT_LEAD,
    text.length - EXCERPT_LENGTH,
  );
  const start =
    from <= 0 ? 0 : Math.min(text.indexOf(' ', from - 1) + 1, span.start);
  const limit = start + EXCERPT_LENGTH;
  const end =
    limit >= text.length
      ? text.length
      : Math.max(text.lastIndexOf(' ', limit), span.end);
  const piece = (start > 0 ? '…' : '') + text.slice(start, end);
  return end < text.length ? piece.replace(/[.,;:]?$/, '…') : piece;
}

function searchedTexts(activity: Activity, {materialById}: Catalogue) {
  const {description, skills, supplies, summary, keywords} = activity;
  const labelOf = (id: string) => materialById.get(id)?.label ?? '';
  return [
    description,
    ...skills,
    ...supplies.flatMap(supply => [supply.label, labelOf(supply.materialId)]),
    // Only a close match can owe its place to one of these.
    summary,
    ...keywords,
    ...supplies.flatMap(supply => supply.alternatives.map(labelOf)),
  ];
}

/** A short piece of an activity that shows why it matched, when its title doesn't. */
export function matchExcerpt(
  activity: Activity,
  terms: readonly string[],
  catalogue: Catalogue,
): string | null {
  const inTitle = termsIn(activity.title, terms);
  // The longest word says the most: "paint" rather than "a".
  const unexplained = terms
    .filter(term => !inTitle.includes(term))
    .sort((a, b) => b.length - a.length);
  if (unexplained.length === 0) {
    return null;
  }
  const texts = searchedTexts(activity, catalogue);
  const found = texts.map(text => termsIn(text, unexplained));
  for (const term of unexplained) {
    const text = texts.find((_, i) => found[i].includes(term));
    if (text) {
      return clip(text, spansOf(text, [term])[0]);
    }
  }
  return null;
}
