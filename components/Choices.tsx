import {Chip} from './Chip';
import {ChipField} from './Field';

type Props<T extends string> = {
  label: string;
  hint?: string;
  options: readonly T[];
  labels: Record<T, {label: string; emoji?: string}>;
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
          label={labels[option].label}
          emoji={labels[option].emoji}
          on={chosen.includes(option)}
          onPress={() => onToggle(option)}
        />
      ))}
    </ChipField>
  );
}
