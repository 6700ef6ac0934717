import {wordsOf} from '../../utils/fold';
import type {Material} from '../activity';
import {CONDITIONS, type Condition} from './conditions';
import {forMinutes} from './quantities';
import {CONDITION_PHRASES} from './vocabulary/conditions';
import {EQUIVALENTS} from './vocabulary/equivalents';
import {ANYTHING, FILLERS, MINOR_WORDS, NEGATIONS} from './vocabulary/fillers';
import {LEFT_OUT, type LeftOut} from './vocabulary/leftOut';
import {listOf} from './vocabulary/list';
import {NUMBER_WORDS, SPANS, STAGES} from './vocabulary/quantities';
import {SUBJECTS} from './vocabulary/subjects';
import {SYNONYMS} from './vocabulary/synonyms';
import {THEMES, type Theme} from './vocabulary/themes';

/** `nearness` is what a hit on the theme's words is worth, beside one on the typed word. */
export type Sense = {theme: Theme; nearness: number};

export type Meaning =
  | {kind: 'filler' | 'minor' | 'anything' | 'negation'}
  | {kind: 'ages'; ages: number[]}
  | {kind: 'condition'; condition: Condition}
  | {kind: 'leftOut'; thing: LeftOut}
  | {kind: 'topic'; senses: Sense[]};

export type Lexicon = {
  phrases: string[];
  meaningOf(words: readonly string[]): Meaning | undefined;
  /** The words of a phrase that was typed as one, such as "teaparty". */
  spaced(word: string): string[];
};

type Define = (said: string, meaning: Meaning) => void;

const NEARNESS = {synonym: 1, theme: 0.8, material: 0.8, equivalent: 0.8};

const topic = (theme: Theme, nearness: number): Meaning => ({
  kind: 'topic',
  senses: [{theme, nearness}],
});

function defineConditions(define: Define) {
  for (const id of Object.keys(CONDITIONS) as (keyof typeof CONDITIONS)[]) {
    define(CONDITION_PHRASES[id], {
      kind: 'condition',
      condition: CONDITIONS[id],
    });
  }
  for (const {said, minutes, bound} of SPANS) {
    define(said, {kind: 'condition', condition: forMinutes(minutes, bound)});
  }
  STAGES.forEach(({said, ages}) => define(said, {kind: 'ages', ages}));
}

function defineTopics(define: Define, materials: readonly Material[]) {
  const alias = (words: string, said: string, nearness: number) =>
    define(said, topic({said, words}, nearness));
  const folded = (names: string[]) =>
    names.map(name => wordsOf(name).join(' ')).join(',');

  for (const theme of [...SUBJECTS, ...THEMES]) {
    define(theme.said, topic(theme, NEARNESS.theme));
  }
  for (const [words, said] of Object.entries(SYNONYMS)) {
    alias(words, said, NEARNESS.synonym);
  }
  for (const [word, value] of Object.entries(NUMBER_WORDS)) {
    alias(`${word},${value}`, `${word},${value}`, NEARNESS.synonym);
  }
  for (const {id, label, aka} of materials) {
    // A label of several words is one thing: "baking soda" is not about baking.
    const names = label.includes(' ') ? [label, ...aka] : aka;
    if (names.length > 0) {
      alias(folded([id, label]), folded(names), NEARNESS.material);
    }
  }
  for (const [words, said] of Object.entries(EQUIVALENTS)) {
    alias(words, said, NEARNESS.equivalent);
  }
}

/** Keys have no spaces, so "bed time" is "bedtime" and "roadtrip" is "road trip". */
const keyOf = (phrase: string) => phrase.replaceAll(' ', '');

const withoutPlural = (key: string) =>
  key.length > 3 && key.endsWith('s') ? key.slice(0, -1) : key;

const ARTICLES = ['a', 'an', 'the'];
const isArticle = (word: string) => ARTICLES.includes(word);

/** Joins the tables. A phrase keeps its first meaning, but may name several topics. */
export function createLexicon(materials: readonly Material[]): Lexicon {
  const phrases: string[] = [];
  const phraseByKey = new Map<string, string>();
  const meanings = new Map<string, Meaning>();
  const define: Define = (said, meaning) =>
    listOf(said).forEach(phrase => {
      phrases.push(phrase);
      const key = keyOf(phrase);
      const first = meanings.get(key);
      if (!first) {
        meanings.set(key, meaning);
        phraseByKey.set(key, phrase);
      } else if (
        first !== meaning &&
        first.kind === 'topic' &&
        meaning.kind === 'topic'
      ) {
        meanings.set(key, {
          kind: 'topic',
          senses: [...first.senses, ...meaning.senses],
        });
      }
    });

  LEFT_OUT.forEach(thing => define(thing.said, {kind: 'leftOut', thing}));
  defineConditions(define);
  define(NEGATIONS, {kind: 'negation'});
  define(ANYTHING, {kind: 'anything'});
  define(FILLERS, {kind: 'filler'});
  define(MINOR_WORDS, {kind: 'minor'});
  defineTopics(define, materials);

  function lookUp(words: readonly string[]) {
    const key = words.join('');
    return meanings.get(key) ?? meanings.get(withoutPlural(key));
  }
  const withOtherArticle = (words: readonly string[]) =>
    ARTICLES.map(article =>
      lookUp(words.map(word => (isArticle(word) ? article : word))),
    ).find(Boolean);

  return {
    phrases,
    spaced: word => phraseByKey.get(word)?.split(' ') ?? [word],
    meaningOf: words =>
      lookUp(words) ??
      (words.slice(1, -1).some(isArticle)
        ? withOtherArticle(words)
        : undefined),
  };
}

const LEFT_OUT_KEYS = new Set(
  LEFT_OUT.flatMap(({said}) => listOf(said).map(keyOf)),
);
const LONGEST_LEFT_OUT = 4;

/** A look cheap enough for every keystroke. Reading the whole query has the last word. */
export function mayNameLeftOut(words: readonly string[]): boolean {
  return words.some((_, start) => {
    let key = '';
    return words.slice(start, start + LONGEST_LEFT_OUT).some(word => {
      key += word;
      return LEFT_OUT_KEYS.has(key) || LEFT_OUT_KEYS.has(withoutPlural(key));
    });
  });
}
