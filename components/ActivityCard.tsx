import {memo, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {CATEGORIES} from '../config/categories';
import {RADIUS, SPACE} from '../config/scales';
import type {Activity} from '../rules/activity';
import {cardFactsOf, tooOldLabel} from './activityFacts';
import {Emoji} from './Emoji';
import {Highlighted} from './Highlighted';
import {ListCard} from './ListCard';
import {Pill} from './Pill';
import {Tap} from './Tap';
import {Text} from './Text';
import {useCardSurface, useTheme} from './useTheme';

type Props = {
  activity: Activity;
  tooOld?: boolean;
  /** Why it is here, in a few words. */
  note?: string;
  /** Search words to highlight, and the passage they were found in. */
  terms?: readonly string[];
  excerpt?: string | null;
  onOpen(activity: Activity): void;
};

function tapPropsOf({activity, tooOld, note, onOpen}: Props) {
  const {figures, icons} = cardFactsOf(activity);
  const words = [
    activity.title,
    ...figures,
    ...icons.map(({label}) => label),
    tooOld && tooOldLabel(activity),
    note,
  ];
  return {
    testID: 'activity-card',
    label: words.filter(Boolean).join(', '),
    onPress: () => onOpen(activity),
  };
}

function Words({activity, tooOld, note, terms = [], excerpt}: Props) {
  const {hues} = useTheme();
  const {figures, icons} = cardFactsOf(activity);
  return (
    <>
      <Highlighted kind="card" terms={terms}>
        {activity.title}
      </Highlighted>
      <Text kind="detail" muted>
        {figures.join(' · ')}
      </Text>
      <View aria-hidden style={styles.icons}>
        {icons.map(({emoji, label}, place) => (
          <Text key={place} kind="detail" muted>
            {`${emoji} ${label}`}
          </Text>
        ))}
      </View>
      {excerpt && (
        <Highlighted kind="detail" terms={terms}>
          {excerpt}
        </Highlighted>
      )}
      {tooOld && (
        <Pill label={tooOldLabel(activity)} ground={hues.amber.tint} />
      )}
      {note && (
        <Text kind="caption" color={hues.blue.text}>
          {note}
        </Text>
      )}
    </>
  );
}

/** An activity as a row of a list. */
export const ActivityCard = memo(
  ({aside, ...props}: Props & {aside?: ReactNode}) => {
    const {category, emoji} = props.activity;
    return (
      <ListCard
        hue={CATEGORIES[category].hue}
        emoji={emoji}
        aside={aside}
        {...tapPropsOf(props)}>
        <Words {...props} />
      </ListCard>
    );
  },
);

export const LEAST_TILE_WIDTH = 188;

/** On a phone the second tile runs off the edge, which shows that the shelf scrolls. */
function useTileWidth() {
  const {width} = useSafeAreaFrame();
  const {fontScale} = useWindowDimensions();
  return Math.min(
    Math.max(LEAST_TILE_WIDTH, Math.min(width / 2, 220)) * fontScale,
    width * 0.8,
  );
}

/** An activity as a picture card on a shelf. */
export const ActivityTile = memo((props: Props) => {
  const {category, emoji} = props.activity;
  const {bright} = useTheme().hues[CATEGORIES[category].hue];
  return (
    <Tap
      style={[styles.tile, useCardSurface(), {width: useTileWidth()}]}
      {...tapPropsOf(props)}>
      <View style={[styles.picture, {backgroundColor: bright}]}>
        <Emoji size={44}>{emoji}</Emoji>
      </View>
      <View style={styles.words}>
        <Words {...props} />
      </View>
    </Tap>
  );
});

const styles = StyleSheet.create({
  icons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.sm,
    maxWidth: '100%',
  },
  tile: {borderRadius: RADIUS.section},
  picture: {
    height: 84,
    justifyContent: 'center',
    borderTopLeftRadius: RADIUS.section,
    borderTopRightRadius: RADIUS.section,
  },
  words: {gap: 2, padding: SPACE.md, alignItems: 'flex-start'},
});
