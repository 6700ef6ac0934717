/** The real App as a parent meets it. Only what is in front can be found or tapped. */

// First, because App's libraries look for their native modules as they load.
import {sendBack, settle} from './system';
import {fireEvent, render, screen, within} from '@testing-library/react-native';
import App from '../../../App';
import {createMemoryStorage} from '../../support/memoryStorage';
import {DatePicker, fakeKeepAwake, fakeVoice} from './services';

export * from './system';

export const SAVE_FAILED = "Couldn't save, try again";

async function start(services) {
  render(<App services={services} />);
  await settle(() => {});
}

/** Starts the app on these stored records, and returns its services. */
export async function launch(records, overrides) {
  const voice = fakeVoice();
  const services = {
    storage: createMemoryStorage(records),
    speech: {findOfflineVoice: async () => voice},
    keepAwake: fakeKeepAwake(),
    DatePicker,
    applyTheme() {},
    ...overrides,
  };
  await start(services);
  return {
    ...services,
    voice,
    relaunch() {
      screen.unmount();
      return start(services);
    },
  };
}

/** The open sheets and dialogs, the one in front last. */
const modals = () => screen.UNSAFE_queryAllByType('Modal');

export const modalCount = () => modals().length;

export const front = () => within(modals().at(-1) ?? screen.root);

export const text = words => front().queryByText(words);

export const labeled = name => front().queryByLabelText(name);

export const heading = name =>
  front()
    .queryAllByText(name)
    .find(({props}) => props.role === 'heading') ?? null;

/** By label first, because `getByRole` takes far longer on a tree of this size. */
export function control(name) {
  const controls = front()
    .getAllByLabelText(name)
    .filter(({props}) => props.accessible);
  if (controls.length !== 1) {
    throw new Error(`Found ${controls.length} controls named ${name}`);
  }
  return controls[0];
}

export async function tap(...names) {
  for (const name of names) {
    const target = control(name);
    await settle(() => fireEvent.press(target));
  }
}

export const valueOf = label => front().getByLabelText(label).props.value;

export function type(label, words) {
  const input = front().getByLabelText(label);
  return settle(() => fireEvent.changeText(input, words));
}

export function picked(label) {
  const {items, selectedIndex} = front().getByLabelText(label).props;
  return items[selectedIndex].label;
}

function pick(label, option) {
  const wheel = front().getByLabelText(label);
  const newIndex = wheel.props.items.findIndex(item => item.label === option);
  return settle(() => fireEvent(wheel, 'change', {nativeEvent: {newIndex}}));
}

/** Android gives Back to the dialog in front, or else to the app. Resolves with whether the app stays open. */
export async function pressBack() {
  const modal = modals().at(-1);
  let handled = true;
  await settle(() =>
    modal ? modal.props.onRequestClose() : (handled = sendBack()),
  );
  return handled;
}

export async function describeChild(name, month = 'March', year = '2024') {
  await type('Name or nickname', name);
  await pick('Birth month', month);
  await pick('Birth year', year);
}

const escaped = words => words.replace(/[^\w\s]/g, '\\$&');

export const startingWith = words => new RegExp(`^${escaped(words)}`);

export const cardOf = ({title, durationMin}) =>
  startingWith(`${title}, ${durationMin} min`);

export async function openActivity(activity) {
  await type('Search activities', activity.title);
  await tap(cardOf(activity));
}

export const historyEntries = () =>
  front()
    .queryAllByTestId('history-entry')
    .map(({props}) => props.accessibilityLabel);
