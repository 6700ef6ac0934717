import {StyleSheet} from 'react-native';
import {RADIUS, SPACE} from '../config/scales';
import type {Child} from '../rules/records';
import {Avatar} from './Avatar';
import {CheckMark} from './CheckRow';
import {Icon} from './Icon';
import {Row, Stack} from './Layout';
import {Pill} from './Pill';
import {Tap, type TapRole} from './Tap';
import {Text} from './Text';
import {useTheme} from './useTheme';

export const ageLabel = (years: number) =>
  years < 1 ? 'Under 1' : `Age ${years}`;

type Props = {
  child: Child;
  years: number;
  detail?: string;
  role?: TapRole;
  on?: boolean;
  onPress(): void;
};

export function ChildRow({
  child,
  years,
  detail,
  role,
  on = false,
  onPress,
}: Props) {
  const {card, line, muted, hues} = useTheme();
  return (
    <Tap
      role={role}
      on={on}
      label={[child.name, ageLabel(years), detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[
        styles.row,
        {backgroundColor: card, borderColor: on ? hues.teal.fill : line},
      ]}>
      <Avatar name={child.name} avatar={child.avatar} size={54} />
      <Stack fill gap="xs">
        <Text kind="heading">{child.name}</Text>
        <Row wrap>
          <Pill label={ageLabel(years)} ground={hues.pink.tint} />
          {detail && (
            <Text kind="detail" muted>
              {detail}
            </Text>
          )}
        </Row>
      </Stack>
      {role ? (
        <CheckMark on={on} round={role === 'radio'} />
      ) : (
        <Icon name="chevron-forward" color={muted} />
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderWidth: 2,
    borderRadius: RADIUS.section,
  },
});
