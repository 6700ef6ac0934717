import type {Ref} from 'react';
import {StyleSheet, type View} from 'react-native';
import {PINNED_TEXT_SCALE, RADIUS, SPACE} from '../config/scales';
import type {Hue} from '../config/theme';
import {Icon, type IconName} from './Icon';
import {Tap} from './Tap';
import {Text} from './Text';
import {useTheme} from './useTheme';

export type Action = {
  label: string;
  /** What a screen reader hears, when the label alone would be unclear. */
  spoken?: string;
  onPress(): void;
};

type Props = Action & {
  ref?: Ref<View>;
  hue?: Hue;
  outline?: boolean;
  /** For hands that are busy or covered in paint. */
  big?: boolean;
  icon?: IconName;
  /** Its work is under way. */
  busy?: boolean;
  /** Its share of the spare room in a row of buttons. */
  grow?: number;
};

export function Button({
  ref,
  label,
  hue = 'teal',
  outline,
  big,
  icon,
  busy,
  grow,
  onPress,
}: Props) {
  const {fill, onFill, text} = useTheme().hues[hue];
  const color = outline ? text : onFill;
  return (
    <Tap
      ref={ref}
      label={label}
      onPress={onPress}
      style={[
        styles.button,
        big && styles.big,
        busy && styles.busy,
        grow ? {flexGrow: grow} : styles.alone,
        outline
          ? {borderColor: text}
          : {borderColor: fill, backgroundColor: fill},
      ]}>
      <Text
        kind={big ? 'section' : 'heading'}
        maxFontSizeMultiplier={big ? PINNED_TEXT_SCALE : undefined}
        color={color}
        centered>
        {label}
      </Text>
      {icon && <Icon name={icon} color={color} size={18} />}
    </Tap>
  );
}

type LinkProps = Action & {
  color: string;
  icon?: IconName;
};

/** A lesser action: colored words with no box. */
export function LinkButton({
  label,
  spoken = label,
  color,
  icon,
  onPress,
}: LinkProps) {
  return (
    <Tap label={spoken} onPress={onPress} style={styles.link}>
      {icon && <Icon name={icon} color={color} size={18} />}
      <Text kind="label" color={color}>
        {label}
      </Text>
    </Tap>
  );
}

type RoundProps = Action & {icon: IconName; color: string; ground?: string};

export function RoundButton({label, icon, color, ground, onPress}: RoundProps) {
  return (
    <Tap
      label={label}
      onPress={onPress}
      style={[styles.round, {backgroundColor: ground}]}>
      <Icon name={icon} color={color} />
    </Tap>
  );
}

const centeredRow = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
} as const;

const styles = StyleSheet.create({
  button: {
    ...centeredRow,
    gap: 6,
    minHeight: 56,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
  alone: {paddingHorizontal: SPACE.lg},
  busy: {opacity: 0.7},
  big: {minHeight: 76, borderRadius: RADIUS.section},
  link: {...centeredRow, gap: SPACE.xs, maxWidth: '100%'},
  round: {...centeredRow, width: 46, height: 46, borderRadius: RADIUS.round},
});
