import type {Speech} from '../services/types';

/** Chromium lists its voices a moment after it is first asked, and never if it has none. */
const VOICES_WAIT_MS = 1_000;

async function listVoices() {
  if (speechSynthesis.getVoices().length === 0) {
    await new Promise(resolve => {
      speechSynthesis.addEventListener('voiceschanged', resolve, {once: true});
      setTimeout(resolve, VOICES_WAIT_MS);
    });
  }
  return speechSynthesis.getVoices();
}

export const browserSpeech: Speech = {
  async findOfflineVoice() {
    const voice = (await listVoices()).find(
      ({localService, lang}) => localService && lang.startsWith('en'),
    );
    if (!voice) {
      return null;
    }
    return {
      speak(text) {
        speechSynthesis.cancel();
        speechSynthesis.speak(
          Object.assign(new SpeechSynthesisUtterance(text), {voice}),
        );
      },
      stop: () => speechSynthesis.cancel(),
    };
  },
};
