import {
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import {FONTS, TYPE} from '../config/scales';
import {useTheme} from './useTheme';

type Kind = keyof typeof TYPE;

export type TextProps = NativeTextProps & {
  kind?: Kind;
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

/** The height that Baloo 2 asks for, in ems. Its lines are set tighter than that. */
const HEADING_HEIGHT = 1.602;

/** iOS tightens a line from the top alone, which would cut the accent off an É. */
function centeredOnIos(type: (typeof TYPE)[Kind]): TextStyle {
  const shift = (type.fontSize * HEADING_HEIGHT - type.lineHeight) / 2;
  return Platform.OS === 'ios' && type.fontFamily === FONTS.heading
    ? {...type, paddingTop: shift, marginBottom: -shift}
    : type;
}

const kinds = StyleSheet.create(
  Object.fromEntries(
    Object.entries(TYPE).map(([kind, type]) => [kind, centeredOnIos(type)]),
  ),
);

const styles = StyleSheet.create({
  // Left, so that a line that starts with an Arabic or Hebrew name stays in its column.
  text: {flexShrink: 1, minWidth: 0, maxWidth: '100%', textAlign: 'left'},
  centered: {textAlign: 'center'},
  fill: {flex: 1},
});
