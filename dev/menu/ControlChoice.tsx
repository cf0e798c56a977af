import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useState, type ReactNode } from 'react';
import type { DevControls } from '@/dev/devControls';

interface ControlChoiceProps<Name extends keyof DevControls> {
  title: string;
  controls: DevControls;
  name: Name;
  options: readonly (DevControls[Name] & string)[];
}

export function ControlChoice<Name extends keyof DevControls>({
  title,
  controls,
  name,
  options,
}: ControlChoiceProps<Name>): ReactNode {
  const [value, setValue] = useState(controls[name]);

  function selectOption(option: DevControls[Name]): void {
    Object.assign(controls, { [name]: option });
    setValue(option);
  }

  return (
    <>
      <SectionHeading title={title} />
      <ChipGroup label={title}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={option}
            isSelected={option === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
