import {titleOf} from '../../components/EntryCard';
import {entryFields, type EntryDraft} from '../../rules/forms';
import type {HistoryEntry} from '../../rules/records';
import {dayWrittenIn} from '../../utils/day';
import {useStore} from '../Contexts/FamilyContext';
import {useCatalogue} from '../Contexts/ServicesContext';
import {EntrySheet} from './EntrySheet';

type Props = {
  entry: HistoryEntry;
  onDelete(entry: HistoryEntry): void;
  onClosed(): void;
};

export function EditEntrySheet({entry, onDelete, onClosed}: Props) {
  const store = useStore();
  const {activityById} = useCatalogue();

  const write = (draft: EntryDraft) =>
    store.update('history', history =>
      history.map(each =>
        each.id === entry.id
          ? {...each, ...entryFields(draft, new Date(), each)}
          : each,
      ),
    );

  const closeAndDelete = () => {
    onClosed();
    onDelete(entry);
  };

  return (
    <EntrySheet
      title="Edit entry"
      subtitle={titleOf(activityById.get(entry.activityId))}
      initial={{
        rating: entry.rating,
        note: entry.note ?? '',
        day: dayWrittenIn(entry.completedAt),
      }}
      write={write}
      onDelete={closeAndDelete}
      onClosed={onClosed}
    />
  );
}
