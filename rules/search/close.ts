import type {Activity, Catalogue} from '../activity';
import {createDictionary} from './dictionary';
import {createLexicon} from './lexicon';
import {rank} from './rank';
import {createReader} from './read';
import type {SearchResult, SearchScope} from './search';
import {matchTopic, type Match, type Topic} from './topics';
import type {WordIndex} from './wordIndex';

export type CloseSearch = (
  query: string,
  scope: SearchScope,
  exact: readonly Activity[],
) => Pick<SearchResult, 'close' | 'leftOut'>;

const scoresOf = (matches: Match[]) => matches.map(({scores}) => scores);
const distinct = (texts: string[]) => [...new Set(texts)];

/** Names that stood side by side in the query share their quote marks. */
function quoted(names: readonly string[], query: string): string[] {
  const runs: string[] = [];
  for (const name of names) {
    const follows =
      runs.length > 0 && query.includes(`${runs[runs.length - 1]} ${name}`);
    runs.push(follows ? `${runs.pop()} ${name}` : name);
  }
  return runs.map(run => `“${run}”`);
}

/** "Paint" already highlights "painting". */
const shortest = (terms: string[]) =>
  terms.filter(
    term => !terms.some(other => other !== term && term.startsWith(other)),
  );

export function createCloseSearch(
  catalogue: Catalogue,
  exactIndex: WordIndex,
): CloseSearch {
  const {activities, materials} = catalogue;
  const lexicon = createLexicon(materials);
  const dictionary = createDictionary(catalogue, exactIndex, lexicon.phrases);
  const read = createReader(dictionary, lexicon);
  const match = (topic: Topic) => matchTopic(topic, activities, dictionary);
  const isTelling = (word: string) =>
    word.length > 2 && lexicon.meaningOf([word])?.kind !== 'filler';

  return (query, scope, exact) => {
    const wishes = read(query);
    if (!wishes) {
      return {close: null, leftOut: null};
    }
    const leftOut = wishes.leftOut?.why ?? null;
    const topics = wishes.topics.map(match);
    const criteria = {
      topics: scoresOf(topics),
      without: scoresOf(wishes.without.map(match)),
      hints: scoresOf(wishes.hints.map(match)),
      conditions: wishes.conditions,
      acceptsMentions: !wishes.doubtful,
      onlyFitting: leftOut !== null,
    };
    const {positions, conditions} = rank(activities, criteria, scope, exact);
    if (positions.length === 0) {
      return {close: null, leftOut};
    }

    // The reading names only what the group really answers.
    const answered = topics.filter(({scores}) =>
      positions.some(position => scores.has(position)),
    );
    const reading = distinct([
      ...quoted(
        answered.map(topic => topic.nameFor(positions)),
        wishes.text,
      ),
      ...wishes.without.map(({words}) => `no ${words.join(' ')}`),
      ...conditions.map(({label}) => label),
    ]).join(' · ');
    const terms = answered
      .flatMap(topic => topic.termsFor(positions))
      .filter(isTelling)
      .flatMap(dictionary.formsOf);
    return {
      close: {
        activities: positions.map(position => activities[position]),
        reading,
        terms: shortest(distinct(terms)),
      },
      leftOut,
    };
  };
}
