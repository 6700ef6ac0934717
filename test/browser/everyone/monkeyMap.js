/** A heading or a control that marks each screen and sheet. The first one on screen counts. */
const PLACES = [
  'Welcome to Playsprig',
  'For You',
  'Results',
  'No activities match',
  'Apply',
  "Who's playing?",
  'Roll again',
  'Your plan',
  'Start playing',
  'Before you start',
  'Next step',
  'Edit entry',
  'Note',
  'Previous month',
  'What did you play?',
  'About your child',
  'Delete profile',
  'Privacy',
  'Pantry',
  'About Playsprig',
  'Discard',
  'Cancel',
];

const placeOf = ({headings, controls}) =>
  PLACES.find(
    mark =>
      headings.includes(mark) || controls.some(({label}) => label === mark),
  ) ??
  headings[0] ??
  'elsewhere';

const LOOKAHEAD = 3;

/** What the monkey has learned of the app: where it has been, and where each kind of control led. */
export function createMap() {
  const visits = new Map();
  const exits = new Map();
  let taken;

  /** The fewest visits to any place nearby, with a few added for each step away. */
  const staleness = (place, steps = LOOKAHEAD) =>
    Math.min(
      visits.get(place) ?? 0,
      ...[...new Set(steps > 0 ? exits.get(place)?.values() : [])].map(
        next => staleness(next, steps - 1) + 3,
      ),
    );

  return {
    arrive(view) {
      const place = placeOf(view);
      visits.set(place, (visits.get(place) ?? 0) + 1);
      exits.set(place, exits.get(place) ?? new Map());
      exits.get(taken?.place)?.set(taken.kind, place);
      taken = undefined;
      return place;
    },

    /** Takes whichever of these kinds is untried, or leads toward the least visited place. */
    take(place, kinds) {
      const stalenessOf = kind => staleness(exits.get(place).get(kind));
      const [kind] = kinds.sort((a, b) => stalenessOf(a) - stalenessOf(b));
      taken = {place, kind};
      return kind;
    },

    placesMissed: () => PLACES.filter(place => !visits.has(place)),
  };
}
