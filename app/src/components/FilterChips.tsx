import type { SelectionProps } from './options';
import { Pill } from './Pill';
import { Rail } from './Rail';

export function FilterChips<Value>({
  options,
  value,
  onChange,
}: SelectionProps<Value>) {
  return (
    <Rail role="tablist">
      {options.map(option => (
        <Pill
          key={option.label}
          role="tab"
          aria-selected={option.value === value}
          label={option.label}
          isAccented={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Rail>
  );
}
