import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Hue} from '../config/theme';
import {useTheme} from './useTheme';

type Props = {
  size: number;
  ground: string;
  radius?: number;
  children?: ReactNode;
};

/** A circle with something in its middle or, given a radius, a tile. */
export function Disc({size, ground, radius = size / 2, children}: Props) {
  return (
    <View
      style={[
        styles.disc,
        {
          width: size,
          height: size,
          borderRadius: radius,
          backgroundColor: ground,
        },
      ]}>
      {children}
    </View>
  );
}

export function RingedDisc({
  size,
  hue,
  children,
}: {
  size: number;
  hue: Hue;
  children: ReactNode;
}) {
  const {bright, tint} = useTheme().hues[hue];
  return (
    <Disc size={size} ground={tint}>
      <Disc size={size * 0.82} ground={bright}>
        {children}
      </Disc>
    </Disc>
  );
}

const styles = StyleSheet.create({
  disc: {alignItems: 'center', justifyContent: 'center'},
});
