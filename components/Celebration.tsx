import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  withDelay,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {RADIUS} from '../config/scales';
import {INK} from '../config/theme';
import {RingedDisc} from './Disc';
import {Emoji} from './Emoji';
import {Icon} from './Icon';
import {useEntrance} from './useEntrance';
import {useTheme} from './useTheme';

export const CELEBRATION_MS = 1400;

const SIZE = 160;
const CONFETTI = ['🎉', '⭐', '🌱', '💛', '🎊', '🌟', '🌼'];

const spring = () => withSpring(1, {duration: 450, dampingRatio: 0.55});
const springLater = () => withDelay(250, spring());
const drift = () =>
  withTiming(1, {duration: CELEBRATION_MS, easing: Easing.linear});

type PieceProps = {time: SharedValue<number>; place: number};

function Ring({time, place}: PieceProps) {
  const {teal} = useTheme().hues;
  const spreading = useAnimatedStyle(() => ({
    opacity: Math.max(0, 0.7 - time.get() * 1.2),
    transform: [{scale: 0.6 + time.get() * (2 + place)}],
  }));
  return (
    <Animated.View
      style={[styles.ring, {borderColor: teal.bright}, spreading]}
    />
  );
}

function Confetto({time, place}: PieceProps) {
  const falling = useAnimatedStyle(() => ({
    opacity: Math.min(1, (1 - time.get()) * 4),
    transform: [
      {translateY: time.get() * (420 + ((place * 3) % 5) * 70)},
      {rotate: `${time.get() * (place % 2 ? 200 : -200)}deg`},
    ],
  }));
  return (
    <Animated.View style={falling}>
      <Emoji size={30}>{CONFETTI[place]}</Emoji>
    </Animated.View>
  );
}

/** Plays over the screen, which stays usable underneath. */
export function Celebration() {
  const {page} = useTheme();
  const disc = useEntrance(spring);
  const tick = useEntrance(springLater);
  const time = useEntrance(drift);
  const discGrowing = useAnimatedStyle(() => ({
    transform: [{scale: disc.get()}],
  }));
  const tickGrowing = useAnimatedStyle(() => ({
    transform: [{scale: tick.get()}],
  }));

  return (
    <View
      aria-hidden
      testID="celebration"
      style={[
        StyleSheet.absoluteFill,
        styles.stage,
        {backgroundColor: `${page}D9`},
      ]}>
      <View style={styles.sky}>
        {CONFETTI.map((emoji, place) => (
          <Confetto key={emoji} time={time} place={place} />
        ))}
      </View>
      <Ring time={time} place={0} />
      <Ring time={time} place={1} />
      <Animated.View style={discGrowing}>
        <RingedDisc size={SIZE} hue="teal">
          <Animated.View style={tickGrowing}>
            <Icon name="checkmark" size={80} color={INK} />
          </Animated.View>
        </RingedDisc>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  sky: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'space-around',
  },
  ring: {
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    borderWidth: 4,
    borderRadius: RADIUS.round,
  },
});
