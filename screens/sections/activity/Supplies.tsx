import {CheckRow} from '../../../components/CheckRow';
import {Stack} from '../../../components/Layout';
import {SectionCard} from '../../../components/Section';
import {Text} from '../../../components/Text';
import type {Activity, Supply} from '../../../rules/activity';
import {ownedMaterial} from '../../../rules/supplies';
import {uncapitalized} from '../../../utils/phrases';
import {useStored} from '../../Contexts/FamilyContext';
import {useMaterialLabel} from '../../Contexts/ServicesContext';
import {useProgress} from '../../hooks/useProgress';

type Props = {
  supplies: readonly Supply[];
  ticked: readonly string[];
  onToggle(materialId: string): void;
};

export function SupplyChecklist({supplies, ticked, onToggle}: Props) {
  const labelOf = useMaterialLabel();
  const cupboard = new Set(useStored('cupboard'));

  const nameOf = (id: string) => uncapitalized(labelOf(id));
  const detailOf = ({optional, alternatives}: Supply) =>
    [
      ...(optional ? ['Optional'] : []),
      ...alternatives.map(id => `or ${nameOf(id)}`),
    ].join(', ');
  const cupboardNote = (supply: Supply) => {
    const owned = ownedMaterial(supply, cupboard);
    return owned === supply.materialId
      ? 'In your cupboard'
      : owned && `In your cupboard: ${nameOf(owned)}`;
  };

  return (
    <SectionCard emoji="🧺" title="You'll need">
      <Stack>
        {supplies.length === 0 && <Text>Nothing at all. Just each other.</Text>}
        {supplies.map(supply => (
          <CheckRow
            key={supply.materialId}
            label={supply.label}
            detail={detailOf(supply)}
            note={cupboardNote(supply)}
            on={ticked.includes(supply.materialId)}
            onPress={() => onToggle(supply.materialId)}
          />
        ))}
      </Stack>
    </SectionCard>
  );
}

export function Supplies({activity}: {activity: Activity}) {
  const {progress, toggleSupply} = useProgress(activity.id);
  return (
    <SupplyChecklist
      supplies={activity.supplies}
      ticked={progress.supplies}
      onToggle={toggleSupply}
    />
  );
}
