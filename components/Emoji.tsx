import {StyleSheet, Text} from 'react-native';
import {INK} from '../config/theme';

/** An illustration: it keeps its size with large text, and screen readers skip it. */
export function Emoji({size, children}: {size: number; children: string}) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.emoji, {fontSize: size, lineHeight: size * 1.25}]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  // Android fades emoji by the alpha of its default text color.
  emoji: {color: INK, textAlign: 'center'},
});
