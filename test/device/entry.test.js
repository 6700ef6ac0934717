import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {render} from '@testing-library/react-native';
import {Appearance, AppRegistry} from 'react-native';
import App from '../../App';
import {DatePicker} from '../../services/device/DatePicker';
import {speech} from '../../services/device/speech';

jest.mock('../../App', () => jest.fn(() => null));
jest.mock('../../services/device/fileStorage', () => ({
  createFileStorage: () => 'the file storage',
}));
jest.mock('@mhpdev/react-native-speech', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

let registeredName;
let services;

beforeAll(() => {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [name, getRoot] = register.mock.lastCall;
  const Root = getRoot();
  render(<Root />);
  registeredName = name;
  services = App.mock.lastCall[0].services;
});

test('the entry registers App with every device service', () => {
  expect(registeredName).toBe('Playsprig');
  expect(services).toMatchObject({
    storage: 'the file storage',
    speech,
    DatePicker,
  });
});

test('keepAwake holds the screen on until it is released', () => {
  services.keepAwake.hold();
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  services.keepAwake.release();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the %s theme reaches the system as "%s"', (choice, scheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  services.applyTheme(choice);
  expect(setColorScheme).toHaveBeenLastCalledWith(scheme);
});
