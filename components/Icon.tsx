import {Ionicons} from '@react-native-vector-icons/ionicons/static';
import type {ComponentProps} from 'react';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type Props = {name: IconName; color: string; size?: number};

/** Screen readers skip it: the control around it carries the words. */
export function Icon({name, color, size = 22}: Props) {
  return <Ionicons aria-hidden name={name} color={color} size={size} />;
}
