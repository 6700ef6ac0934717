import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {PINNED_TEXT_SCALE, SPACE} from '../config/scales';
import type {Hue} from '../config/theme';
import {RoundButton, type Action} from './Button';
import {Icon, type IconName} from './Icon';
import {Tap} from './Tap';
import {Text} from './Text';
import {useTheme} from './useTheme';

export type BackProps = {hue: Hue; onBack(): void};

export function BackButton({hue, onBack}: BackProps) {
  const {onHeader, headerPill} = useTheme().hues[hue];
  return (
    <RoundButton
      icon="arrow-back"
      label="Back"
      color={onHeader}
      ground={headerPill}
      onPress={onBack}
    />
  );
}

type PillProps = Action & {
  hue: Hue;
  before?: ReactNode;
  icon: IconName;
};

/** A header button with words. */
export function HeaderPill({
  hue,
  label,
  spoken = label,
  before,
  icon,
  onPress,
}: PillProps) {
  const {onHeader, headerPill} = useTheme().hues[hue];
  return (
    <Tap
      label={spoken}
      onPress={onPress}
      style={[styles.pill, {backgroundColor: headerPill}]}>
      {before}
      <Text
        kind="label"
        color={onHeader}
        maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
        {label}
      </Text>
      <Icon name={icon} color={onHeader} size={18} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: 23,
  },
});
