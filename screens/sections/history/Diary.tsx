import {memo, useDeferredValue, useMemo, useState} from 'react';
import {LinkButton} from '../../../components/Button';
import {Calendar} from '../../../components/Calendar';
import {Columns} from '../../../components/Columns';
import {EmptyState, Hint} from '../../../components/EmptyState';
import {EntryCard} from '../../../components/EntryCard';
import {Row, Stack} from '../../../components/Layout';
import {PageList} from '../../../components/PageList';
import {Section} from '../../../components/Section';
import {useTheme} from '../../../components/useTheme';
import {
  daysNewestFirst,
  entriesFrom,
  playsOn,
  type ChildHistory,
} from '../../../rules/history';
import type {HistoryEntry} from '../../../rules/records';
import {dayWrittenIn, nameOfDay, type Day} from '../../../utils/day';
import {useCatalogue} from '../../Contexts/ServicesContext';
import {useDeleteEntry} from '../../hooks/useDeleteEntry';
import {useOpenActivity, useStack} from '../../routes';
import {EditEntrySheet} from '../../sheets/EditEntrySheet';
import {TroubleNotices} from '../TroubleNotices';
import {Streaks} from './Streaks';

/** Entries are put in order a stretch at a time, as the parent scrolls. */
const STRETCH = 100;

/** The calendar's day. It is let go when an entry is added to another, so that the new entry shows. */
function useChosenDay(past: ChildHistory) {
  const [chosen, setChosen] = useState<Day | null>(null);
  const [before, setBefore] = useState(past);
  if (past !== before) {
    setBefore(past);
    if (
      chosen !== null &&
      past.total - playsOn(chosen, past) >
        before.total - playsOn(chosen, before)
    ) {
      setChosen(null);
    }
  }
  return [chosen, setChosen] as const;
}

type Props = {past: ChildHistory; today: Day};

/** One child's streaks, calendar and entries. */
export const Diary = memo(({past, today}: Props) => {
  const stack = useStack();
  const open = useOpenActivity();
  const deleteEntry = useDeleteEntry();
  const {activityById} = useCatalogue();
  const {teal} = useTheme().hues;
  const [chosen, setChosen] = useChosenDay(past);
  const [wanted, setWanted] = useState(STRETCH);
  const [editing, setEditing] = useState<HistoryEntry | null>(null);

  // Rows that swipe are slow to mount, so they follow the streaks and the calendar.
  const listed = useDeferredValue(true, false);

  const days = useMemo(
    () => (chosen === null ? daysNewestFirst(past) : [chosen]),
    [past, chosen],
  );
  const entries = useMemo(
    () => entriesFrom(days, past, wanted),
    [days, past, wanted],
  );

  const logPlay = {
    label: 'Log play',
    onPress: () => stack.navigate('LogPlay', {day: chosen ?? undefined}),
  };

  const renderEntry = (entry: HistoryEntry, index: number) => {
    const day = dayWrittenIn(entry.completedAt);
    const startsDay =
      index > 0 && day !== dayWrittenIn(entries[index - 1].completedAt);
    return (
      <Stack key={entry.id}>
        {startsDay && <Section title={nameOfDay(day, today)} />}
        <EntryCard
          entry={entry}
          activity={activityById.get(entry.activityId)}
          onOpen={open}
          onEdit={setEditing}
          onDelete={deleteEntry}
        />
      </Stack>
    );
  };

  const streaks = <Streaks past={past} today={today} />;
  const links = (
    <Row wrap gap="lg">
      {chosen !== null && (
        <LinkButton
          label="All days"
          color={teal.text}
          onPress={() => setChosen(null)}
        />
      )}
      <LinkButton icon="add" color={teal.text} {...logPlay} />
    </Row>
  );
  const overview =
    past.total > 0 ? (
      <>
        <Columns
          first={streaks}
          second={
            <Calendar
              today={today}
              chosen={chosen}
              playsOn={day => playsOn(day, past)}
              onChoose={setChosen}
            />
          }
        />
        <Section title={nameOfDay(days[0], today)} aside={links} />
        {entries.length === 0 && (
          <Hint emoji="🍃">Nothing logged for this day.</Hint>
        )}
      </>
    ) : (
      <>
        {streaks}
        <EmptyState
          emoji="📖"
          title="The story starts here"
          detail="Whatever you play together will be kept on this page."
          action={logPlay}
        />
      </>
    );

  return (
    <>
      <PageList
        items={listed ? entries : []}
        renderItem={renderEntry}
        onEndReached={() => setWanted(entries.length + STRETCH)}
        above={
          <>
            <TroubleNotices />
            {overview}
          </>
        }
      />
      {editing && (
        <EditEntrySheet
          entry={editing}
          onDelete={deleteEntry}
          onClosed={() => setEditing(null)}
        />
      )}
    </>
  );
});
