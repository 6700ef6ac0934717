import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACE} from '../config/scales';
import type {Hue} from '../config/theme';
import {counted} from '../utils/phrases';
import {Disc} from './Disc';
import {Row, Stack} from './Layout';
import {Bar} from './ProgressBar';
import {Text} from './Text';
import {useTheme} from './useTheme';

type Datum = {label: string; value: number; hue: Hue};
type Props = {data: readonly Datum[]};

const largest = (data: readonly Datum[]) =>
  Math.max(1, ...data.map(({value}) => value));

/** Makes a chart one picture to a screen reader, described in full. */
const describedBy = (
  data: readonly Datum[],
  describe: (datum: Datum) => string,
) =>
  ({
    accessible: true,
    role: 'img',
    'aria-label': data.map(describe).join('. '),
  }) as const;

export function BarChart({data}: Props) {
  return (
    <Stack
      gap="md"
      {...describedBy(
        data,
        ({label, value}) => `${label}: ${counted(value, 'time')}`,
      )}>
      {data.map(({label, value, hue}) => (
        <Stack key={label} gap="xs">
          <Row>
            <Text kind="label" fill>
              {label}
            </Text>
            <Text kind="label" muted>
              {value}
            </Text>
          </Row>
          <Bar share={value / largest(data)} hue={hue} />
        </Stack>
      ))}
    </Stack>
  );
}

const COLUMN_HEIGHT = 90;

/** Each label is the week's first day, such as "Jan 4". */
export function WeekChart({data}: Props) {
  const {hues, line} = useTheme();
  const small = {
    kind: 'caption',
    centered: true,
    maxFontSizeMultiplier: 1.15,
  } as const;
  return (
    <View
      style={styles.columns}
      {...describedBy(
        data,
        ({label, value}) => `Week of ${label}: ${counted(value, 'time')}`,
      )}>
      {data.map(({label, value, hue}) => (
        <Stack key={label} fill gap="xs">
          <Text {...small}>{value}</Text>
          <View
            style={[
              styles.column,
              {
                height: (value / largest(data)) * COLUMN_HEIGHT,
                backgroundColor: value > 0 ? hues[hue].bright : line,
              },
            ]}
          />
          <Text muted {...small}>
            {label.replace(' ', '\n')}
          </Text>
        </Stack>
      ))}
    </View>
  );
}

/** Values are percentages of one whole. */
export function ShareChart({data}: Props) {
  const {hues} = useTheme();
  return (
    <Stack
      gap="md"
      {...describedBy(data, ({label, value}) => `${label}: ${value}%`)}>
      <View style={styles.whole}>
        {data.map(({label, value, hue}) => (
          <View
            key={label}
            style={{width: `${value}%`, backgroundColor: hues[hue].bright}}
          />
        ))}
      </View>
      <Row wrap gap="md">
        {data.map(({label, value, hue}) => (
          <Row key={label} gap="xs">
            <Disc size={12} ground={hues[hue].bright} />
            <Text kind="detail">{`${label} ${value}%`}</Text>
          </Row>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', alignItems: 'flex-end'},
  column: {minHeight: 4, marginHorizontal: SPACE.xs, borderRadius: 8},
  whole: {
    flexDirection: 'row',
    height: 20,
    borderRadius: RADIUS.round,
    overflow: 'hidden',
  },
});
