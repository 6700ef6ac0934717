import {splitGraphemes} from 'unicode-segmenter/grapheme';
import {INK} from '../config/theme';
import {Disc} from './Disc';
import {Emoji} from './Emoji';
import {Text} from './Text';
import {useTheme} from './useTheme';

type Props = {name: string; avatar: string; size: number};

/** The child's emoji, or else their initial on their color. */
export function Avatar({name, avatar, size}: Props) {
  const {blue} = useTheme().hues;
  if (avatar !== '' && !avatar.startsWith('#')) {
    return (
      <Disc size={size} ground={blue.tint}>
        <Emoji size={size * 0.56}>{avatar}</Emoji>
      </Disc>
    );
  }
  const [initial = ''] = splitGraphemes(name);
  return (
    <Disc size={size} ground={avatar || blue.bright}>
      <Text
        aria-hidden
        kind="strong"
        color={INK}
        allowFontScaling={false}
        style={{fontSize: size * 0.48, lineHeight: size * 0.7}}>
        {initial.toUpperCase()}
      </Text>
    </Disc>
  );
}
