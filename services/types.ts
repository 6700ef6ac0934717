import type {ComponentType} from 'react';
import type {Theme} from '../config/theme';
import type {ThemeChoice} from '../rules/records';
import type {Day} from '../utils/day';
import type {Storage} from './storage';

/** Neither call throws: a voice that fails is silent, and the text is on screen. */
export type Voice = {
  /** Interrupts whatever the voice was saying. */
  speak(text: string): void;
  stop(): void;
};

export type Speech = {
  /** An English voice that the system lists as offline, or `null`. Never rejects. */
  findOfflineVoice(): Promise<Voice | null>;
};

/** Not counted: one `release` undoes any number of `hold`s. */
export type KeepAwake = {hold(): void; release(): void};

export type DatePickerProps = {
  label: string;
  day: Day;
  latest: Day;
  theme: Theme;
  onPick(day: Day): void;
};

/** What App needs from the device. Each entry point hands in its own set. */
export type Services = {
  storage: Storage;
  speech: Speech;
  keepAwake: KeepAwake;
  /** A chip-sized control that shows a day and opens the system's calendar. */
  DatePicker: ComponentType<DatePickerProps>;
  /** Makes what the system draws (pickers, keyboard) follow the app's theme. */
  applyTheme(choice: ThemeChoice): void;
};
