import {StyleSheet, View, type DimensionValue} from 'react-native';
import {TARGET} from '../config/scales';
import {Disc} from './Disc';
import {useTheme} from './useTheme';

const ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** How far each screen-reader action and each key moves the thumb. */
const MOVES: Record<string, number> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  Home: -Infinity,
  End: Infinity,
};

type KeyPress = {nativeEvent: {key: string}; preventDefault(): void};

type Props = {
  label: string;
  left: DimensionValue;
  min: number;
  max: number;
  value: number;
  /** May be given a value past `min` or `max`. */
  onChange(value: number): void;
};

export function SliderThumb({label, left, min, max, value, onChange}: Props) {
  const {card, hues} = useTheme();
  const keyboard = {
    onKeyDown(event: KeyPress) {
      const move = MOVES[event.nativeEvent.key];
      if (move) {
        event.preventDefault();
        onChange(value + move);
      }
    },
  };

  return (
    <View
      accessible
      // VoiceOver offers its up and down swipes only under this older name for a slider.
      accessibilityRole="adjustable"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={String(value)}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({nativeEvent}) =>
        onChange(value + MOVES[nativeEvent.actionName])
      }
      style={[styles.thumb, {left}]}
      {...keyboard}>
      <Disc size={30} ground={hues.teal.fill}>
        <Disc size={14} ground={card} />
      </Disc>
    </View>
  );
}

const styles = StyleSheet.create({
  thumb: {
    position: 'absolute',
    width: TARGET,
    height: TARGET,
    marginLeft: -TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
