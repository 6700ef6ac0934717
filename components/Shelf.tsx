import {useRef, type ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {SPACE} from '../config/scales';
import {OutOfSight} from './OutOfSight';
import {useGutters} from './Page';
import {useOnChange} from './useOnChange';

type Props = {
  gap: keyof typeof SPACE;
  /** Identifies the first item. The shelf goes back to its start when this changes. */
  startsWith?: string;
  /** How narrow an item can be, which tells how many are in sight. */
  leastWidth: number;
  children: ReactNode[];
};

/** A row that scrolls sideways, out through the page's margins. */
export function Shelf({gap, startsWith, leastWidth, children}: Props) {
  const gutters = useGutters();
  const inSight = Math.ceil(
    useSafeAreaFrame().width / (leastWidth + SPACE[gap]),
  );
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
      {children.slice(0, inSight)}
      <OutOfSight>{children.slice(inSight)}</OutOfSight>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The padding, taken back by the margin, is room for the cards' shadows.
  shelf: {flexGrow: 0, marginVertical: -SPACE.sm},
  content: {flexGrow: 1, paddingVertical: SPACE.sm},
});
