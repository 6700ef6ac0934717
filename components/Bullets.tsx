import {StyleSheet} from 'react-native';
import {Row, Stack} from './Layout';
import {Text} from './Text';

export function Bullets({lines}: {lines: readonly string[]}) {
  return (
    <Stack gap="sm">
      {lines.map(line => (
        <Row key={line} style={styles.line}>
          {lines.length > 1 && <Text aria-hidden>•</Text>}
          <Text fill>{line}</Text>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: {alignItems: 'flex-start'},
});
