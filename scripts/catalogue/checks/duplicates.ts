// Each clash is reported on both sides, so a check of either file shows it.
import {type Draft, passagesIn} from '../draft';
import {fold} from '../phrases';
import {type Fault, fault, type Problem} from '../problem';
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

const problemOf = ({file, activity}: Draft, found: Fault): Problem => ({
  ...found,
  file,
  subject: activity.title,
});

type Use = {draft: Draft; field: string; text: string};

/** Pairs each use of a text with a use of it by another activity. */
function repeats(uses: Use[]): [Use, Use][] {
  const usesByText = new Map<string, Use[]>();
  for (const use of uses) {
    const key = fold(use.text).replace(/\W/g, '');
    usesByText.set(key, [...(usesByText.get(key) ?? []), use]);
  }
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
  repeats(drafts.flatMap(ownTextsOf)).map(([{draft, field, text}, other]) =>
    problemOf(
      draft,
      fault(
        field,
        `"${text}" is also in ${other.draft.file}.`,
        'Write it afresh for one of them.',
      ),
    ),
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
      .map(other =>
        problemOf(
          game.draft,
          fault(
            'steps',
            `This is nearly the same game as ${other.draft.file}.`,
            'Keep one, and write a different game: a new theme is not enough.',
          ),
        ),
      ),
  );
}

export const duplicateProblems = (drafts: Draft[]) => [
  ...nearDuplicates(drafts),
  ...reusedTexts(drafts),
];
