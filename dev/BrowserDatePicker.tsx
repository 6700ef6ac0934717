import {useState} from 'react';
import {FONTS, RADIUS, SPACE, TARGET} from '../config/scales';
import type {DatePickerProps} from '../services/types';
import {dayWrittenIn, formatDay} from '../utils/day';

const ISO_DATE = 'yyyy-MM-dd';

/** Typing a year passes through 0002, 0020 and 0202, which are nobody's answer. */
const EARLIEST = '2000-01-01';

export function BrowserDatePicker({
  label,
  day,
  latest,
  theme,
  onPick,
}: DatePickerProps) {
  const [halfTyped, setHalfTyped] = useState<string | null>(null);

  const change = (value: string) => {
    setHalfTyped(value < EARLIEST ? value : null);
    if (value >= EARLIEST) {
      onPick(dayWrittenIn(value));
    }
  };

  return (
    <input
      type="date"
      aria-label={label}
      value={halfTyped ?? formatDay(day, ISO_DATE)}
      min={EARLIEST}
      max={formatDay(latest, ISO_DATE)}
      onChange={({target}) => change(target.value)}
      onBlur={() => setHalfTyped(null)}
      style={{
        ...chip,
        color: theme.text,
        background: theme.card,
        borderColor: theme.inputBorder,
      }}
    />
  );
}

const chip = {
  boxSizing: 'border-box',
  maxWidth: '100%',
  minHeight: TARGET,
  paddingInline: SPACE.sm,
  borderWidth: 1,
  borderStyle: 'solid',
  borderRadius: RADIUS.control,
  fontFamily: FONTS.bold,
  fontSize: 14,
} as const;
