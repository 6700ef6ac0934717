import {type Draft, passagesIn} from '../draft';
import type {Lists} from '../lists';
import {scan, type WordFault, wordFault} from '../scan';
import {isDoneByChild} from './doer';

/** `harder` and `olderChild` are for older children, and may ask for more. */
const FOR_THE_YOUNGEST = ['title', 'summary', 'description', 'steps', 'easier'];

export const abilityFaults = (draft: Draft, lists: Lists): WordFault[] =>
  lists.abilities
    .filter(({minAge}) => draft.activity.ageMin < minAge)
    .flatMap(({ability, minAge, words, verbs, onlyIn}) => {
      const passages = passagesIn(
        draft,
        ...(onlyIn ? [onlyIn] : FOR_THE_YOUNGEST),
      );
      return [
        ...scan(passages, words, lists),
        ...scan(passages, verbs, lists).filter(isDoneByChild),
      ].map(hit =>
        wordFault(
          hit,
          `asks too much below age ${minAge} (${ability}).`,
          'Move it to harder, or raise ageMin.',
        ),
      );
    });
