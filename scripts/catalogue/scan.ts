import type {Passage} from './draft';
import type {Lists} from './lists';
import type {Match, Phrases} from './phrases';
import {type Fault, fault} from './problem';

export type Hit = Match & {passage: Passage};

/** A fault raised by a word, which may be a false hit. */
export type WordFault = Fault & {word: string; excusable: boolean};

export const wordFault = (
  {passage, word}: Hit,
  what: string,
  cure: string,
  excusable = true,
): WordFault => ({
  ...fault(passage.field, `"${word}" ${what}`, cure),
  word,
  excusable,
});

/** Whether the hit fills the blank of a phrase such as "belly _". */
export const fillsBlank = (
  {passage: {folded}, start, end}: Hit,
  blanks: Phrases,
) => blanks.occurIn(`${folded.slice(0, start)}_${folded.slice(end)}`);

const isInnocent = (hit: Hit, {innocent}: Lists) =>
  innocent.some(
    ({words, phrases, onlyIn = hit.passage.key}) =>
      onlyIn === hit.passage.key &&
      words.include(hit.word) &&
      fillsBlank(hit, phrases),
  );

/** Every use of the words, outside the innocent phrases. */
export const scan = (
  passages: Passage[],
  words: Phrases | undefined,
  lists: Lists,
): Hit[] =>
  passages
    .flatMap(
      passage =>
        words?.findIn(passage.folded).map(match => ({...match, passage})) ?? [],
    )
    .filter(hit => !isInnocent(hit, lists));

const isPartOf = (part: Hit, whole: Hit) =>
  part.passage === whole.passage &&
  part.word !== whole.word &&
  whole.start <= part.start &&
  part.end <= whole.end;

/** The materials named in the passages. A "paper towel" is not paper or a towel. */
export function scanMaterials(passages: Passage[], lists: Lists) {
  const hits = lists.materialWords.flatMap(({words, materials}) =>
    scan(passages, words, lists).map(hit => ({...hit, materials})),
  );
  return hits.filter(hit => !hits.some(other => isPartOf(hit, other)));
}

/** Whether the word, in its usual meaning, is one of these materials. */
export const namesAnyOf = (word: string, materialIds: string[], lists: Lists) =>
  lists.materialWords.some(
    ({words, materials}) =>
      materialIds.includes(materials[0]) && words.include(word),
  );
