/**
 * A stand-in for the speech library, with the habits of its Android module:
 * an unknown voice becomes the engine's default, the default rate is 0.5, and
 * text given to a busy engine is held.
 */
export const engine = {
  voices: [],
  busy: false,
  /** How long the engine stays busy after it is told to stop. */
  windDownMs: 0,
  heard: [],
  held: [],

  install(voices) {
    Object.assign(engine, {
      voices,
      busy: false,
      windDownMs: 0,
      heard: [],
      held: [],
    });
  },

  getAvailableVoices: async language =>
    engine.voices.filter(voice =>
      voice.language.toLowerCase().startsWith(language),
    ),

  isSpeaking: async () => engine.busy,

  async stop() {
    if (engine.busy) {
      setTimeout(() => (engine.busy = false), engine.windDownMs);
    }
  },

  async speak(text, {voice, language, rate = 0.5}) {
    const known = engine.voices.some(({identifier}) => identifier === voice);
    const utterance = {text, voice: known ? voice : 'default', language, rate};
    (engine.busy ? engine.held : engine.heard).push(utterance);
    engine.busy = true;
  },
};
