import {Children, type ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {SPACE} from '../config/scales';
import {chunked, range} from '../utils/lists';

type StackProps = ViewProps & {
  gap?: keyof typeof SPACE;
  /** Takes the room that its neighbors in a row leave. */
  fill?: boolean;
  centered?: boolean;
};

export function Stack({gap, fill, centered, style, ...rest}: StackProps) {
  return (
    <View
      style={[
        gap && {gap: SPACE[gap]},
        fill && styles.fill,
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

export function Row({
  gap = 'sm',
  wrap,
  style,
  ...rest
}: StackProps & {wrap?: boolean}) {
  return (
    <Stack
      gap={gap}
      style={[styles.row, wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

type GridProps = {columns: number; children: ReactNode};

/** Rows of equal cells. A short last row keeps the cells' width. */
export function Grid({columns, children}: GridProps) {
  return (
    <Stack gap="md">
      {columns === 1
        ? children
        : chunked(Children.toArray(children), columns).map((cells, row) => (
            <View key={row} style={styles.cells}>
              {range(columns).map(column => (
                <View key={column} style={styles.fill}>
                  {cells[column]}
                </View>
              ))}
            </View>
          ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  centered: {alignItems: 'center'},
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  cells: {flexDirection: 'row', gap: SPACE.md},
});
