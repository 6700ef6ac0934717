import {Emoji} from './Emoji';
import {Text} from './Text';

export type MessageProps = {emoji: string; title: string; detail: string};

/** A centered picture, title and line, for a stack that spaces them. */
export function Message({
  emoji,
  title,
  detail,
  size,
}: MessageProps & {size: number}) {
  return (
    <>
      <Emoji size={size}>{emoji}</Emoji>
      <Text role="heading" kind="value" centered>
        {title}
      </Text>
      <Text muted centered>
        {detail}
      </Text>
    </>
  );
}
