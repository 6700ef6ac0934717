import {memo} from 'react';
import {Banner} from '../../../components/Banner';
import {Hint} from '../../../components/EmptyState';
import {Section} from '../../../components/Section';
import {clampNote} from '../../../rules/age';
import {activeFilterCount} from '../../../rules/filters';
import {reasonFor} from '../../../rules/reasons';
import {useFilters} from '../../Contexts/FiltersContext';
import {useAudience, useRows} from '../../Contexts/SuggestionsContext';
import {useStack} from '../../routes';
import {FilterStatus} from '../FilterStatus';
import {ActivityShelf} from './ActivityShelf';

export const ForYou = memo(() => {
  const stack = useStack();
  const audience = useAudience();
  const {forYou} = useRows();
  const filtered = activeFilterCount(useFilters()) > 0;
  const {players, today} = audience;
  const ageNotes = new Set(
    players.flatMap(child => clampNote(child, today) ?? []),
  );

  return (
    <>
      <Section title="For You" aside={<FilterStatus />}>
        {forYou.length > 0 ? (
          <ActivityShelf
            activities={forYou}
            noteFor={activity => reasonFor(activity, audience)}
          />
        ) : (
          <Hint emoji="🌱">
            {filtered
              ? 'Nothing to suggest with these filters. Try loosening one.'
              : 'Nothing new to suggest today. All Activities is further down.'}
          </Hint>
        )}
      </Section>
      {[...ageNotes].map(note => (
        <Hint key={note} emoji="🎂">
          {note}
        </Hint>
      ))}
      {players.length === 0 && (
        <Banner
          hue="blue"
          emoji="🧒"
          title="Add a child"
          detail="Get picks that fit their age"
          onPress={() => stack.navigate('ChildForm')}
        />
      )}
    </>
  );
});
