import type {Day} from '../utils/day';
import {groupBy, preferring} from '../utils/lists';
import type {Activity, Catalogue} from './activity';
import {lasts, matcherFor, type FilterState} from './filters';
import {hasRested, HIGH_RATING, historyOf, type ChildHistory} from './history';
import type {Audience} from './ranking';
import {oneThingShort} from './supplies';
import {agesOf, fitsAges} from './together';

const FOR_YOU_SIZE = 6;
const REST_DAYS = 14;

/** Every list on Explore, narrowed by the filters. */
export type ExploreRows = {
  /** All that may be suggested, best first. The dice and plans draw on it. */
  eligible: Activity[];
  forYou: Activity[];
  playAgain: Activity[];
  quick: Activity[];
  favorites: Activity[];
  favoritesHidden: number;
  nearlyThere: Activity[];
  /** What fits the players comes first. */
  all: Activity[];
};

/** The first of each category, then the second of each, and so on. */
const categoriesInTurn = (activities: readonly Activity[]) =>
  [...groupBy(activities, ({category}) => category).values()]
    .flatMap(group =>
      group.slice(0, FOR_YOU_SIZE).map((activity, turn) => ({activity, turn})),
    )
    .sort((a, b) => a.turn - b.turn)
    .map(({activity}) => activity);

function forYou(eligible: readonly Activity[], {players, favorites}: Audience) {
  const isUnpinned = ({id}: Activity) => !favorites.has(id);
  const picks =
    players.length > 0
      ? eligible.slice(0, FOR_YOU_SIZE + favorites.size).filter(isUnpinned)
      : categoriesInTurn(eligible.filter(isUnpinned));
  return picks.slice(0, FOR_YOU_SIZE);
}

/** Everyone who has rated it last gave it 4 or 5, and nobody has played it lately. */
function isWorthRepeating(
  {id}: Activity,
  pasts: readonly ChildHistory[],
  today: Day,
): boolean {
  let loved = false;
  for (const {byActivity} of pasts) {
    const tally = byActivity.get(id);
    if (tally) {
      const rating = tally.lastRated?.rating;
      if (
        (rating && rating < HIGH_RATING) ||
        !hasRested(tally, REST_DAYS, today)
      ) {
        return false;
      }
      loved ||= Boolean(rating);
    }
  }
  return loved;
}

function nearlyThere(
  ranked: readonly Activity[],
  filters: FilterState,
): Activity[] {
  if (!filters.onlyWithMaterials) {
    return [];
  }
  const owned = new Set(filters.materialIds);
  return ranked
    .filter(matcherFor({...filters, onlyWithMaterials: false}))
    .filter(activity => oneThingShort(activity, owned) !== null);
}

export function exploreRows(
  catalogue: Catalogue,
  ranked: readonly Activity[],
  audience: Audience,
  filters: FilterState,
): ExploreRows {
  const {players, history, today} = audience;
  const matches = matcherFor(filters);
  const ages = agesOf(players, today);
  const pasts = players.map(child => historyOf(child, history));
  const eligible = ranked.filter(matches);
  const pinned = [...audience.favorites].flatMap(
    id => catalogue.activityById.get(id) ?? [],
  );
  const favorites = pinned.filter(matches);
  return {
    eligible,
    forYou: forYou(eligible, audience),
    playAgain: eligible.filter(activity =>
      isWorthRepeating(activity, pasts, today),
    ),
    quick: eligible.filter(activity => lasts(activity, '0-10')),
    favorites,
    favoritesHidden: pinned.length - favorites.length,
    nearlyThere: nearlyThere(ranked, filters),
    all: preferring(catalogue.activities.filter(matches), activity =>
      fitsAges(activity, ages),
    ),
  };
}
