import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {Emoji} from '../components/Emoji';
import {EmptyState} from '../components/EmptyState';
import {Header} from '../components/Header';
import {Row} from '../components/Layout';
import {Page} from '../components/Page';
import {CATEGORIES, type CategoryName} from '../config/categories';
import {SPACE} from '../config/scales';
import type {Hue} from '../config/theme';
import type {Activity} from '../rules/activity';
import {activeFilterCount} from '../rules/filters';
import {newlyInRange} from '../rules/insights';
import {rankFor} from '../rules/ranking';
import {shortName} from '../utils/names';
import {useChild} from './Contexts/FamilyContext';
import {useFilters} from './Contexts/FiltersContext';
import {useCatalogue} from './Contexts/ServicesContext';
import {useAudience, useRows} from './Contexts/SuggestionsContext';
import {useOpenActivity, type ListSource, type ScreenProps} from './routes';
import {ActivityList, ListSize} from './sections/ActivityList';
import {ROW_TITLES, useShortageNote} from './sections/explore/rows';
import {FilterStatus, NothingMatchesFilters} from './sections/FilterStatus';

type List = {
  hue: Hue;
  title: string;
  below?: string;
  emoji?: string;
  activities: Activity[];
};

function categoryList(name: CategoryName, from: Activity[]): List {
  const {hue, emoji, blurb} = CATEGORIES[name];
  return {
    hue,
    emoji,
    title: name,
    below: blurb,
    activities: from.filter(({category}) => category === name),
  };
}

function useList(source: ListSource): List {
  const rows = useRows();
  const audience = useAudience();
  const {activities} = useCatalogue();
  const child = useChild('childId' in source ? source.childId : undefined);

  return useMemo(() => {
    const suited = child
      ? rankFor({...audience, players: [child]}, activities)
      : [];
    const below = child && `Right for ${shortName(child.name)}`;
    switch (source.kind) {
      case 'row':
        return {
          hue: 'pink',
          title: ROW_TITLES[source.row],
          activities: rows[source.row],
        };
      case 'category':
        return categoryList(source.category, rows.all);
      case 'untried':
        return {...categoryList(source.category, suited), below};
      case 'birthday':
        return {
          hue: 'pink',
          emoji: '🎂',
          title: 'New this year',
          below,
          activities: child ? newlyInRange(child, suited, audience.today) : [],
        };
    }
  }, [source, rows, audience, activities, child]);
}

/** A category, or the whole of one of Explore's rows. */
export function ActivityListScreen({
  navigation,
  route: {params: source},
}: ScreenProps<'ActivityList'>) {
  const open = useOpenActivity();
  const filters = useFilters();
  const shortageNote = useShortageNote();
  const {activities, emoji, ...header} = useList(source);

  const filtered = !('childId' in source) && activeFilterCount(filters) > 0;
  const namesShortages = source.kind === 'row' && source.row === 'nearlyThere';
  const empty = filtered ? (
    <NothingMatchesFilters />
  ) : (
    <EmptyState
      emoji="🌱"
      title="Nothing here for now"
      detail="There is plenty more to try elsewhere."
      action={{label: 'Go back', onPress: navigation.goBack}}
    />
  );

  return (
    <Page>
      <Header {...header} onBack={navigation.goBack}>
        {emoji && <Emoji size={40}>{emoji}</Emoji>}
      </Header>
      <ActivityList
        activities={activities}
        extrasFor={
          namesShortages
            ? activity => ({note: shortageNote(activity)})
            : undefined
        }
        onOpen={open}
        above={
          <Row wrap style={styles.status}>
            <ListSize activities={activities} />
            {filtered && <FilterStatus />}
          </Row>
        }
        below={activities.length === 0 && empty}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  status: {justifyContent: 'space-between', paddingBottom: SPACE.md},
});
