import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {Ionicons} from '@react-native-vector-icons/ionicons/static';
import {Platform, Pressable, StyleSheet, Text} from 'react-native';
import {RADIUS, SPACE, TARGET, TYPE} from '../../config/scales';
import {dayOf, formatDay, noonOf} from '../../utils/day';
import type {DatePickerProps} from '../types';

const calendarOptions = ({day, latest, onPick}: DatePickerProps) => ({
  mode: 'date' as const,
  value: noonOf(day),
  maximumDate: noonOf(latest),
  onValueChange: (_event: unknown, date: Date) => onPick(dayOf(date)),
});

function CompactPicker(props: DatePickerProps) {
  const {label, theme} = props;
  return (
    <DateTimePicker
      {...calendarOptions(props)}
      accessibilityLabel={label}
      display="compact"
      themeVariant={theme.dark ? 'dark' : 'light'}
      accentColor={theme.hues.teal.text}
      style={styles.target}
    />
  );
}

/** Android has only the dialog, so the control that opens it is ours. */
function DialogChip(props: DatePickerProps) {
  const {label, day, theme} = props;
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${formatDay(day, 'MMMM d, yyyy')}`}
      onPress={() => DateTimePickerAndroid.open(calendarOptions(props))}
      style={({pressed}) => [
        styles.target,
        styles.chip,
        {backgroundColor: theme.card, borderColor: theme.inputBorder},
        pressed && styles.pressed,
      ]}>
      <Ionicons
        aria-hidden
        name="calendar-outline"
        color={theme.text}
        size={18}
      />
      <Text style={[TYPE.label, {color: theme.text}]}>
        {formatDay(day, 'MMM d, yyyy')}
      </Text>
    </Pressable>
  );
}

export function DatePicker(props: DatePickerProps) {
  return Platform.OS === 'android' ? (
    <DialogChip {...props} />
  ) : (
    <CompactPicker {...props} />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: TARGET},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  pressed: {opacity: 0.7},
});
