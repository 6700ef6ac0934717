import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {PINNED_TEXT_SCALE, RADIUS, SPACE} from '../config/scales';
import type {Hue} from '../config/theme';
import type {Action} from './Button';
import {Emoji} from './Emoji';
import {Tap} from './Tap';
import {Text} from './Text';
import {useCardColumns, useRoomForArt} from './useRoom';
import {useTheme} from './useTheme';

type Tab = Action & {emoji: string; hue: Hue; on: boolean};

export function TabBar({tabs}: {tabs: Tab[]}) {
  const {card, line, muted, hues} = useTheme();
  const {left, right, bottom} = useSafeAreaInsets();
  // A phone on its side has width to spare, and no height.
  const wide = useCardColumns() > 1;
  const sideways = !useRoomForArt() && wide;
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: card,
          borderColor: line,
          paddingLeft: left,
          paddingRight: right,
          paddingBottom: bottom,
        },
      ]}>
      {tabs.map(({emoji, hue, ...tab}) => (
        <Tap
          key={tab.label}
          role="tab"
          style={[styles.tab, sideways && styles.sideways]}
          {...tab}>
          <View
            style={[
              styles.pill,
              {backgroundColor: tab.on ? hues[hue].tint : card},
            ]}>
            <Emoji size={20}>{emoji}</Emoji>
          </View>
          <Text
            kind="caption"
            centered
            color={tab.on ? hues[hue].text : muted}
            maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
            {tab.label}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', borderTopWidth: 1},
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACE.sm},
  sideways: {flexDirection: 'row', justifyContent: 'center'},
  pill: {width: 60, paddingVertical: 3, borderRadius: RADIUS.card},
});
