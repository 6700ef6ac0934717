import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../config/scales';
import type {Hue} from '../config/theme';
import {Row, Stack} from './Layout';
import {Text} from './Text';
import {useTheme} from './useTheme';

/** `share` runs from 0 to 1. */
export function Bar({share, hue}: {share: number; hue: Hue}) {
  const {line, hues} = useTheme();
  return (
    <View style={[styles.bar, {backgroundColor: line}]}>
      <View
        style={[
          styles.bar,
          {width: `${share * 100}%`, backgroundColor: hues[hue].bright},
        ]}
      />
    </View>
  );
}

type Props = {label: string; done: number; total: number};

export function ProgressBar({label, done, total}: Props) {
  return (
    <Row
      gap="md"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      aria-valuetext={`${done} of ${total}`}>
      <Stack fill>
        <Bar share={done / total} hue="teal" />
      </Stack>
      <Text kind="label" muted>{`${done} / ${total}`}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {height: 8, borderRadius: RADIUS.round},
});
