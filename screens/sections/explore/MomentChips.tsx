import {memo} from 'react';
import {Chip} from '../../../components/Chip';
import {Stack} from '../../../components/Layout';
import {Shelf} from '../../../components/Shelf';
import {MOMENT_IDS, MOMENTS} from '../../../config/moments';
import {useFilters, useSetFilters} from '../../Contexts/FiltersContext';

export const MomentChips = memo(() => {
  const filters = useFilters();
  const setFilters = useSetFilters();
  return (
    <Stack role="group" aria-label="Moments">
      <Shelf gap="sm" leastWidth={95}>
        {MOMENT_IDS.map(moment => {
          const on = moment === filters.moment;
          return (
            <Chip
              key={moment}
              role="checkbox"
              hue="pink"
              on={on}
              onPress={() =>
                setFilters({...filters, moment: on ? null : moment})
              }
              {...MOMENTS[moment]}
            />
          );
        })}
      </Shelf>
    </Stack>
  );
});
