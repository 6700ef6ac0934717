import {StyleSheet} from 'react-native';
import {RADIUS, SPACE} from '../config/scales';
import type {Hue} from '../config/theme';
import {Emoji} from './Emoji';
import {Grid, Stack} from './Layout';
import {Text} from './Text';
import {useColumns} from './useRoom';
import {useTheme} from './useTheme';

type Stat = {hue: Hue; emoji: string; value: number | string; label: string};

export function StatTiles({stats}: {stats: Stat[]}) {
  const {hues} = useTheme();
  const fitAcross = useColumns(75) >= stats.length;
  return (
    <Grid columns={fitAcross ? stats.length : 1}>
      {stats.map(({hue, emoji, value, label}) => (
        <Stack
          key={label}
          centered
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[
            styles.tile,
            !fitAcross && styles.stacked,
            {backgroundColor: hues[hue].tint},
          ]}>
          <Emoji size={24}>{emoji}</Emoji>
          <Text kind="value" style={styles.value}>
            {value}
          </Text>
          <Text kind="caption" centered={fitAcross}>
            {label}
          </Text>
        </Stack>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  value: {flexShrink: 0},
  stacked: {flexDirection: 'row', gap: SPACE.md, paddingHorizontal: SPACE.lg},
  tile: {
    flexGrow: 1,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.section,
  },
});
