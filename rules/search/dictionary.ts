import {stem} from 'porter2';
import {SKILLS} from '../../config/categories';
import {remembered} from '../../utils/remembered';
import type {Catalogue} from '../activity';
import {listOf} from './vocabulary/list';
import {BOUNDS, UNITS} from './vocabulary/quantities';
import {
  FIELD,
  FIELD_BITS,
  FIELD_MASK,
  indexWords,
  type WordIndex,
} from './wordIndex';

/** For each activity that holds something, by position, the fields that do. */
export type Fields = ReadonlyMap<number, number>;

/** Every word that search knows, and where it stands. */
export type Dictionary = {
  /** Titles, keywords, labels and the tables' phrases: what a typo may have meant. */
  names: WordIndex;
  /** The known words with the same stem. */
  formsOf(word: string): readonly string[];
  /** Where all the words stand in one field, as written or in the plural. */
  fieldsWith(words: readonly string[]): Fields;
  /** The same, with any ending. */
  fieldsWithForms(words: readonly string[]): Fields;
};

/** The place of a word that is known, but found in no activity through this index. */
const NOWHERE = 0;

const indexNames = (
  {activities, materials, materialById}: Catalogue,
  phrases: readonly string[],
) =>
  indexWords(({addName, addProse}) => {
    activities.forEach((activity, position) => {
      const at = position << FIELD_BITS;
      addName(activity.title, NOWHERE);
      addProse(activity.summary, at | FIELD.summary);
      activity.keywords.forEach(keyword =>
        addName(keyword, at | FIELD.keyword),
      );
      activity.supplies.forEach(({alternatives}) =>
        alternatives.forEach(id =>
          addName(materialById.get(id)?.label ?? '', at | FIELD.alternative),
        ),
      );
    });
    phrases
      .concat(
        SKILLS,
        materials.map(({label}) => label),
        Object.values({...UNITS, ...BOUNDS}).flatMap(listOf),
      )
      .forEach(name => addName(name, NOWHERE));
  });

function inBoth(first: Fields, second: Fields): Fields {
  const both = new Map<number, number>();
  const [fewer, more] =
    first.size < second.size ? [first, second] : [second, first];
  fewer.forEach((fields, position) => {
    const shared = fields & (more.get(position) ?? 0);
    if (shared) {
      both.set(position, shared);
    }
  });
  return both;
}

export function createDictionary(
  catalogue: Catalogue,
  exactIndex: WordIndex,
  phrases: readonly string[],
): Dictionary {
  const names = indexNames(catalogue, phrases);
  const indexes = [exactIndex, names];
  const stemOf = remembered(stem);

  // A stem's forms all begin with nearly all of it, so only those few words are
  // ever stemmed, and building the index stems none.
  const formsOf = remembered(word => {
    const root = stemOf(word);
    if (root.length < 3) {
      return indexes.some(index => index.piecesWith(word).length > 0)
        ? [word]
        : [];
    }
    const prefix = root.replace(/[ei]$/, '');
    const near = indexes.flatMap(index => index.startingWith(prefix));
    return [...new Set(near.filter(other => stemOf(other) === root))];
  });

  function fieldsOfAny(words: readonly string[]): Fields {
    const found = new Map<number, number>();
    const pieces = words.flatMap(word =>
      indexes.flatMap(index => index.piecesWith(word)),
    );
    for (const {places} of pieces) {
      places.forEach(place => {
        const field = place & FIELD_MASK & ~FIELD.moment;
        if (field) {
          const position = place >> FIELD_BITS;
          found.set(position, field | (found.get(position) ?? 0));
        }
      });
    }
    return found;
  }
  const asWritten = remembered(word =>
    fieldsOfAny([word, `${word}s`, `${word}es`]),
  );
  const inAnyForm = remembered(word => fieldsOfAny(formsOf(word)));

  return {
    names,
    formsOf,
    fieldsWith: words => words.map(asWritten).reduce(inBoth),
    fieldsWithForms: words => words.map(inAnyForm).reduce(inBoth),
  };
}
