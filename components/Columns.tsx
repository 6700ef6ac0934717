import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Stack} from './Layout';
import {useCardColumns} from './useRoom';

/** Two runs of cards: one after the other on a phone, side by side where there is room. */
export function Columns({
  first,
  second,
}: {
  first: ReactNode;
  second: ReactNode;
}) {
  const wide = useCardColumns() > 1;
  return (
    <Stack gap="lg" style={wide && styles.sideBySide}>
      <Stack gap="lg" fill={wide}>
        {first}
      </Stack>
      <Stack gap="lg" fill={wide}>
        {second}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  sideBySide: {flexDirection: 'row', alignItems: 'flex-start'},
});
