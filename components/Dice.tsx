import {StyleSheet} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import {RADIUS, SPACE} from '../config/scales';
import {RingedDisc} from './Disc';
import {Emoji} from './Emoji';
import {useGutters} from './Page';
import {Tap} from './Tap';
import {useEntrance} from './useEntrance';
import {useTheme} from './useTheme';

export const TUMBLE_MS = 650;

const BUTTON_SIZE = 70;

/** The room a list leaves at its end, so that its last card clears the button. */
export const DICE_CLEARANCE = BUTTON_SIZE + SPACE.md;

/** Render it before the list, so that a keyboard or screen reader reaches it without passing every card. */
export function DiceButton({onPress}: {onPress(): void}) {
  const {header} = useTheme().hues.purple;
  const {paddingRight} = useGutters();
  return (
    <Tap
      label="Random activity"
      onPress={onPress}
      style={[
        styles.button,
        {
          right: paddingRight,
          backgroundColor: header,
          boxShadow: `0 4px 12px ${header}80`,
        },
      ]}>
      <Emoji size={34}>🎲</Emoji>
    </Tap>
  );
}

const tumble = () =>
  withTiming(1, {duration: TUMBLE_MS, easing: Easing.out(Easing.cubic)});

/** Tumbles once when it appears. Give it a new key to roll it again. */
export function TumblingDice() {
  const progress = useEntrance(tumble);
  const tumbling = useAnimatedStyle(() => ({
    transform: [
      {scale: 1 + Math.sin(progress.get() * Math.PI) * 0.35},
      {rotate: `${progress.get() * 720}deg`},
    ],
  }));
  return (
    <RingedDisc size={170} hue="purple">
      <Animated.View style={tumbling}>
        <Emoji size={76}>🎲</Emoji>
      </Animated.View>
    </RingedDisc>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    zIndex: 1,
    bottom: SPACE.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
