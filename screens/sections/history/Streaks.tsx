import {memo} from 'react';
import {Stack} from '../../../components/Layout';
import {StatTiles} from '../../../components/StatTiles';
import {Text} from '../../../components/Text';
import type {ChildHistory} from '../../../rules/history';
import {streaksOf} from '../../../rules/streaks';
import type {Day} from '../../../utils/day';
import {counted} from '../../../utils/phrases';

export const Streaks = memo(
  ({past, today}: {past: ChildHistory; today: Day}) => {
    const {current, best, daysThisWeek} = streaksOf(past, today);
    return (
      <Stack gap="md">
        <StatTiles
          stats={[
            {hue: 'amber', emoji: '🔥', value: current, label: 'Day streak'},
            {hue: 'blue', emoji: '🏆', value: best, label: 'Best streak'},
            {hue: 'green', emoji: '🌱', value: past.total, label: 'Completed'},
          ]}
        />
        <Text kind="label" muted centered>
          {daysThisWeek > 0
            ? `${counted(daysThisWeek, 'day')} played this week`
            : 'Play whenever it suits you this week.'}
        </Text>
      </Stack>
    );
  },
);
