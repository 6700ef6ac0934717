import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACE} from '../config/scales';
import type {Action} from './Button';
import {Icon} from './Icon';
import {Stack} from './Layout';
import {Tap} from './Tap';
import {Text} from './Text';
import {useTheme} from './useTheme';

type MarkProps = {on: boolean; round?: boolean; number?: number};

/** The box or circle that holds a tick, and a step's number until then. */
export function CheckMark({on, round, number}: MarkProps) {
  const {hues, inputBorder} = useTheme();
  const {fill, onFill} = hues.teal;
  return (
    <View
      aria-hidden
      style={[
        styles.mark,
        round && styles.round,
        on
          ? {backgroundColor: fill, borderColor: fill}
          : {borderColor: inputBorder},
      ]}>
      {on ? (
        <Icon name="checkmark" color={onFill} size={20} />
      ) : (
        <Text kind="label" allowFontScaling={false}>
          {number}
        </Text>
      )}
    </View>
  );
}

type Props = Action & {
  on: boolean;
  number?: number;
  detail?: string;
  /** A last line, in color. */
  note?: string;
};

export function CheckRow({label, on, number, detail, note, onPress}: Props) {
  const {teal} = useTheme().hues;
  const spoken = [number && `Step ${number}`, label, detail, note]
    .filter(Boolean)
    .join(', ');
  return (
    <Tap
      role="checkbox"
      label={spoken}
      on={on}
      onPress={onPress}
      style={styles.row}>
      <CheckMark on={on} round={number !== undefined} number={number} />
      <Stack fill style={styles.words}>
        <Text>{label}</Text>
        {detail ? (
          <Text kind="detail" muted>
            {detail}
          </Text>
        ) : null}
        {note && (
          <Text kind="caption" color={teal.text}>
            {note}
          </Text>
        )}
      </Stack>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  words: {paddingTop: 2},
  mark: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 8,
  },
  round: {borderRadius: RADIUS.round},
});
