import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RADIUS, SPACE} from '../config/scales';
import {INK, type Hue} from '../config/theme';
import {useGutters} from './Page';
import {useTheme} from './useTheme';

type CurveProps = {hue: Hue; children?: ReactNode};

function useCurve(hue: Hue) {
  const {header} = useTheme().hues[hue];
  return {
    shape: [styles.curve, useGutters(), {backgroundColor: header}],
    shadow: {boxShadow: `0 4px 10px ${header}4D`},
  };
}

/** Screens start with light icons in the status bar, which a bright header would hide. */
function useStatusBarOn(hue: Hue) {
  const navigation = useNavigation();
  const bright = useTheme().hues[hue].onHeader === INK;
  useLayoutEffect(() => {
    if (bright) {
      navigation.setOptions({statusBarStyle: 'dark'});
      return () => navigation.setOptions({statusBarStyle: 'light'});
    }
  }, [bright, navigation]);
}

/** The colored curve pinned to the top of a screen. Make it `flat` above a `Hero`. */
export function HeaderCurve({
  hue,
  flat,
  children,
}: CurveProps & {flat?: boolean}) {
  const {shape, shadow} = useCurve(hue);
  const {top} = useSafeAreaInsets();
  useStatusBarOn(hue);
  return (
    <View
      style={[
        shape,
        !flat && shadow,
        styles.pinned,
        {paddingTop: top + SPACE.lg},
      ]}>
      {children}
    </View>
  );
}

/** Carries the header's color on down the page, and scrolls away under it. */
export function Hero({hue, children}: CurveProps) {
  const {shape, shadow} = useCurve(hue);
  return <View style={[shape, shadow, styles.hero]}>{children}</View>;
}

/** Keeps the hero's color behind a list that is pulled down past its top. */
const OVERSCROLL = 600;

const styles = StyleSheet.create({
  curve: {
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
  },
  // What follows starts under the curve, so that it shows through the corners as it scrolls.
  pinned: {zIndex: 1, marginBottom: -RADIUS.header, paddingBottom: SPACE.lg},
  hero: {
    marginTop: -OVERSCROLL,
    paddingTop: OVERSCROLL,
    paddingBottom: SPACE.gutter,
  },
});
