import {memo} from 'react';
import {CATEGORIES} from '../config/categories';
import type {Activity} from '../rules/activity';
import type {HistoryEntry} from '../rules/records';
import {counted} from '../utils/phrases';
import {RoundButton} from './Button';
import {ListCard} from './ListCard';
import {Stars} from './Stars';
import {SwipeRow} from './SwipeRow';
import {Text} from './Text';
import {useTheme} from './useTheme';

export const titleOf = (activity?: Activity) =>
  activity?.title ?? 'Activity no longer available';

type Props = {
  entry: HistoryEntry;
  /** Missing when it has left the catalogue. */
  activity?: Activity;
  onOpen(activity: Activity): void;
  onEdit(entry: HistoryEntry): void;
  onDelete(entry: HistoryEntry): void;
};

export const EntryCard = memo(
  ({entry, activity, onOpen, onEdit, onDelete}: Props) => {
    const {muted} = useTheme();
    const {rating, note} = entry;
    const title = titleOf(activity);
    const edit = () => onEdit(entry);
    const open = activity ? () => onOpen(activity) : edit;

    return (
      <SwipeRow
        actions={[
          {label: 'Edit', icon: 'pencil', hue: 'blue', onPress: edit},
          {
            label: 'Delete',
            icon: 'trash',
            hue: 'red',
            onPress: () => onDelete(entry),
          },
        ]}>
        {swiped => (
          <ListCard
            testID="history-entry"
            hue={activity ? CATEGORIES[activity.category].hue : 'teal'}
            emoji={activity?.emoji ?? '🍃'}
            label={[title, rating && counted(rating, 'star'), note]
              .filter(Boolean)
              .join(', ')}
            onPress={() => swiped || open()}
            aside={
              <RoundButton
                icon="ellipsis-horizontal"
                label={`Edit or delete ${title}`}
                color={muted}
                onPress={edit}
              />
            }>
            <Text kind="card">{title}</Text>
            {rating !== null && <Stars rating={rating} />}
            {note !== null && (
              <Text kind="detail" muted>
                {note}
              </Text>
            )}
          </ListCard>
        )}
      </SwipeRow>
    );
  },
);
