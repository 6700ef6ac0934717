import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import uuid from 'react-native-uuid';
import {Chip} from '../../components/Chip';
import {Dialog} from '../../components/Dialog';
import {ChipField} from '../../components/Field';
import type {Activity} from '../../rules/activity';
import {entryFields, type EntryDraft} from '../../rules/forms';
import type {Day} from '../../utils/day';
import {toggled} from '../../utils/lists';
import {shortNames} from '../../utils/names';
import {useStore, useStored} from '../Contexts/FamilyContext';
import {usePlayers} from '../Contexts/SuggestionsContext';
import {useToasts} from '../Contexts/ToastContext';
import {useToday} from '../Contexts/TodayContext';
import {useProgress} from '../hooks/useProgress';
import {useStack} from '../routes';
import {TroubleNotices} from '../sections/TroubleNotices';
import {EntrySheet} from './EntrySheet';

type Props = {activity: Activity; day?: Day; onClosed(saved: boolean): void};

/** With no child yet, it first offers to add one, and opens when the parent comes back. */
export function CompleteSheet({activity, day, onClosed}: Props) {
  const stack = useStack();
  const focused = useIsFocused();
  const store = useStore();
  const today = useToday();
  const children = useStored('children');
  const players = usePlayers();
  const {celebrate} = useToasts();
  const {complete} = useProgress(activity.id);
  const [picked, setPicked] = useState<string[]>();
  const childIds = picked ?? players.map(({id}) => id);

  const write = (draft: EntryDraft) => {
    const fields = entryFields(draft, new Date());
    const entries = childIds.map(childId => ({
      id: uuid.v4(),
      childId,
      activityId: activity.id,
      ...fields,
    }));
    return store.update('history', history => history.concat(entries));
  };

  const finish = (saved: boolean) => {
    if (saved) {
      const who = children.filter(({id}) => childIds.includes(id));
      celebrate(`Well played! Saved to History for ${shortNames(who)}`);
      complete();
    }
    onClosed(saved);
  };

  if (!focused) {
    return null;
  }
  if (children.length === 0) {
    return (
      <Dialog
        emoji="🧒"
        title="Who played?"
        detail="Add your child to keep this in their history."
        confirm={{
          label: 'Add a child',
          onPress: () => stack.navigate('ChildForm'),
        }}
        cancel={{label: 'Not now', onPress: () => onClosed(false)}}
      />
    );
  }
  return (
    <EntrySheet
      title="Mark complete"
      subtitle={activity.title}
      initial={{
        rating: null,
        note: '',
        day: day !== undefined && day < today ? day : today,
      }}
      valid={childIds.length > 0}
      write={write}
      onClosed={finish}>
      <TroubleNotices />
      <ChipField
        label="Who played?"
        problem={childIds.length > 0 ? null : 'Choose at least one child'}>
        {children.map(({id, name}) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            on={childIds.includes(id)}
            onPress={() => setPicked(toggled(childIds, id))}
          />
        ))}
      </ChipField>
    </EntrySheet>
  );
}
