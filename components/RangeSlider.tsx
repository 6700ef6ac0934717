import {useRef, useState} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import {RADIUS, TARGET} from '../config/scales';
import {range} from '../utils/lists';
import {SliderThumb} from './SliderThumb';
import {Text} from './Text';
import {useTheme} from './useTheme';

const SLOP = 5;

type Range = [number, number];

type Props = {
  min: number;
  max: number;
  /** The names of the lower and the upper thumb. */
  labels: [string, string];
  value: Range;
  onChange(value: Range): void;
};

const clamp = (value: number, least: number, most: number) =>
  Math.min(Math.max(value, least), most);

/** Two thumbs on whole-number stops. Drag a thumb, or tap a stop to bring the nearer one. */
export function RangeSlider({
  min,
  max,
  labels,
  value: [low, high],
  onChange,
}: Props) {
  const {line, hues} = useTheme();
  const [width, setWidth] = useState(0);
  const drag = useRef({startX: 0, leftEdge: 0, otherEnd: 0, moved: false});

  const percentOf = (stops: number) =>
    `${(stops / (max - min)) * 100}%` as const;
  const positionAt = (x: number) =>
    min + ((x - TARGET / 2) / (width - TARGET)) * (max - min);

  const follow = ({nativeEvent}: GestureResponderEvent) => {
    const {leftEdge, otherEnd} = drag.current;
    const stop = clamp(
      Math.round(positionAt(nativeEvent.pageX - leftEdge)),
      min,
      max,
    );
    const next: Range = [Math.min(stop, otherEnd), Math.max(stop, otherEnd)];
    if (next[0] !== low || next[1] !== high) {
      onChange(next);
    }
  };

  const grab = (event: GestureResponderEvent) => {
    const {pageX, locationX} = event.nativeEvent;
    drag.current = {
      startX: pageX,
      moved: false,
      leftEdge: pageX - locationX,
      otherEnd: positionAt(locationX) < (low + high) / 2 ? high : low,
    };
  };

  // A thumb that lands here on its way to scrolling the page changes nothing.
  const move = (event: GestureResponderEvent) => {
    drag.current.moved ||=
      Math.abs(event.nativeEvent.pageX - drag.current.startX) > SLOP;
    if (drag.current.moved) {
      follow(event);
    }
  };

  return (
    <View
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grab}
      onResponderMove={move}
      onResponderRelease={follow}
      style={styles.slider}>
      <View style={styles.rail}>
        <View style={[styles.track, {backgroundColor: line}]}>
          <View
            style={[
              styles.track,
              {
                left: percentOf(low - min),
                width: percentOf(high - low),
                backgroundColor: hues.teal.fill,
              },
            ]}
          />
        </View>
        <SliderThumb
          label={labels[0]}
          left={percentOf(low - min)}
          min={min}
          max={high}
          value={low}
          onChange={to => onChange([clamp(to, min, high), high])}
        />
        <SliderThumb
          label={labels[1]}
          left={percentOf(high - min)}
          min={low}
          max={max}
          value={high}
          onChange={to => onChange([low, clamp(to, low, max)])}
        />
      </View>
      <View aria-hidden style={styles.stops}>
        {range(max - min + 1, min).map(stop => (
          <Text
            key={stop}
            kind="label"
            centered
            muted={stop < low || stop > high}
            style={styles.stop}>
            {stop}
          </Text>
        ))}
      </View>
      {/* Takes every touch, so that `locationX` is always measured from the slider's edge. */}
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const STOP_WIDTH = 24;

const styles = StyleSheet.create({
  slider: {cursor: 'pointer', userSelect: 'none'},
  rail: {
    height: TARGET,
    justifyContent: 'center',
    marginHorizontal: TARGET / 2,
  },
  track: {height: 8, borderRadius: RADIUS.round},
  stops: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: (TARGET - STOP_WIDTH) / 2,
  },
  stop: {width: STOP_WIDTH},
});
