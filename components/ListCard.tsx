import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACE} from '../config/scales';
import type {Hue} from '../config/theme';
import type {Action} from './Button';
import {Disc} from './Disc';
import {Emoji} from './Emoji';
import {Tap} from './Tap';
import {useLargeText} from './useRoom';
import {useCardSurface, useTheme} from './useTheme';

type Props = Action & {
  hue: Hue;
  emoji: string;
  testID?: string;
  /** A second control, at the far end. */
  aside?: ReactNode;
  children: ReactNode;
};

export function ListCard({hue, emoji, aside, children, ...tap}: Props) {
  const {bright, tint} = useTheme().hues[hue];
  const largeText = useLargeText();
  return (
    <View style={[styles.card, useCardSurface(), {borderLeftColor: bright}]}>
      <Tap style={styles.main} {...tap}>
        {!largeText && (
          <Disc size={60} radius={RADIUS.tile} ground={tint}>
            <Emoji size={30}>{emoji}</Emoji>
          </Disc>
        )}
        <View style={styles.words}>{children}</View>
      </Tap>
      {aside}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACE.xs,
    borderLeftWidth: 5,
    borderRadius: RADIUS.card,
  },
  main: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    paddingRight: SPACE.xs,
  },
  words: {flex: 1, gap: 1, alignItems: 'flex-start'},
});
