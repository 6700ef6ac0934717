import {
  useEffect,
  useReducer,
  useRef,
  type ComponentRef,
  type ReactNode,
  type RefObject,
} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import ActionSheet, {
  ScrollView,
  type ActionSheetRef,
} from 'react-native-actions-sheet';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {COLUMN_WIDTH, PINNED_TEXT_SCALE, RADIUS, SPACE} from '../config/scales';
import {RoundButton} from './Button';
import {Row, Stack} from './Layout';
import {Text} from './Text';
import {useRenderNow} from './useRenderNow';
import {useCrampedByKeyboard} from './useRoom';
import {useTheme} from './useTheme';

/** The share of the screen that the scrolling part may take, so the page still shows above. */
const TALLEST = 0.72;

/** Its owner closes a sheet with `sheet.current.hide()`. */
export const useSheet = () => useRef<ActionSheetRef>(null);

type Props = {
  sheet: RefObject<ActionSheetRef | null>;
  title: string;
  subtitle?: string;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  /** Asked before Close, the backdrop, a swipe down or Android's Back closes it. */
  mayClose?(): boolean;
  onClosed(): void;
  children: ReactNode;
};

/** A bottom sheet that opens when it is rendered. */
export function Sheet({
  sheet,
  title,
  subtitle,
  footer,
  mayClose = () => true,
  onClosed,
  children,
}: Props) {
  const {card, line, track, text} = useTheme();
  const cramped = useCrampedByKeyboard();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const renderNow = useRenderNow();
  const {height} = useSafeAreaFrame();
  // The library keeps the first handlers it is given.
  const latest = useRef({mayClose, onClosed});
  // It also places the sheet only when the sheet's own size changes, so a turn of the screen nudges that.
  const [nudged, nudge] = useReducer(was => !was, false);

  useEffect(() => {
    latest.current = {mayClose, onClosed};
  });
  useEffect(() => sheet.current?.show(), [sheet]);

  const close = () => mayClose() && sheet.current?.hide();

  // A save sets the screens behind catching up, and the sheet would block taps until they had.
  const closed = () => {
    latest.current.onClosed();
    renderNow();
  };

  // The keyboard shrinks the sheet, and a sheet's text field is its last.
  const keepTypingInView = () =>
    Keyboard.isVisible() && scroller.current?.scrollToEnd();

  return (
    <ActionSheet
      ref={sheet}
      gestureEnabled
      defaultOverlayOpacity={0.55}
      onRequestClose={() => latest.current.mayClose()}
      onClose={closed}
      backdropProps={{
        role: 'button',
        'aria-label': `Dismiss ${title}`,
        onLayout: nudge,
      }}
      indicatorStyle={{
        ...styles.handle,
        ...(nudged && styles.nudged),
        backgroundColor: line,
      }}
      containerStyle={{...styles.sheet, backgroundColor: card}}>
      <Row style={[styles.top, cramped && styles.away]}>
        <Stack fill>
          <Text
            role="heading"
            kind="value"
            maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
            {title}
          </Text>
          {subtitle && (
            <Text kind="label" muted maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
              {subtitle}
            </Text>
          )}
        </Stack>
        <RoundButton
          icon="close"
          label="Close"
          color={text}
          ground={track}
          onPress={close}
        />
      </Row>
      <ScrollView
        ref={scroller}
        onLayout={keepTypingInView}
        keyboardShouldPersistTaps="handled"
        style={[styles.scroller, {maxHeight: height * TALLEST}]}
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer && (
        <Stack gap="sm" style={[styles.footer, {borderColor: line}]}>
          {footer}
        </Stack>
      )}
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: RADIUS.header,
    borderTopRightRadius: RADIUS.header,
  },
  handle: {width: 44, height: 5, marginTop: 5},
  nudged: {marginTop: 6},
  away: {display: 'none'},
  top: {paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.sm},
  scroller: {flexShrink: 1},
  content: {gap: SPACE.gutter, padding: SPACE.gutter, paddingTop: SPACE.xs},
  footer: {
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
  },
});
