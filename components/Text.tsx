import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {TYPE} from '../config/scales';
import {useTheme} from './useTheme';

export type TextProps = NativeTextProps & {
  kind?: keyof typeof TYPE;
  color?: string;
  muted?: boolean;
  centered?: boolean;
  /** Takes the room that its neighbors in a row leave. */
  fill?: boolean;
};

export function Text({
  kind = 'body',
  color,
  muted,
  centered,
  fill,
  style,
  ...rest
}: TextProps) {
  const theme = useTheme();
  return (
    <NativeText
      style={[
        styles.text,
        kinds[kind],
        {color: color ?? (muted ? theme.muted : theme.text)},
        centered && styles.centered,
        fill && styles.fill,
        style,
      ]}
      {...rest}
    />
  );
}

const kinds = StyleSheet.create(TYPE);

const styles = StyleSheet.create({
  // Left, so that a line that starts with an Arabic or Hebrew name stays in its column.
  text: {flexShrink: 1, maxWidth: '100%', textAlign: 'left'},
  centered: {textAlign: 'center'},
  fill: {flex: 1},
});
