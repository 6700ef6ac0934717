import type {ReactNode, Ref} from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import {TARGET} from '../config/scales';

export type TapRole = 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';

type Props = {
  ref?: Ref<View>;
  label: string;
  role?: TapRole;
  /** Ticked, switched on or selected, as the role has it. */
  on?: boolean;
  disabled?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
  children: ReactNode;
};

/** What every control is made of: a name, a role, a state, room for a thumb, and a pressed look. */
export function Tap({label, role = 'button', on, style, ...rest}: Props) {
  return (
    <Pressable
      // iOS has no trait for a tab, and would give it no role at all.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      aria-label={label}
      aria-checked={role === 'button' || role === 'tab' ? undefined : on}
      aria-selected={role === 'tab' ? on : undefined}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: TARGET, minHeight: TARGET},
  pressed: {opacity: 0.7},
});
