import {useMemo, useState} from 'react';
import {Header} from '../components/Header';
import {Page} from '../components/Page';
import {SearchField} from '../components/SearchField';
import {Section} from '../components/Section';
import type {Activity} from '../rules/activity';
import {NO_FILTERS} from '../rules/filters';
import {historyOf} from '../rules/history';
import {fitsAges} from '../rules/together';
import {preferring, sumOf} from '../utils/lists';
import {useCatalogue} from './Contexts/ServicesContext';
import {useAges, useAudience} from './Contexts/SuggestionsContext';
import {useSearch} from './hooks/useSearch';
import type {ScreenProps} from './routes';
import {ActivityList, ListSize} from './sections/ActivityList';
import {SearchResults} from './sections/SearchResults';
import {CompleteSheet} from './sheets/CompleteSheet';

/** The whole catalogue: what they play most, then what fits them, then the rest. */
function useLikeliestFirst() {
  const {activities} = useCatalogue();
  const {players, history} = useAudience();
  const ages = useAges();
  return useMemo(() => {
    const plays = ({id}: Activity) =>
      sumOf(
        players,
        child => historyOf(child, history).byActivity.get(id)?.days.length ?? 0,
      );
    return preferring(activities, activity => fitsAges(activity, ages)).sort(
      (a, b) => plays(b) - plays(a),
    );
  }, [activities, players, history, ages]);
}

/** Records something already played, so Explore's filters don't apply. */
export function LogPlayScreen({navigation, route}: ScreenProps<'LogPlay'>) {
  const activities = useLikeliestFirst();
  const {outcome, field, clear} = useSearch(NO_FILTERS);
  const [played, setPlayed] = useState<Activity | null>(null);

  return (
    <Page>
      <Header
        hue="teal"
        title="Log play"
        field={<SearchField {...field} />}
        onBack={navigation.goBack}
      />
      {outcome ? (
        <SearchResults
          outcome={outcome}
          wayOut={{label: 'Show all', onPress: clear}}
          onOpen={setPlayed}
        />
      ) : (
        <ActivityList
          activities={activities}
          above={
            <Section
              title="What did you play?"
              aside={<ListSize activities={activities} />}
            />
          }
          onOpen={setPlayed}
        />
      )}
      {played && (
        <CompleteSheet
          activity={played}
          day={route.params.day}
          onClosed={saved => (saved ? navigation.goBack() : setPlayed(null))}
        />
      )}
    </Page>
  );
}
