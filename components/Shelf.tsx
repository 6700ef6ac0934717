import {useRef, type ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SPACE} from '../config/scales';
import {useGutters} from './Page';
import {useOnChange} from './useOnChange';

type Props = {
  gap: keyof typeof SPACE;
  /** Identifies the first item. The shelf goes back to its start when this changes. */
  startsWith?: string;
  children: ReactNode;
};

/** A row that scrolls sideways, out through the page's margins. */
export function Shelf({gap, startsWith, children}: Props) {
  const gutters = useGutters();
  const scroller = useRef<ScrollView>(null);
  useOnChange(startsWith, () =>
    scroller.current?.scrollTo({x: 0, animated: false}),
  );

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[
        styles.shelf,
        {marginLeft: -gutters.paddingLeft, marginRight: -gutters.paddingRight},
      ]}
      contentContainerStyle={[styles.content, gutters, {gap: SPACE[gap]}]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The padding, taken back by the margin, is room for the cards' shadows.
  shelf: {flexGrow: 0, marginVertical: -SPACE.sm},
  content: {flexGrow: 1, paddingVertical: SPACE.sm},
});
