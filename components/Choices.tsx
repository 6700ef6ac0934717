import {Chip} from './Chip';
import {ChipField} from './Field';

type Props<T extends string> = {
  label: string;
  aside?: string;
  hint?: string;
  options: readonly T[];
  labels: Record<T, {label: string; spoken?: string; emoji?: string}>;
  chosen: readonly (T | null)[];
  onToggle(option: T): void;
};

export function Choices<T extends string>({
  options,
  labels,
  chosen,
  onToggle,
  ...field
}: Props<T>) {
  return (
    <ChipField {...field}>
      {options.map(option => (
        <Chip
          key={option}
          role="checkbox"
          {...labels[option]}
          on={chosen.includes(option)}
          onPress={() => onToggle(option)}
        />
      ))}
    </ChipField>
  );
}
