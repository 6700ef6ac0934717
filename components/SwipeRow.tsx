import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {PINNED_TEXT_SCALE, RADIUS, SPACE} from '../config/scales';
import type {Hue} from '../config/theme';
import type {Action} from './Button';
import {Icon, type IconName} from './Icon';
import {Tap} from './Tap';
import {Text} from './Text';
import {useTheme} from './useTheme';

const ACTION_WIDTH = 80;

type Props = {
  actions: (Action & {icon: IconName; hue: Hue})[];
  /** A mouse's drag ends in a click, which a swiped row must ignore. */
  children(swiped: boolean): ReactNode;
};

/** Slides left to show its actions. They exist only then, so nothing hidden takes focus. */
export function SwipeRow({actions, children}: Props) {
  const {hues} = useTheme();
  const [open, setOpen] = useState(false);

  const renderActions = (row: SwipeableMethods) => (
    <View style={[styles.actions, {width: actions.length * ACTION_WIDTH}]}>
      {open &&
        actions.map(({label, icon, hue, onPress}) => (
          <Tap
            key={label}
            label={label}
            onPress={() => {
              row.close();
              onPress();
            }}
            style={[styles.action, {backgroundColor: hues[hue].fill}]}>
            <Icon name={icon} color={hues[hue].onFill} />
            <Text
              kind="caption"
              color={hues[hue].onFill}
              maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
              {label}
            </Text>
          </Tap>
        ))}
    </View>
  );

  return (
    <Swipeable
      overshootRight={false}
      rightThreshold={ACTION_WIDTH / 2}
      containerStyle={styles.row}
      onSwipeableOpenStartDrag={() => setOpen(true)}
      onSwipeableClose={() => setOpen(false)}
      renderRightActions={(_progress, _offset, row) => renderActions(row)}>
      {children(open)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: {overflow: 'visible'},
  actions: {flexDirection: 'row'},
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: SPACE.sm,
    borderRadius: RADIUS.card,
  },
});
