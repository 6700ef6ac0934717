import {EMOJI} from './vocabulary/emoji';

/** The emoji blocks, by UTF-16 unit: Unicode classes are slow on Hermes. */
const PICTURE =
  /[\u231a-\u23ff\u2600-\u27bf\u2b50]|[\ud83c-\ud83e][\udc00-\udfff]/g;
const SKIN_OR_GENDER = /\ud83c[\udffb-\udfff]|[\u2640\u2642]/;

/** The emoji in a text, without skin tones, genders or joiners. */
export const picturesIn = (text: string): string[] =>
  text.match(PICTURE)?.filter(picture => !SKIN_OR_GENDER.test(picture)) ?? [];

export const wordsForPicture = (picture: string): string[] =>
  Object.keys(EMOJI)
    .find(words => EMOJI[words].includes(picture))
    ?.split(' ') ?? [];
