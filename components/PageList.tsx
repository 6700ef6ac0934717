import {useScrollToTop} from '@react-navigation/native';
import {useMemo, useRef, type ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {SPACE} from '../config/scales';
import {chunked} from '../utils/lists';
import {Grid, Stack} from './Layout';
import {useGutters, useScrollerProps} from './Page';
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
  // What goes above is the first row. While a header taller than its window is
  // on screen, FlatList finds no row to stop at, and mounts them all.
  const rows = useMemo(
    () => [[], ...chunked(items, columns)],
    [items, columns],
  );
  useScrollToTop(list);
  useOnChange(showing, () =>
    list.current?.scrollToOffset({offset: 0, animated: false}),
  );

  const renderRow = ({item: row, index}: {item: T[]; index: number}) =>
    index === 0 ? (
      <Stack gap="md" style={[styles.above, gutters]}>
        {above}
      </Stack>
    ) : (
      <View style={[styles.row, gutters]}>
        <Grid columns={columns}>
          {row.map((item, column) =>
            renderItem(item, (index - 1) * columns + column),
          )}
        </Grid>
      </View>
    );

  return (
    <FlatList
      ref={list}
      data={rows}
      renderItem={renderRow}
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
