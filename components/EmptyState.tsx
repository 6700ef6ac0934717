import {StyleSheet} from 'react-native';
import {RADIUS, SPACE} from '../config/scales';
import type {Hue} from '../config/theme';
import {Button, type Action} from './Button';
import {Emoji} from './Emoji';
import {Row, Stack} from './Layout';
import {Message, type MessageProps} from './Message';
import {Text} from './Text';
import {useRoomForArt} from './useRoom';
import {useTheme} from './useTheme';

type Props = MessageProps & {
  hue?: Hue;
  action?: Action;
};

export function EmptyState({hue, action, ...message}: Props) {
  const roomy = useRoomForArt();
  return (
    <Stack gap="md" centered style={[styles.empty, roomy && styles.roomy]}>
      <Message size={roomy ? 80 : 36} {...message} />
      {action && (
        <Stack style={styles.action}>
          <Button hue={hue} {...action} />
        </Stack>
      )}
    </Stack>
  );
}

/** The empty state of one row of a page, where the full one would shout. */
export function Hint({emoji, children}: {emoji: string; children: string}) {
  const {line} = useTheme();
  return (
    <Row gap="md" style={[styles.hint, {borderColor: line}]}>
      <Emoji size={24}>{emoji}</Emoji>
      <Text muted fill>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  empty: {
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    paddingVertical: SPACE.xs,
  },
  roomy: {paddingVertical: SPACE.xl},
  action: {minWidth: 200, maxWidth: '100%', marginTop: SPACE.sm},
  hint: {
    padding: SPACE.lg,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: RADIUS.card,
  },
});
