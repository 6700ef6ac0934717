import type {ReactNode} from 'react';
import {ActivityCard} from '../../components/ActivityCard';
import {Announced} from '../../components/Announced';
import {LinkButton, type Action} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Grid, Row, Stack} from '../../components/Layout';
import {Section, SectionCard} from '../../components/Section';
import {Text} from '../../components/Text';
import {useCardColumns} from '../../components/useRoom';
import {useTheme} from '../../components/useTheme';
import {MAX_SEARCH_LENGTH} from '../../config/limits';
import type {Activity} from '../../rules/activity';
import {matchExcerpt} from '../../rules/search/highlight';
import type {SearchResult} from '../../rules/search/search';
import {isTooOldFor} from '../../rules/together';
import {counted} from '../../utils/phrases';
import {useCatalogue} from '../Contexts/ServicesContext';
import {useAges} from '../Contexts/SuggestionsContext';
import type {SearchOutcome} from '../hooks/useSearch';
import {ActivityList, ListSize} from './ActivityList';

const NO_MATCH = 'No activities match';
const NOTHING: SearchResult = {
  exact: [],
  terms: [],
  close: null,
  leftOut: null,
};

type Props = {
  outcome: SearchOutcome;
  above?: ReactNode;
  clearance?: number;
  /** Offered when nothing matches. */
  wayOut: Action;
  onOpen(activity: Activity): void;
};

type CloseProps = NonNullable<SearchResult['close']> & Pick<Props, 'onOpen'>;

function CloseMatches({activities, reading, terms, onOpen}: CloseProps) {
  const ages = useAges();
  const columns = useCardColumns();
  const size = (
    <Announced kind="label" muted>
      {counted(activities.length, 'idea')}
    </Announced>
  );
  return (
    <Section title="Close matches" aside={size}>
      <Stack gap="md">
        <Text muted>{`We read that as ${reading}`}</Text>
        <Grid columns={columns}>
          {activities.map(activity => (
            <ActivityCard
              key={activity.id}
              activity={activity}
              tooOld={isTooOldFor(activity, ages)}
              terms={terms}
              onOpen={onOpen}
            />
          ))}
        </Grid>
      </Stack>
    </Section>
  );
}

export function SearchResults({
  outcome,
  above,
  clearance,
  wayOut,
  onOpen,
}: Props) {
  const catalogue = useCatalogue();
  const {pink} = useTheme().hues;
  const {exact, terms, close, leftOut} =
    outcome === 'too-long' ? NOTHING : outcome;

  const advice =
    outcome === 'too-long'
      ? `That search is too long. Keep it to ${MAX_SEARCH_LENGTH} characters or fewer.`
      : 'Try fewer words, or name something you have, like “paper” or “socks”.';
  const noMatch = close ? (
    <Row wrap>
      <Text role="heading" kind="strong" muted>
        {NO_MATCH}
      </Text>
      <LinkButton color={pink.text} {...wayOut} />
    </Row>
  ) : (
    <>
      <ListSize activities={exact} />
      <EmptyState emoji="🔍" title={NO_MATCH} detail={advice} action={wayOut} />
    </>
  );

  return (
    <ActivityList
      activities={exact}
      clearance={clearance}
      showing={`${terms} ${exact.length}`}
      extrasFor={activity => ({
        terms,
        excerpt: matchExcerpt(activity, terms, catalogue),
      })}
      onOpen={onOpen}
      above={
        <>
          {above}
          {leftOut && (
            <SectionCard hue="amber" emoji="🛡️" title="Left out for safety">
              <Announced>{leftOut}</Announced>
            </SectionCard>
          )}
          {exact.length > 0 ? (
            <Section title="Results" aside={<ListSize activities={exact} />} />
          ) : (
            noMatch
          )}
        </>
      }
      below={close && <CloseMatches {...close} onOpen={onOpen} />}
    />
  );
}
