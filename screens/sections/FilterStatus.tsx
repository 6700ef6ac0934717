import {LinkButton} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Row} from '../../components/Layout';
import {Text} from '../../components/Text';
import {useTheme} from '../../components/useTheme';
import {activeFilterCount} from '../../rules/filters';
import {counted} from '../../utils/phrases';
import {useFilters, useResetFilters} from '../Contexts/FiltersContext';

/** For screens that the filters narrow but that have no Filters button. */
export function FilterStatus() {
  const {pink} = useTheme().hues;
  const reset = useResetFilters();
  const count = activeFilterCount(useFilters());
  return (
    count > 0 && (
      <Row wrap>
        <Text kind="label" muted>{`${counted(count, 'filter')} on`}</Text>
        <LinkButton
          label="Reset"
          spoken="Reset filters"
          color={pink.text}
          onPress={reset}
        />
      </Row>
    )
  );
}

export function NothingMatchesFilters() {
  return (
    <EmptyState
      emoji="🧺"
      title="No activities match"
      detail="Those filters are a tight squeeze. Loosen one, or start again."
      action={{label: 'Clear filters', onPress: useResetFilters()}}
    />
  );
}
