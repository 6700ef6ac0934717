import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACE} from '../config/scales';
import type {Hue} from '../config/theme';
import {Emoji} from './Emoji';
import {Icon} from './Icon';
import {Stack} from './Layout';
import {Tap} from './Tap';
import {Text} from './Text';
import {useTheme} from './useTheme';

type Props = {
  hue: Hue;
  emoji: string;
  title: string;
  detail: string;
  aside?: ReactNode;
  onPress(): void;
};

/** A tinted invitation to go somewhere. */
export function Banner({hue, emoji, title, detail, aside, onPress}: Props) {
  const {hues, text} = useTheme();
  return (
    <View style={[styles.banner, {backgroundColor: hues[hue].tint}]}>
      <Tap label={`${title}. ${detail}`} onPress={onPress} style={styles.main}>
        <Emoji size={30}>{emoji}</Emoji>
        <Stack fill>
          <Text kind="card">{title}</Text>
          <Text kind="detail">{detail}</Text>
        </Stack>
        {!aside && <Icon name="chevron-forward" color={text} />}
      </Tap>
      {aside}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.section,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
  },
});
