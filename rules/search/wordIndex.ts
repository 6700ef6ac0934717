import {wordsOf} from '../../utils/fold';

/** The parts of an activity that search reads, one bit each. */
export const FIELD = {
  title: 1,
  description: 2,
  skill: 4,
  supply: 8,
  moment: 16,
  keyword: 32,
  summary: 64,
  alternative: 128,
};

/** A place is an activity's position in the catalogue, shifted, plus a field. */
export const FIELD_BITS = 8;
export const FIELD_MASK = (1 << FIELD_BITS) - 1;

export const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

/** A distinct run of text, and every place where it stands. */
export type Piece = {words: string[]; places: number[]};

export type WordIndex = {
  piecesWith(word: string): readonly Piece[];
  /** The words that begin with a prefix, in alphabetical order. */
  startingWith(prefix: string): string[];
};

type Collector = {
  /** Keeps a short text whole, such as a label that many activities share. */
  addName(text: string, place: number): void;
  addProse(text: string, place: number): void;
};

/** Folding is the costly step, so texts are gathered first and folded once each. */
function gather(fill: (collector: Collector) => void) {
  const placesByText = new Map<string, number[]>();
  const addName = (text: string, place: number) => {
    const places = placesByText.get(text);
    if (places) {
      places.push(place);
    } else {
      placesByText.set(text, [place]);
    }
  };
  const addProse = (text: string, place: number) => {
    const parts = text.split(' ');
    for (let i = 0; i < parts.length; i++) {
      addName(parts[i], place);
    }
  };
  fill({addName, addProse});
  return placesByText;
}

function firstAtOrAfter(sorted: readonly string[], word: string): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sorted[middle] < word) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

export function indexWords(fill: (collector: Collector) => void): WordIndex {
  const piecesByWord = new Map<string, Piece[]>();
  gather(fill).forEach((places, text) => {
    const piece = {words: wordsOf(text), places};
    for (let i = 0; i < piece.words.length; i++) {
      const pieces = piecesByWord.get(piece.words[i]);
      if (pieces) {
        pieces.push(piece);
      } else {
        piecesByWord.set(piece.words[i], [piece]);
      }
    }
  });
  const sorted = Array.from(piecesByWord.keys()).sort();

  return {
    piecesWith: word => piecesByWord.get(word) ?? [],
    startingWith: prefix =>
      sorted.slice(
        firstAtOrAfter(sorted, prefix),
        firstAtOrAfter(sorted, `${prefix}\uffff`),
      ),
  };
}
