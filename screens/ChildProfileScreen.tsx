import {useMemo} from 'react';
import {Avatar} from '../components/Avatar';
import {Banner} from '../components/Banner';
import {ageLabel} from '../components/ChildRow';
import {Hint} from '../components/EmptyState';
import {HeaderTitle, HeroBar} from '../components/Header';
import {HeaderPill} from '../components/HeaderButtons';
import {Hero} from '../components/HeaderCurve';
import {Row} from '../components/Layout';
import {Page, PageBody} from '../components/Page';
import {StatTiles} from '../components/StatTiles';
import {clampNote, yearsOld} from '../rules/age';
import {historyOf} from '../rules/history';
import {insightsOf, newlyInRange} from '../rules/insights';
import type {Child} from '../rules/records';
import {dayFrom, formatDay, type Day} from '../utils/day';
import {useChild, useStore, useTroubles} from './Contexts/FamilyContext';
import {useCatalogue} from './Contexts/ServicesContext';
import {useAudience} from './Contexts/SuggestionsContext';
import {useToasts} from './Contexts/ToastContext';
import {useStack, type ScreenProps} from './routes';
import {DismissedList} from './sections/children/DismissedList';
import {InsightCards, NotYetTried} from './sections/children/InsightCards';
import {DeleteButton} from './sections/DeleteButton';

function Portrait({child, today}: {child: Child; today: Day}) {
  const born = formatDay(
    dayFrom(child.birthYear, child.birthMonth, 1),
    'MMMM yyyy',
  );
  return (
    <Hero hue="blue">
      <Row gap="lg">
        <Avatar name={child.name} avatar={child.avatar} size={76} />
        <HeaderTitle
          hue="blue"
          title={child.name}
          below={`${ageLabel(yearsOld(child, today))} · Born ${born}`}
        />
      </Row>
    </Hero>
  );
}

function Profile({child}: {child: Child}) {
  const stack = useStack();
  const store = useStore();
  const catalogue = useCatalogue();
  const {say} = useToasts();
  const {history, today} = useAudience();
  const past = historyOf(child, history);
  const insights = useMemo(
    () => insightsOf(past, catalogue, today),
    [past, catalogue, today],
  );
  const ageNote = clampNote(child, today);
  const damaged = useTroubles().some(({kind}) => kind === 'damaged');
  const childId = child.id;

  const leave = () => {
    say('Profile deleted');
    stack.goBack();
  };

  return (
    <PageBody hero={<Portrait child={child} today={today} />}>
      {newlyInRange(child, catalogue.activities, today).length > 0 && (
        <Banner
          hue="pink"
          emoji="🎂"
          title="Happy birthday month!"
          detail={`See what's new at age ${yearsOld(child, today)}`}
          onPress={() =>
            stack.navigate('ActivityList', {kind: 'birthday', childId})
          }
        />
      )}
      {ageNote && <Hint emoji="🎂">{ageNote}</Hint>}
      <StatTiles
        stats={[
          {hue: 'green', emoji: '🌱', value: past.total, label: 'Completed'},
          {
            hue: 'amber',
            emoji: '⭐',
            value: insights.averageRating?.toFixed(1) ?? '–',
            label: 'Average rating',
          },
          {
            hue: 'blue',
            emoji: '📅',
            value: past.byDay.size,
            label: 'Days played',
          },
        ]}
      />
      {past.total > 0 ? (
        <InsightCards childId={childId} insights={insights} />
      ) : (
        <>
          <Hint emoji="📊">Insights will grow here as you play together.</Hint>
          <NotYetTried childId={childId} insights={insights} />
        </>
      )}
      <DismissedList child={child} />
      <DeleteButton
        label="Delete profile"
        question={`Delete ${child.name}?`}
        consequence={`Their profile and all of their history will be removed from this phone.${damaged ? ' So will the damaged records, since those could name them.' : ''}`}
        confirmLabel="Delete"
        erase={() => store.deleteChild(childId)}
        onErased={leave}
      />
    </PageBody>
  );
}

export function ChildProfileScreen({
  navigation,
  route: {params},
}: ScreenProps<'ChildProfile'>) {
  // Missing for the moment between deleting the child and leaving the screen.
  const child = useChild(params.childId);
  return (
    <Page>
      <HeroBar hue="blue" onBack={navigation.goBack}>
        <HeaderPill
          hue="blue"
          icon="pencil"
          label="Edit profile"
          onPress={() => navigation.navigate('ChildForm', params)}
        />
      </HeroBar>
      {child && <Profile child={child} />}
    </Page>
  );
}
