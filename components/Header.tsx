import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {PINNED_TEXT_SCALE, SPACE} from '../config/scales';
import type {Hue} from '../config/theme';
import {BackButton, type BackProps} from './HeaderButtons';
import {HeaderCurve} from './HeaderCurve';
import {Row, Stack} from './Layout';
import {Text} from './Text';
import {useTheme} from './useTheme';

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

/** What stays pinned above a `Hero`: the way back, and one action. */
export function HeroBar({hue, onBack, children}: PropsWithChildren<BackProps>) {
  return (
    <HeaderCurve flat hue={hue}>
      <Row wrap style={styles.ends}>
        <BackButton hue={hue} onBack={onBack} />
        {children}
      </Row>
    </HeaderCurve>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 46, alignContent: 'center'},
  ends: {justifyContent: 'space-between'},
  field: {marginTop: SPACE.md},
  title: {flexShrink: 1, marginRight: 'auto'},
});
