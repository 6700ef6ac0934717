import type {ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {COLUMN_WIDTH, RADIUS, SPACE} from '../config/scales';
import {Problem} from './Announced';
import {Row, Stack} from './Layout';
import {useCrampedByKeyboard} from './useRoom';
import {useTheme} from './useTheme';

/** The page's side margins, clear of a notch in landscape. */
export function useGutters() {
  const {left, right} = useSafeAreaInsets();
  return {paddingLeft: left + SPACE.gutter, paddingRight: right + SPACE.gutter};
}

/** For whatever scrolls under a header: it starts below the curve and ends above the home bar. */
export function useScrollerProps(clearance = 0) {
  const {bottom} = useSafeAreaInsets();
  return {
    keyboardShouldPersistTaps: 'handled' as const,
    contentContainerStyle: [
      styles.content,
      {paddingBottom: bottom + SPACE.gutter + clearance},
    ],
  };
}

/** The root of a screen. It shrinks to stay clear of the keyboard. */
export function Page({children}: {children?: ReactNode}) {
  const {page} = useTheme();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, {backgroundColor: page}]}>
      {children}
    </KeyboardAvoidingView>
  );
}

type BodyProps = {
  hero?: ReactNode;
  /** Keeps to one readable column on a wide screen. */
  narrow?: boolean;
  children: ReactNode;
};

export function PageBody({hero, narrow, children}: BodyProps) {
  const gutters = useGutters();
  return (
    <ScrollView tabIndex={0} {...useScrollerProps()}>
      {hero}
      <Stack gap="lg" style={[styles.body, gutters, narrow && styles.narrow]}>
        {children}
      </Stack>
    </ScrollView>
  );
}

/** The screen's main actions, under the thumb. */
export function PageFooter({
  problem = null,
  children,
}: {
  problem?: string | null;
  children: ReactNode;
}) {
  const {card, line} = useTheme();
  const {bottom} = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        useGutters(),
        useCrampedByKeyboard() && styles.away,
        {
          backgroundColor: card,
          borderColor: line,
          paddingBottom: bottom + SPACE.md,
        },
      ]}>
      <Stack gap="sm" style={styles.narrow}>
        <Problem>{problem}</Problem>
        <Row wrap>{children}</Row>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1},
  content: {flexGrow: 1, paddingTop: RADIUS.header},
  body: {flexGrow: 1, paddingTop: SPACE.lg},
  narrow: {width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center'},
  away: {display: 'none'},
  footer: {paddingTop: SPACE.md, borderTopWidth: 1},
});
