import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Emoji} from './Emoji';
import {Row, Stack} from './Layout';
import {Text} from './Text';

type Props = {
  /** An emoji, or any small picture. */
  picture: ReactNode;
  label: string;
  detail: string;
};

/** A picture, a few bold words, and a line that explains them. */
export function Point({picture, label, detail}: Props) {
  return (
    <Row gap="md" style={styles.point}>
      {typeof picture === 'string' ? (
        <Emoji size={22}>{picture}</Emoji>
      ) : (
        picture
      )}
      <Stack fill>
        <Text kind="strong">{label}</Text>
        <Text>{detail}</Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  point: {alignItems: 'flex-start'},
});
