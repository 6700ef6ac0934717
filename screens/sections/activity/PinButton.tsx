import {HeaderPill} from '../../../components/HeaderButtons';
import type {Hue} from '../../../config/theme';
import type {Favorite} from '../../../rules/records';
import {timestampOf} from '../../../utils/day';
import {useStore, useStored} from '../../Contexts/FamilyContext';
import {useToasts} from '../../Contexts/ToastContext';

export function PinButton({activityId, hue}: {activityId: string; hue: Hue}) {
  const store = useStore();
  const {attempt} = useToasts();
  const pinned = useStored('favorites').some(
    pin => pin.activityId === activityId,
  );

  const flipped = (pins: readonly Favorite[]) => {
    const others = pins.filter(pin => pin.activityId !== activityId);
    return pinned
      ? others
      : [...others, {activityId, pinnedAt: timestampOf(new Date())}];
  };

  return (
    <HeaderPill
      hue={hue}
      icon={pinned ? 'heart' : 'heart-outline'}
      label={pinned ? 'Unpin from Favorites' : 'Pin to Favorites'}
      onPress={() => attempt(store.update('favorites', flipped))}
    />
  );
}
