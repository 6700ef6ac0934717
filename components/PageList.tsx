import {useScrollToTop} from '@react-navigation/native';
import {useMemo, useRef, type ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {SPACE} from '../config/scales';
import {chunked} from '../utils/lists';
import {Grid, Stack} from './Layout';
import {useGutters, useScrollerProps} from './Page';

type Props<T> = {
  items: readonly T[];
  columns?: number;
  above?: ReactNode;
  below?: ReactNode;
  /** Extra room at the end, for a floating button. */
  clearance?: number;
  renderItem(item: T, index: number): ReactNode;
  onEndReached?(): void;
};

/** A page's body as a virtualized list: only the rows near the screen are mounted. */
export function PageList<T extends {id: string}>({
  items,
  columns = 1,
  above,
  below,
  clearance,
  renderItem,
  onEndReached,
}: Props<T>) {
  const list = useRef<FlatList<T[]>>(null);
  const gutters = useGutters();
  const rows = useMemo(() => chunked(items, columns), [items, columns]);
  useScrollToTop(list);

  return (
    <FlatList
      ref={list}
      data={rows}
      keyExtractor={([first]) => first.id}
      renderItem={({item: row, index}) => (
        <View style={[styles.row, gutters]}>
          <Grid columns={columns}>
            {row.map((item, column) =>
              renderItem(item, index * columns + column),
            )}
          </Grid>
        </View>
      )}
      ListHeaderComponent={
        <Stack gap="md" style={[styles.above, gutters]}>
          {above}
        </Stack>
      }
      ListFooterComponent={<View style={gutters}>{below}</View>}
      initialNumToRender={6}
      maxToRenderPerBatch={6}
      windowSize={5}
      onEndReached={onEndReached}
      {...useScrollerProps(clearance)}
    />
  );
}

const styles = StyleSheet.create({
  above: {paddingTop: SPACE.lg, paddingBottom: SPACE.xs},
  row: {paddingBottom: SPACE.md},
});
