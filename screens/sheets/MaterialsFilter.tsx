import {useCallback, type Dispatch, type SetStateAction} from 'react';
import {CheckRow} from '../../components/CheckRow';
import {Chip} from '../../components/Chip';
import {ChipField, Field} from '../../components/Field';
import {Row} from '../../components/Layout';
import {MaterialChips} from '../../components/MaterialChips';
import {GROUP_LABELS} from '../../config/labels';
import {MATERIAL_GROUPS} from '../../rules/activity';
import type {FilterState} from '../../rules/filters';
import {toggled} from '../../utils/lists';
import {useStored} from '../Contexts/FamilyContext';
import {useCatalogue} from '../Contexts/ServicesContext';
import {useStack} from '../routes';

type Props = {
  draft: FilterState;
  setDraft: Dispatch<SetStateAction<FilterState>>;
};

export function MaterialsFilter({draft, setDraft}: Props) {
  const stack = useStack();
  const {materials} = useCatalogue();
  const cupboard = useStored('cupboard');
  const stocked = cupboard.length > 0;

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
        <Row wrap>
          {stocked && (
            <Chip
              emoji="🧺"
              label="Use my cupboard"
              onPress={() =>
                setDraft({
                  ...draft,
                  materialIds: cupboard,
                  onlyWithMaterials: true,
                })
              }
            />
          )}
          <Chip
            emoji="✏️"
            label={stocked ? 'Edit cupboard' : 'Set up my cupboard'}
            onPress={() => stack.navigate('Cupboard')}
          />
        </Row>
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
