import {Platform} from 'react-native';
import {speech} from '../../services/device/speech';
import {log} from '../../utils/log';
import {engine} from './speechEngine';

jest.mock(
  '@mhpdev/react-native-speech',
  () => require('./speechEngine').engine,
);
jest.mock('../../utils/log');

const voice = (identifier, language = 'en-US', quality = 'Default') => ({
  identifier,
  name: identifier,
  language,
  quality,
});

const US_LOCAL = voice('en-us-x-sfg-local');
const US_NETWORK = voice('en-us-x-iob-network', 'en-US', 'Enhanced');
const UK_LOCAL = voice('en-gb-x-gba-local', 'en-GB', 'Enhanced');
const SAMANTHA = voice('com.apple.voice.compact.en-US.Samantha');

const settle = () => jest.advanceTimersByTimeAsync(1000);
const textsHeard = () => engine.heard.map(({text}) => text);

function findVoice(platform, voices) {
  jest.replaceProperty(Platform, 'OS', platform);
  engine.install(voices);
  return speech.findOfflineVoice();
}

async function utteranceOn(platform, voices) {
  (await findVoice(platform, voices)).speak('Roll the ball.');
  await settle();
  return engine.heard[0];
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('choosing a voice', () => {
  test('Android speaks with a local US voice, at normal speed', async () => {
    expect(
      await utteranceOn('android', [US_NETWORK, UK_LOCAL, US_LOCAL]),
    ).toEqual({
      text: 'Roll the ball.',
      voice: US_LOCAL.identifier,
      language: 'en-US',
      rate: 1,
    });
  });

  test('a local voice from elsewhere beats a US network voice', async () => {
    expect(await utteranceOn('android', [US_NETWORK, UK_LOCAL])).toMatchObject({
      voice: UK_LOCAL.identifier,
      language: 'en-GB',
    });
  });

  test('the order of the list does not change the voice', async () => {
    const other = voice('en-us-x-tpf-local');
    expect(await utteranceOn('android', [US_LOCAL, other])).toEqual(
      await utteranceOn('android', [other, US_LOCAL]),
    );
  });

  test('iOS speaks with the best of Apple’s voices, at normal speed', async () => {
    const zoe = voice(
      'com.apple.voice.enhanced.en-US.Zoe',
      'en-US',
      'Enhanced',
    );
    expect(await utteranceOn('ios', [SAMANTHA, zoe])).toMatchObject({
      voice: zoe.identifier,
      rate: 0.5,
    });
  });

  test('iOS 15 has voices too, under older names', async () => {
    const older = voice('com.apple.ttsbundle.Samantha-compact');
    expect(await utteranceOn('ios', [older])).toMatchObject({
      voice: older.identifier,
    });
  });

  test.each([
    ['android', 'no voice', []],
    ['android', 'a network voice', [US_NETWORK]],
    [
      'android',
      'voices that do not say',
      [voice('en-US-language'), voice('en-US-SMTf00')],
    ],
    ['android', 'a local French voice', [voice('fr-fr-x-frb-local', 'fr-FR')]],
    ['ios', 'a joke voice', [voice('com.apple.speech.synthesis.voice.Bahh')]],
    ['ios', 'another app’s voice', [voice('com.example.reader.anna')]],
  ])('%s finds nothing in %s', async (platform, _, voices) => {
    expect(await findVoice(platform, voices)).toBeNull();
  });

  test('a voice that has since been removed gives silence, not the default', async () => {
    const found = await findVoice('android', [US_LOCAL, US_NETWORK]);
    engine.voices = [US_NETWORK];
    found.speak('Roll the ball.');
    await settle();
    expect(engine.heard).toEqual([]);
  });
});

describe('speaking', () => {
  let found;
  beforeEach(async () => {
    found = await findVoice('android', [US_LOCAL]);
  });

  test('new text interrupts the old, even on an engine that is slow to stop', async () => {
    engine.windDownMs = 200;
    found.speak('One.');
    await settle();
    found.speak('Two.');
    await settle();
    expect(textsHeard()).toEqual(['One.', 'Two.']);
    expect(engine.held).toEqual([]);
  });

  test('of several quick steps, only the last is read', async () => {
    ['One.', 'Two.', 'Three.'].forEach(found.speak);
    await settle();
    expect(textsHeard()).toEqual(['Three.']);
    expect(engine.held).toEqual([]);
  });

  test('stop ends what is being read', async () => {
    found.speak('One.');
    await settle();
    expect(engine.busy).toBe(true);
    found.stop();
    await settle();
    expect(engine.busy).toBe(false);
  });

  test('stop cancels text that has not started yet', async () => {
    found.speak('One.');
    found.stop();
    await settle();
    expect(engine.heard).toEqual([]);
  });

  test('stop ends the wait for an engine that a screen reader keeps busy', async () => {
    jest.spyOn(engine, 'isSpeaking').mockResolvedValue(true);
    found.speak('One.');
    await settle();
    found.stop();
    await settle();
    expect(jest.getTimerCount()).toBe(0);
    expect(engine.heard).toEqual([]);
  });

  test.each([
    ['stop', () => found.stop()],
    ['speak', () => found.speak('One.')],
  ])('a failure in %s is logged, not thrown', async (method, act) => {
    jest.spyOn(engine, method).mockRejectedValue(new Error(method));
    act();
    await settle();
    expect(log).toHaveBeenLastCalledWith(expect.stringContaining(method));
  });

  test('an engine that cannot start has no voice', async () => {
    jest
      .spyOn(engine, 'getAvailableVoices')
      .mockRejectedValue(new Error('Failed to initialize TTS engine'));
    expect(await speech.findOfflineVoice()).toBeNull();
  });
});
