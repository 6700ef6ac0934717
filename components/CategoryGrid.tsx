import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {
  CATEGORIES,
  CATEGORY_NAMES,
  type CategoryName,
} from '../config/categories';
import {RADIUS, SPACE} from '../config/scales';
import {INK, LIGHT} from '../config/theme';
import {Disc} from './Disc';
import {Emoji} from './Emoji';
import {Grid} from './Layout';
import {Tap} from './Tap';
import {Text} from './Text';
import {useColumns} from './useRoom';

/** Counts of columns that leave no gap after eight tiles. */
const EVEN_COLUMNS = [4, 2];

export const CategoryGrid = memo(
  ({onOpen}: {onOpen(category: CategoryName): void}) => {
    const room = useColumns(125);
    return (
      <Grid columns={EVEN_COLUMNS.find(columns => columns <= room) ?? 1}>
        {CATEGORY_NAMES.map(name => {
          const {emoji, hue, blurb} = CATEGORIES[name];
          const {bright, tint} = LIGHT.hues[hue];
          return (
            <Tap
              key={name}
              label={`${name}. ${blurb}`}
              onPress={() => onOpen(name)}
              style={[styles.tile, {backgroundColor: bright}]}>
              <Disc size={52} radius={RADIUS.tile} ground={tint}>
                <Emoji size={28}>{emoji}</Emoji>
              </Disc>
              <Text kind="card" color={INK} centered style={styles.name}>
                {name}
              </Text>
              <Text kind="detail" color={INK} centered>
                {blurb}
              </Text>
            </Tap>
          );
        })}
      </Grid>
    );
  },
);

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: SPACE.lg,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.section,
  },
  name: {marginTop: SPACE.sm, fontSize: 16},
});
