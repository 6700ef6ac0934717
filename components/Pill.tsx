import {StyleSheet} from 'react-native';
import {RADIUS, SPACE} from '../config/scales';
import {Emoji} from './Emoji';
import {Row} from './Layout';
import {Text} from './Text';

type Props = {label: string; emoji?: string; ground: string; color?: string};

/** A small fact. It can't be tapped. */
export function Pill({label, emoji, ground, color}: Props) {
  return (
    <Row gap="xs" style={[styles.pill, {backgroundColor: ground}]}>
      {emoji && <Emoji size={13}>{emoji}</Emoji>}
      <Text kind="caption" color={color}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: 5,
    borderRadius: RADIUS.card,
  },
});
