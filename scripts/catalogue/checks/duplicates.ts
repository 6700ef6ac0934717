// Each clash is reported on both sides, so a check of either file shows it.
import {groupBy} from '../../../utils/lists';
import {type Draft, passagesIn, problemsOf} from '../draft';
import {fold} from '../phrases';
import {fault, type Problem} from '../problem';
import {sentencesOf, wordsOf} from '../text';

const SHORTEST_OWN_SENTENCE = 6;
const OWN_PROSE = [
  'summary',
  'description',
  'benefits',
  'steps',
  'say',
  'easier',
  'harder',
  'olderChild',
];

/** The share of their telling words at which two sets of steps are one game. */
const SAME_GAME = 0.35;

const FILLER = new Set(
  `a an the and or but then so to of in on at by for with from into as it its is
  are be you your child they them their let have each one that this when if up`.split(
    /\s+/,
  ),
);

const tellingWords = (text: string) =>
  (
    fold(text)
      .replace(/'s\b/g, '')
      .match(/[a-z\d]+/g) ?? []
  )
    .filter(word => !FILLER.has(word))
    .map(word => word.replace(/(?<=...)(ing|ed|es|e|s)$/, ''));

type Use = {draft: Draft; field: string; text: string};

/** Pairs each use of a text with a use of it by another activity. */
function repeats(uses: Use[]): [Use, Use][] {
  const usesByText = groupBy(uses, ({text}) => fold(text).replace(/\W/g, ''));
  return [...usesByText.values()].flatMap(same =>
    same.flatMap((use): [Use, Use][] => {
      const other = same.find(({draft}) => draft !== use.draft);
      return other ? [[use, other]] : [];
    }),
  );
}

const ownTextsOf = (draft: Draft): Use[] => [
  {draft, field: 'title', text: draft.activity.title},
  ...passagesIn(draft, ...OWN_PROSE).flatMap(({field, text}) =>
    sentencesOf(text)
      .filter(sentence => wordsOf(sentence).length >= SHORTEST_OWN_SENTENCE)
      .map(sentence => ({draft, field, text: sentence})),
  ),
];

const reusedTexts = (drafts: Draft[]) =>
  repeats(drafts.flatMap(ownTextsOf)).flatMap(([{draft, field, text}, other]) =>
    problemsOf(draft, [
      fault(
        field,
        `"${text}" is also in ${other.draft.file}.`,
        'Write it afresh for one of them.',
      ),
    ]),
  );

function overlap(a: Set<string>, b: Set<string>): number {
  const shared = [...a].filter(word => b.has(word)).length;
  return shared / (a.size + b.size - shared);
}

function nearDuplicates(drafts: Draft[]): Problem[] {
  const games = drafts.map(draft => ({
    draft,
    words: new Set(draft.activity.steps.flatMap(tellingWords)),
  }));
  return games.flatMap(game =>
    games
      .filter(
        other =>
          other !== game && overlap(game.words, other.words) >= SAME_GAME,
      )
      .flatMap(other =>
        problemsOf(game.draft, [
          fault(
            'steps',
            `This is nearly the same game as ${other.draft.file}.`,
            'Keep one, and write a different game: a new theme is not enough.',
          ),
        ]),
      ),
  );
}

export const duplicateProblems = (drafts: Draft[]) => [
  ...nearDuplicates(drafts),
  ...reusedTexts(drafts),
];
