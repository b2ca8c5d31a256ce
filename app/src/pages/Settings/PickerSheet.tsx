import { useState } from 'react';
import tw from 'twrnc';
import { Button } from '@/components/Button';
import { closeSheet } from '@/components/openSheets';
import { OptionPicker } from '@/components/OptionPicker';
import type { SelectionProps } from '@/components/options';
import { Sheet } from '@/components/Sheet';

interface Props extends SelectionProps<string> {
  title: string;
  onDismiss(): void;
}

/** Calls `onChange` on Save rather than for each value that the wheel passes. */
export function PickerSheet({
  title,
  options,
  value,
  onChange,
  onDismiss,
}: Props) {
  const [selectedValue, setSelectedValue] = useState(value);

  function saveSelection() {
    onChange(selectedValue);
    closeSheet();
  }

  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <OptionPicker
        label={title}
        options={options}
        value={selectedValue}
        onChange={setSelectedValue}
      />
      <Button label="Save" onPress={saveSelection} style={tw`mx-4 mt-4`} />
    </Sheet>
  );
}
