import {useIsFocused} from '@react-navigation/native';
import {startTransition} from 'react';
import {Announced} from '../../components/Announced';
import {Button} from '../../components/Button';
import {Choices} from '../../components/Choices';
import {Field} from '../../components/Field';
import {Row} from '../../components/Layout';
import {RangeSlider} from '../../components/RangeSlider';
import {Sheet, useSheet} from '../../components/Sheet';
import {
  DIFFICULTY_LABELS,
  DURATION_LABELS,
  MESS_LABELS,
  PLAYER_LABELS,
  SETTING_LABELS,
} from '../../config/labels';
import {OLDEST_AGE, YOUNGEST_AGE} from '../../config/limits';
import {MOMENTS} from '../../config/moments';
import {DIFFICULTIES, MESS_LEVELS, SETTINGS} from '../../rules/activity';
import {
  DURATIONS,
  matcherFor,
  NO_FILTERS,
  PLAYER_COUNTS,
  type FilterState,
} from '../../rules/filters';
import {toggled} from '../../utils/lists';
import {activityCount, span} from '../../utils/phrases';
import {
  useFilters,
  useFilterState,
  useSetFilters,
} from '../Contexts/FiltersContext';
import {useServices} from '../Contexts/ServicesContext';
import {CupboardChips, MaterialsFilter} from './MaterialsFilter';

/** For a choice of one: picking what is already picked clears it. */
const orNone = <T,>(current: T | null, picked: T) =>
  current === picked ? null : picked;

type Props = {
  /** What is typed in search, which the count takes in. */
  query: string;
  onClosed(): void;
};

export function FiltersSheet({query, onClosed}: Props) {
  const sheet = useSheet();
  const focused = useIsFocused();
  const {catalogue, search} = useServices();
  const filters = useFilters();
  const setFilters = useSetFilters();
  const [draft, setDraft] = useFilterState(filters);

  const change = (fields: Partial<FilterState>) =>
    setDraft({...draft, ...fields});

  const reset = () => {
    setDraft(NO_FILTERS);
    setFilters(NO_FILTERS);
  };

  const apply = () => {
    startTransition(() => setFilters(draft));
    sheet.current?.hide();
  };

  // The sheet steps aside, keeping its draft, while the cupboard is being edited.
  if (!focused) {
    return null;
  }

  const allowed = matcherFor(draft);
  const matches =
    search.find(query, {allowed, fits: allowed})?.exact ??
    catalogue.activities.filter(allowed);
  const footer = (
    <>
      <Announced kind="label" muted centered>
        {activityCount(matches.length)}
      </Announced>
      <Row wrap>
        <Button outline grow={1} label="Reset" onPress={reset} />
        <Button grow={3} label="Apply" onPress={apply} />
      </Row>
    </>
  );

  return (
    <Sheet sheet={sheet} title="Filters" footer={footer} onClosed={onClosed}>
      <CupboardChips draft={draft} setDraft={setDraft} />
      {filters.moment && (
        <Choices
          label="Moment"
          options={[filters.moment]}
          labels={MOMENTS}
          chosen={[draft.moment]}
          onToggle={picked => change({moment: orNone(draft.moment, picked)})}
        />
      )}
      <Field label="Age range" aside={span(...draft.ageRange)}>
        <RangeSlider
          min={YOUNGEST_AGE}
          max={OLDEST_AGE}
          labels={['Youngest age', 'Oldest age']}
          value={draft.ageRange}
          onChange={ageRange => change({ageRange})}
        />
      </Field>
      <Choices
        label="Duration"
        aside="Minutes"
        options={DURATIONS}
        labels={DURATION_LABELS}
        chosen={draft.durations}
        onToggle={picked =>
          change({durations: toggled(draft.durations, picked)})
        }
      />
      <Choices
        label="Setting"
        hint="Either means it works both indoors and out."
        options={SETTINGS}
        labels={SETTING_LABELS}
        chosen={[draft.setting]}
        onToggle={picked => change({setting: orNone(draft.setting, picked)})}
      />
      <Choices
        label="Mess level"
        options={MESS_LEVELS}
        labels={MESS_LABELS}
        chosen={draft.mess}
        onToggle={picked => change({mess: toggled(draft.mess, picked)})}
      />
      <Choices
        label="Difficulty"
        options={DIFFICULTIES}
        labels={DIFFICULTY_LABELS}
        chosen={draft.difficulties}
        onToggle={picked =>
          change({difficulties: toggled(draft.difficulties, picked)})
        }
      />
      <Choices
        label="Players"
        hint="Count any adult who is playing too."
        options={PLAYER_COUNTS}
        labels={PLAYER_LABELS}
        chosen={[draft.players]}
        onToggle={picked => change({players: orNone(draft.players, picked)})}
      />
      <MaterialsFilter draft={draft} setDraft={setDraft} />
    </Sheet>
  );
}
