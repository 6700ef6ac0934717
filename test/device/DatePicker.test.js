import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {DARK, LIGHT} from '../../config/theme';
import {DatePicker} from '../../services/device/DatePicker';
import {dayFrom} from '../../utils/day';

// The clocks go forward on March 14, and this evening is already the 10th in UTC.
const SHOWN = new Date(2027, 2, 14, 12);
const LATEST = new Date(2027, 2, 18, 12);
const PICKED = new Date(2027, 2, 9, 23, 30);

function show(platform, theme = LIGHT) {
  jest.replaceProperty(Platform, 'OS', platform);
  const onPick = jest.fn();
  render(
    <DatePicker
      label="Date played"
      day={dayFrom(2027, 3, 14)}
      latest={dayFrom(2027, 3, 18)}
      theme={theme}
      onPick={onPick}
    />,
  );
  return onPick;
}

afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  const picker = () => screen.getByLabelText('Date played');

  test.each([
    ['light', LIGHT],
    ['dark', DARK],
  ])('the compact picker shows the day in the %s theme', (variant, theme) => {
    show('ios', theme);
    expect(picker().props).toMatchObject({
      displayIOS: 'compact',
      mode: 'date',
      themeVariant: variant,
      date: SHOWN.getTime(),
      maximumDate: LATEST.getTime(),
    });
  });

  test('a pick is the day on the phone’s own calendar', () => {
    const onPick = show('ios');
    fireEvent(picker(), 'change', {nativeEvent: {timestamp: PICKED.getTime()}});
    expect(onPick.mock.calls).toEqual([[dayFrom(2027, 3, 9)]]);
  });

  test('closing the calendar picks nothing', () => {
    const onPick = show('ios');
    picker().props.onPickerDismiss();
    expect(onPick).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  const chip = () =>
    screen.getByRole('button', {name: 'Date played, March 14, 2027'});

  test('a labeled chip shows the day in the theme’s colors', () => {
    show('android', DARK);
    expect(chip()).toHaveStyle({
      minHeight: 44,
      borderRadius: 12,
      backgroundColor: DARK.card,
    });
    expect(screen.getByText('Mar 14, 2027')).toHaveStyle({color: DARK.text});
  });

  test('a tap opens the dialog, whose pick is the day on the phone’s own calendar', () => {
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
    const onPick = show('android');
    expect(open).not.toHaveBeenCalled();

    fireEvent.press(chip());
    const [dialog] = open.mock.lastCall;
    expect(dialog).toMatchObject({
      mode: 'date',
      value: SHOWN,
      maximumDate: LATEST,
    });

    dialog.onValueChange({nativeEvent: {timestamp: PICKED.getTime()}}, PICKED);
    expect(onPick.mock.calls).toEqual([[dayFrom(2027, 3, 9)]]);
  });
});
