import {memo} from 'react';
import type {Material} from '../rules/activity';
import {Chip} from './Chip';

type ChipProps = {material: Material; on: boolean; onToggle(id: string): void};

const MaterialChip = memo(({material, on, onToggle}: ChipProps) => (
  <Chip
    role="checkbox"
    label={material.label}
    on={on}
    onPress={() => onToggle(material.id)}
  />
));

type Props = {
  materials: readonly Material[];
  chosen: readonly string[];
  onToggle(id: string): void;
};

export function MaterialChips({materials, chosen, onToggle}: Props) {
  return materials.map(material => (
    <MaterialChip
      key={material.id}
      material={material}
      on={chosen.includes(material.id)}
      onToggle={onToggle}
    />
  ));
}
