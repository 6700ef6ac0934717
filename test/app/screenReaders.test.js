import {fireEvent} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {activities} from '../support/families';
import {control, launch, SAVE_FAILED, settle, tap, text} from './support/app';
import {EDIT_ENTRY, FAMILY} from './support/family';

const THUMBS = ['Youngest age', 'Oldest age'];

const ageRange = () => THUMBS.map(name => control(name).props['aria-valuenow']);

async function adjust(name, actionName, times = 1) {
  for (let time = 0; time < times; time++) {
    const thumb = control(name);
    expect(thumb.props.accessibilityActions).toContainEqual({name: actionName});
    await settle(() =>
      fireEvent(thumb, 'accessibilityAction', {nativeEvent: {actionName}}),
    );
  }
}

describe('the age slider', () => {
  beforeEach(async () => {
    await launch(FAMILY);
    await tap('Filters');
  });

  test('has the one role that iOS lets VoiceOver adjust', () => {
    for (const {props} of THUMBS.map(control)) {
      expect(props.role ?? props.accessibilityRole).toBe('adjustable');
    }
  });

  test('moves a year at a time, and narrows the list', async () => {
    await adjust('Youngest age', 'increment', 2);
    await adjust('Oldest age', 'decrement', 3);
    expect(ageRange()).toEqual([3, 4]);

    await tap('Apply');
    const {length} = activities.filter(
      ({ageMin, ageMax}) => ageMin <= 4 && ageMax >= 3,
    );
    expect(text(`${length} activities`)).toBeOnTheScreen();
  });

  test('stops at its ends and at the other thumb', async () => {
    await adjust('Youngest age', 'decrement');
    await adjust('Oldest age', 'increment');
    expect(ageRange()).toEqual([1, 7]);

    await adjust('Oldest age', 'decrement', 5);
    await adjust('Youngest age', 'increment', 2);
    await adjust('Oldest age', 'decrement');
    expect(ageRange()).toEqual([2, 2]);
  });
});

describe('a failed save', () => {
  let storage;

  function failToSave() {
    storage.failNextWrite();
    return tap('Save');
  }

  beforeEach(async () => {
    ({storage} = await launch(FAMILY));
    await tap('History', EDIT_ENTRY);
  });

  test('is announced by VoiceOver', async () => {
    await failToSave();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      SAVE_FAILED,
    );
  });

  // Text, unlike View, does not turn `aria-live` into this.
  test('is a live region for TalkBack', async () => {
    await failToSave();
    expect(text(SAVE_FAILED)).toHaveProp('accessibilityLiveRegion', 'polite');
  });
});
