import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {RADIUS, SPACE, TARGET} from '../config/scales';
import type {Hue} from '../config/theme';
import {Emoji} from './Emoji';
import {Row, Stack} from './Layout';
import {Text} from './Text';
import {useCardSurface, useTheme} from './useTheme';

type Props = {title: string; aside?: ReactNode; children?: ReactNode};

/** A titled stretch of the page. */
export function Section({title, aside, children}: Props) {
  return (
    <Stack role="group" aria-label={title}>
      <Row wrap style={styles.titleRow}>
        <Text role="heading" kind="section" style={styles.title}>
          {title}
        </Text>
        {aside}
      </Row>
      {children}
    </Stack>
  );
}

/** A titled card. With a hue it is tinted and striped, to stand out. */
export function SectionCard({
  emoji,
  title,
  hue,
  aside,
  children,
}: Props & {emoji: string; hue?: Hue}) {
  const {hues} = useTheme();
  const surface = useCardSurface();
  return (
    <Stack
      gap="md"
      role="group"
      aria-label={title}
      style={[
        styles.card,
        hue
          ? [
              styles.striped,
              {
                backgroundColor: hues[hue].tint,
                borderLeftColor: hues[hue].bright,
              },
            ]
          : surface,
      ]}>
      <Row wrap>
        <Row style={styles.title}>
          <Emoji size={20}>{emoji}</Emoji>
          <Text role="heading" kind="heading">
            {title}
          </Text>
        </Row>
        {aside}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  titleRow: {minHeight: TARGET, alignContent: 'center'},
  title: {flexShrink: 1, marginRight: 'auto'},
  card: {padding: SPACE.gutter, borderRadius: RADIUS.section},
  striped: {borderLeftWidth: 5, paddingLeft: SPACE.gutter - 5},
});
