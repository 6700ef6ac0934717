import {StyleSheet} from 'react-native';
import {AVATARS} from '../config/avatars';
import {RADIUS} from '../config/scales';
import {Avatar} from './Avatar';
import {Row} from './Layout';
import {Tap} from './Tap';
import {useTheme} from './useTheme';

type Props = {value: string; onChange(avatar: string): void};

/** Tapping the chosen avatar again goes back to none. */
export function AvatarPicker({value, onChange}: Props) {
  const {teal} = useTheme().hues;
  return (
    <Row wrap role="radiogroup" aria-label="Avatar" style={styles.choices}>
      {AVATARS.map(({avatar, label}) => {
        const on = avatar === value;
        return (
          <Tap
            key={avatar}
            role="radio"
            label={label}
            on={on}
            onPress={() => onChange(on ? '' : avatar)}
            style={[styles.choice, on && {borderColor: teal.fill}]}>
            <Avatar name="" avatar={avatar} size={42} />
          </Tap>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Six across at most, which makes two full rows.
  choices: {gap: 1, maxWidth: 320},
  choice: {
    padding: 1,
    borderWidth: 3,
    borderColor: 'transparent',
    borderRadius: RADIUS.round,
  },
});
