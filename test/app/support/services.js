import {Text} from 'react-native';
import {formatDay} from '../../../utils/day';

export const fakeVoice = () => ({
  said: [],
  speaking: false,
  speak(text) {
    this.said.push(text);
    this.speaking = true;
  },
  stop() {
    this.speaking = false;
  },
});

export const fakeKeepAwake = () => ({
  held: false,
  hold() {
    this.held = true;
  },
  release() {
    this.held = false;
  },
});

export function DatePicker({label, day}) {
  return <Text aria-label={label}>{formatDay(day, 'MMMM d')}</Text>;
}
