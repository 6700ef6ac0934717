import {useScrollToTop} from '@react-navigation/native';
import {useMemo, useRef, useState, type ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {SPACE} from '../config/scales';
import {chunked} from '../utils/lists';
import {Grid, Stack} from './Layout';
import {useGutters, useScrollerProps} from './Page';
import {createRowRuler} from './rowRuler';
import {useOnChange} from './useOnChange';

type Props<T> = {
  items: readonly T[];
  columns?: number;
  above?: ReactNode;
  below?: ReactNode;
  /** Extra room at the end, for a floating button. */
  clearance?: number;
  /** Names what is listed. The list goes back to its top when this changes. */
  showing?: string;
  renderItem(item: T, index: number): ReactNode;
  onEndReached?(): void;
};

/** A page's body as a virtualized list: only the rows near the screen are mounted. */
export function PageList<T>({
  items,
  columns = 1,
  above,
  below,
  clearance,
  showing,
  renderItem,
  onEndReached,
}: Props<T>) {
  const list = useRef<FlatList<T[]>>(null);
  const gutters = useGutters();
  const [ruler] = useState(createRowRuler);
  // What goes above is the first row, so that it is measured like the rest.
  const rows = useMemo(
    () => [[], ...chunked(items, columns)],
    [items, columns],
  );
  useScrollToTop(list);
  useOnChange(showing, () =>
    list.current?.scrollToOffset({offset: 0, animated: false}),
  );

  const renderRow = ({item: row, index}: {item: T[]; index: number}) => (
    <Stack
      gap="md"
      style={[index === 0 ? styles.above : styles.row, gutters]}
      onLayout={({nativeEvent}) =>
        ruler.measure(index, nativeEvent.layout.height)
      }>
      {index === 0 ? (
        above
      ) : (
        <Grid columns={columns}>
          {row.map((item, column) =>
            renderItem(item, (index - 1) * columns + column),
          )}
        </Grid>
      )}
    </Stack>
  );

  return (
    <FlatList
      ref={list}
      data={rows}
      renderItem={renderRow}
      getItemLayout={(_, index) => ruler.placeOf(index)}
      ListFooterComponent={<View style={gutters}>{below}</View>}
      initialNumToRender={6}
      maxToRenderPerBatch={5}
      windowSize={5}
      onEndReached={onEndReached}
      {...useScrollerProps(clearance)}
    />
  );
}

const styles = StyleSheet.create({
  above: {paddingTop: SPACE.lg},
  row: {paddingBottom: SPACE.md},
});
