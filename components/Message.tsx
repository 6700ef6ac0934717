import {PINNED_TEXT_SCALE} from '../config/scales';
import {Emoji} from './Emoji';
import {Text} from './Text';
import {useLargeText} from './useRoom';

export type MessageProps = {emoji: string; title: string; detail: string};

/** A centered picture, title and line, for a stack that spaces them. */
export function Message({
  emoji,
  title,
  detail,
  size,
}: MessageProps & {size: number}) {
  const largeText = useLargeText();
  return (
    <>
      {!largeText && <Emoji size={size}>{emoji}</Emoji>}
      <Text
        role="heading"
        kind="value"
        centered
        maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
        {title}
      </Text>
      <Text muted centered>
        {detail}
      </Text>
    </>
  );
}
