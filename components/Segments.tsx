import {StyleSheet} from 'react-native';
import {RADIUS, SPACE} from '../config/scales';
import {Emoji} from './Emoji';
import {Row} from './Layout';
import {Tap} from './Tap';
import {Text} from './Text';
import {useTheme} from './useTheme';

type Props<T> = {
  label: string;
  options: readonly {
    value: T;
    label: string;
    spoken?: string;
    emoji?: string;
  }[];
  value: T;
  onChange(value: T): void;
};

export function Segments<T>({label, options, value, onChange}: Props<T>) {
  const theme = useTheme();
  const raised = {
    backgroundColor: theme.raised,
    borderColor: theme.inputBorder,
    boxShadow: theme.cardShadow,
  };
  return (
    <Row
      wrap
      gap="xs"
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        {backgroundColor: theme.track, borderColor: theme.line},
      ]}>
      {options.map(option => {
        const on = option.value === value;
        return (
          <Tap
            key={option.label}
            role="radio"
            label={option.spoken ?? option.label}
            on={on}
            onPress={() => onChange(option.value)}
            style={[styles.segment, on && raised]}>
            {option.emoji && <Emoji size={14}>{option.emoji}</Emoji>}
            <Text kind="label" muted={!on}>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {padding: 3, borderWidth: 1, borderRadius: RADIUS.control},
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
