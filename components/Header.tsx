import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {PINNED_TEXT_SCALE, RADIUS, SPACE} from '../config/scales';
import {INK, type Hue} from '../config/theme';
import {RoundButton, type Action} from './Button';
import {Icon, type IconName} from './Icon';
import {Row, Stack} from './Layout';
import {useGutters} from './Page';
import {Tap} from './Tap';
import {Text} from './Text';
import {useTheme} from './useTheme';

type CurveProps = {hue: Hue; children?: ReactNode};

function useCurve(hue: Hue) {
  const {header} = useTheme().hues[hue];
  return {
    shape: [styles.curve, useGutters(), {backgroundColor: header}],
    shadow: {boxShadow: `0 4px 10px ${header}4D`},
  };
}

/** The colored curve pinned to the top of a screen. Make it `flat` above a `Hero`. */
export function HeaderCurve({
  hue,
  flat,
  children,
}: CurveProps & {flat?: boolean}) {
  const {onHeader} = useTheme().hues[hue];
  const {shape, shadow} = useCurve(hue);
  const {top} = useSafeAreaInsets();
  const focused = useIsFocused();
  return (
    <View
      style={[
        shape,
        !flat && shadow,
        styles.pinned,
        {paddingTop: top + SPACE.lg},
      ]}>
      {focused && (
        <StatusBar
          barStyle={onHeader === INK ? 'dark-content' : 'light-content'}
        />
      )}
      {children}
    </View>
  );
}

/** Carries the header's color on down the page, and scrolls away under it. */
export function Hero({hue, children}: CurveProps) {
  const {shape, shadow} = useCurve(hue);
  return <View style={[shape, shadow, styles.hero]}>{children}</View>;
}

type BackProps = {hue: Hue; onBack(): void};

function BackButton({hue, onBack}: BackProps) {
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

/** What stays pinned above a `Hero`: the way back, and one action. */
export function HeroBar({hue, onBack, children}: BackProps & CurveProps) {
  return (
    <HeaderCurve flat hue={hue}>
      <Row wrap style={styles.ends}>
        <BackButton hue={hue} onBack={onBack} />
        {children}
      </Row>
    </HeaderCurve>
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

type TitleProps = {
  hue: Hue;
  title: string;
  above?: string;
  below?: string;
  small?: boolean;
};

export function HeaderTitle({hue, title, above, below, small}: TitleProps) {
  const onHeader = {
    color: useTheme().hues[hue].onHeader,
    maxFontSizeMultiplier: PINNED_TEXT_SCALE,
  };
  return (
    <Stack style={styles.title}>
      {above && <Text {...onHeader}>{above}</Text>}
      <Text role="heading" kind={small ? 'value' : 'title'} {...onHeader}>
        {title}
      </Text>
      {below && (
        <Text kind="label" {...onHeader}>
          {below}
        </Text>
      )}
    </Stack>
  );
}

type HeaderProps = Pick<TitleProps, 'hue' | 'title' | 'below'> & {
  onBack?(): void;
  /** A second line, under the title. */
  field?: ReactNode;
  children?: ReactNode;
};

export function Header({hue, onBack, field, children, ...title}: HeaderProps) {
  return (
    <HeaderCurve hue={hue}>
      <Row gap="md" wrap={!onBack} style={styles.row}>
        {onBack && <BackButton hue={hue} onBack={onBack} />}
        <HeaderTitle hue={hue} small={Boolean(onBack)} {...title} />
        {children}
      </Row>
      {field && <Row style={styles.field}>{field}</Row>}
    </HeaderCurve>
  );
}

/** Keeps the hero's color behind a list that is pulled down past its top. */
const OVERSCROLL = 600;

const styles = StyleSheet.create({
  curve: {
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
  },
  // What follows starts under the curve, so that it shows through the corners as it scrolls.
  pinned: {zIndex: 1, marginBottom: -RADIUS.header, paddingBottom: SPACE.lg},
  hero: {
    marginTop: -OVERSCROLL,
    paddingTop: OVERSCROLL,
    paddingBottom: SPACE.gutter,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: 23,
  },
  row: {minHeight: 46, alignContent: 'center'},
  ends: {justifyContent: 'space-between'},
  field: {marginTop: SPACE.md},
  title: {flexShrink: 1, marginRight: 'auto'},
});
