import type {ComponentProps} from 'react';
import {EmptyState} from '../../../components/EmptyState';
import {useStack} from '../../routes';

export function NoChildYet(
  words: Omit<ComponentProps<typeof EmptyState>, 'action'>,
) {
  const stack = useStack();
  return (
    <EmptyState
      {...words}
      action={{
        label: 'Add a child',
        onPress: () => stack.navigate('ChildForm'),
      }}
    />
  );
}
