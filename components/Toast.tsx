import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RADIUS, SPACE} from '../config/scales';
import {DARK, LIGHT} from '../config/theme';
import {Announced} from './Announced';
import {LinkButton, type Action} from './Button';
import {Row} from './Layout';
import {useLargeText} from './useRoom';
import {useTheme} from './useTheme';

/** Clear of the tab bar and of a screen's footer. */
const LIFT = 92;
/** Large text stacks a footer's buttons. */
const STACKED_LIFT = 156;

type Props = {message: string; action?: Action};

/** A passing message, in the opposite theme. Taps go through it, except on its action. */
export function Toast({message, action}: Props) {
  const {card, text, hues} = useTheme().dark ? LIGHT : DARK;
  const {bottom} = useSafeAreaInsets();
  const lift = useLargeText() ? STACKED_LIFT : LIFT;
  return (
    <View style={[styles.place, {bottom: bottom + lift}]}>
      <Row gap="md" style={[styles.toast, {backgroundColor: card}]}>
        <View style={styles.message}>
          <Announced role="alert" kind="label" color={text}>
            {message}
          </Announced>
        </View>
        {action && <LinkButton color={hues.teal.text} {...action} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: SPACE.gutter,
    right: SPACE.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 420,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.card,
    boxShadow: '0 4px 14px #00000040',
    pointerEvents: 'box-none',
  },
  message: {flex: 1, paddingVertical: SPACE.lg, pointerEvents: 'none'},
});
