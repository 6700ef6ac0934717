import {useCallback, type Dispatch, type SetStateAction} from 'react';
import {CheckRow} from '../../components/CheckRow';
import {Chip} from '../../components/Chip';
import {ChipField, Field} from '../../components/Field';
import {Row} from '../../components/Layout';
import {MaterialChips} from '../../components/MaterialChips';
import {GROUP_LABELS} from '../../config/labels';
import {MATERIAL_GROUPS} from '../../rules/activity';
import type {FilterState} from '../../rules/filters';
import {sameItems, toggled} from '../../utils/lists';
import {useStored} from '../Contexts/FamilyContext';
import {useCatalogue} from '../Contexts/ServicesContext';
import {useStack} from '../routes';

type Props = {
  draft: FilterState;
  setDraft: Dispatch<SetStateAction<FilterState>>;
};

/** Fills the materials filter from the cupboard in one tap. */
export function CupboardChips({draft, setDraft}: Props) {
  const stack = useStack();
  const cupboard = useStored('cupboard');
  const stocked = cupboard.length > 0;
  const inUse =
    draft.onlyWithMaterials && sameItems(draft.materialIds, cupboard);
  return (
    <Row wrap>
      {stocked && (
        <Chip
          role="checkbox"
          emoji="🧺"
          label="Use my cupboard"
          on={inUse}
          onPress={() =>
            setDraft({
              ...draft,
              materialIds: cupboard,
              onlyWithMaterials: !inUse,
            })
          }
        />
      )}
      <Chip
        emoji={stocked ? '✏️' : '🧺'}
        label={stocked ? 'Edit cupboard' : 'Set up my cupboard'}
        onPress={() => stack.navigate('Cupboard')}
      />
    </Row>
  );
}

export function MaterialsFilter({draft, setDraft}: Props) {
  const {materials} = useCatalogue();

  const toggle = useCallback(
    (id: string) =>
      setDraft(current => ({
        ...current,
        materialIds: toggled(current.materialIds, id),
      })),
    [setDraft],
  );

  return (
    <>
      <Field label="Materials">
        <CheckRow
          label="Only show activities I have materials for"
          on={draft.onlyWithMaterials}
          onPress={() =>
            setDraft({...draft, onlyWithMaterials: !draft.onlyWithMaterials})
          }
        />
      </Field>
      {draft.onlyWithMaterials &&
        MATERIAL_GROUPS.map(group => (
          <ChipField key={group} label={GROUP_LABELS[group].label}>
            <MaterialChips
              materials={materials.filter(material => material.group === group)}
              chosen={draft.materialIds}
              onToggle={toggle}
            />
          </ChipField>
        ))}
    </>
  );
}
