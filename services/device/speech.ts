import Engine, {type VoiceProps} from '@mhpdev/react-native-speech';
import {Platform} from 'react-native';
import {log} from '../../utils/log';
import type {Speech, Voice} from '../types';

const BUSY_POLL_MS = 50;

/**
 * The library does not say which voices need the network, so only a name can.
 * On Android that is a name like `en-us-x-sfg-local`. Apple's voices all run on
 * the phone; these prefixes leave out its joke voices and those of other apps.
 */
const isLocal = ({identifier}: VoiceProps) =>
  Platform.OS === 'android'
    ? identifier.endsWith('-local')
    : /^com\.apple\.(voice|ttsbundle)\./.test(identifier);

/** The library's own default is 0.5 everywhere, which on Android is half speed. */
const normalRate = () => (Platform.OS === 'android' ? 1 : 0.5);

const merit = ({language, quality}: VoiceProps) =>
  (language === 'en-US' ? 2 : 0) + (quality === 'Enhanced' ? 1 : 0);

/** Android lists voices in no fixed order, and the app should keep one voice. */
const bestFirst = (a: VoiceProps, b: VoiceProps) =>
  merit(b) - merit(a) || (a.identifier < b.identifier ? -1 : 1);

async function localEnglishVoices() {
  const voices = await Engine.getAvailableVoices('en');
  return voices.filter(isLocal).sort(bestFirst);
}

/** Counts calls to speak and stop, so that a later one cancels any still waiting. */
let turn = 0;

async function hush() {
  turn += 1;
  await Engine.stop();
}

async function say(text: string) {
  const hushed = hush();
  const myTurn = turn;
  await hushed;
  // On Android, text given to a busy engine is held, and read out after the next text.
  while (myTurn === turn && (await Engine.isSpeaking())) {
    await new Promise<void>(resolve => setTimeout(resolve, BUSY_POLL_MS));
  }
  // Chosen anew each time: for a voice that has gone, the library silently
  // takes the engine's default, which may use the network.
  const [voice] = await localEnglishVoices();
  if (voice && myTurn === turn) {
    await Engine.speak(text, {
      voice: voice.identifier,
      language: voice.language,
      rate: normalRate(),
      // Lowers music, and is heard on an iPhone whose ringer is off.
      ducking: true,
    });
  }
}

const logFailure = (error: unknown) => log(`Read aloud failed: ${error}`);

const offlineVoice: Voice = {
  speak(text) {
    say(text).catch(logFailure);
  },
  stop() {
    hush().catch(logFailure);
  },
};

export const speech: Speech = {
  async findOfflineVoice() {
    const voices = await localEnglishVoices().catch(logFailure);
    return voices?.length ? offlineVoice : null;
  },
};
