import {StyleSheet} from 'react-native';
import {RADIUS, SPACE} from '../config/scales';
import type {Hue} from '../config/theme';
import type {Action} from './Button';
import {Emoji} from './Emoji';
import {Icon} from './Icon';
import {Tap, type TapRole} from './Tap';
import {Text} from './Text';
import {useTheme} from './useTheme';

type Props = Action & {emoji?: string; role?: TapRole; on?: boolean; hue?: Hue};

export function Chip({
  label,
  spoken = label,
  emoji,
  role,
  on = false,
  hue = 'teal',
  onPress,
}: Props) {
  const theme = useTheme();
  const {fill, onFill} = theme.hues[hue];
  return (
    <Tap
      label={spoken}
      role={role}
      on={on}
      onPress={onPress}
      style={[
        styles.chip,
        on
          ? {backgroundColor: fill, borderColor: fill}
          : {backgroundColor: theme.card, borderColor: theme.line},
      ]}>
      {on ? (
        <Icon name="checkmark" color={onFill} size={18} />
      ) : (
        emoji && <Emoji size={15}>{emoji}</Emoji>
      )}
      <Text kind="label" color={on ? onFill : theme.text}>
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
