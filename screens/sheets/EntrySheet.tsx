import {useRef, useState, type ReactNode} from 'react';
import {Problem} from '../../components/Announced';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {DiscardDialog} from '../../components/Dialog';
import {ChipField, Field} from '../../components/Field';
import {Row} from '../../components/Layout';
import {Sheet, useSheet} from '../../components/Sheet';
import {StarInput} from '../../components/Stars';
import {TextField} from '../../components/TextField';
import {useTheme} from '../../components/useTheme';
import {CHECK_ANSWERS} from '../../config/labels';
import {NOTE_LIMIT} from '../../config/limits';
import {dayProblem, noteProblem, type EntryDraft} from '../../rules/forms';
import {addDays, type Day} from '../../utils/day';
import {useServices} from '../Contexts/ServicesContext';
import {useToday} from '../Contexts/TodayContext';
import {useSave} from '../hooks/useSave';

type DayProps = {day: Day; problem: string | null; onChange(day: Day): void};

function DayField({day, problem, onChange}: DayProps) {
  const {DatePicker} = useServices();
  const theme = useTheme();
  const today = useToday();
  const yesterday = addDays(today, -1);
  return (
    <ChipField label="Date" problem={problem}>
      <Chip
        role="radio"
        label="Today"
        on={day === today}
        onPress={() => onChange(today)}
      />
      <Chip
        role="radio"
        label="Yesterday"
        on={day === yesterday}
        onPress={() => onChange(yesterday)}
      />
      <DatePicker
        label="Date played"
        day={day}
        latest={today}
        theme={theme}
        onPick={onChange}
      />
    </ChipField>
  );
}

type Props = {
  title: string;
  subtitle: string;
  initial: EntryDraft;
  /** Whether the fields passed as children are answered properly. */
  valid?: boolean;
  write(draft: EntryDraft): Promise<void>;
  onDelete?(): void;
  onClosed(saved: boolean): void;
  children?: ReactNode;
};

/** The form for a history entry's rating, note and date. */
export function EntrySheet({
  title,
  subtitle,
  initial,
  valid = true,
  write,
  onDelete,
  onClosed,
  children,
}: Props) {
  const sheet = useSheet();
  const today = useToday();
  const {save, busy, failure} = useSave();
  // Not state, so that the sheet starts to close without waiting for a render.
  const saved = useRef(false);
  // Only what the parent has touched, so that a default date follows the clock past midnight.
  const [edits, setEdits] = useState<Partial<EntryDraft>>({});
  const [askingToDiscard, setAskingToDiscard] = useState(false);
  const [refused, setRefused] = useState(false);
  const draft = {...initial, ...edits};
  // After a flight west an entry can be dated ahead, and it may keep that date.
  const dateProblem =
    draft.day === initial.day ? null : dayProblem(draft.day, today);
  const acceptable = valid && !noteProblem(draft.note) && !dateProblem;

  const change = (fields: Partial<EntryDraft>) =>
    setEdits(current => ({...current, ...fields}));

  const submit = async () => {
    setRefused(!acceptable);
    if (acceptable && (await save(() => write(draft)))) {
      saved.current = true;
      sheet.current?.hide();
    }
  };

  const mayClose = () => {
    const typed = draft.note.trim() !== initial.note.trim();
    setAskingToDiscard(typed);
    return !typed;
  };

  // The dialog goes first: iOS can't dismiss two modals in one moment.
  const discard = () => {
    setAskingToDiscard(false);
    sheet.current?.hide();
  };

  const footer = (
    <>
      <Problem>{refused && !acceptable ? CHECK_ANSWERS : failure}</Problem>
      <Row wrap>
        {onDelete && (
          <Button
            outline
            grow={1}
            hue="red"
            label="Delete"
            onPress={onDelete}
          />
        )}
        <Button grow={3} label="Save" busy={busy} onPress={submit} />
      </Row>
    </>
  );

  return (
    <Sheet
      sheet={sheet}
      title={title}
      subtitle={subtitle}
      footer={footer}
      mayClose={mayClose}
      onClosed={() => onClosed(saved.current)}>
      {children}
      <Field label="How was it?" aside="Optional">
        <StarInput
          rating={draft.rating}
          onChange={rating => change({rating})}
        />
      </Field>
      <DayField
        day={draft.day}
        problem={dateProblem}
        onChange={day => change({day})}
      />
      <TextField
        multiline
        label="Note"
        placeholder="Anything to remember?"
        limit={NOTE_LIMIT}
        value={draft.note}
        problem={noteProblem(draft.note)}
        onChangeText={note => change({note})}
      />
      {askingToDiscard && (
        <DiscardDialog
          onDiscard={discard}
          onKeep={() => setAskingToDiscard(false)}
        />
      )}
    </Sheet>
  );
}
