import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Text } from '@/components/ui/Text';
import { formatTimeBudget, FULL_RESET_MINUTES, TIME_BUDGETS } from '@/domain/scans/timeBudget';
import type { TimeBudget } from '@/types/scan';

interface TimeBudgetFieldProps {
  value: TimeBudget;
  onChange: (timeBudgetMin: TimeBudget) => void;
}

export function TimeBudgetField({ value, onChange }: TimeBudgetFieldProps): ReactNode {
  return (
    <>
      <Text variant="rowTitle">How long have you got?</Text>
      <ChipGroup label="Time budget">
        {TIME_BUDGETS.map((minutes, index) => {
          // Only the first chip shows the unit, so that all five fit on one line.
          const hasFullLabel = index === 0 || minutes === FULL_RESET_MINUTES;
          return (
            <Chip
              key={minutes}
              role="radio"
              label={hasFullLabel ? formatTimeBudget(minutes) : String(minutes)}
              accessibilityLabel={formatTimeBudget(minutes)}
              isSelected={minutes === value}
              onPress={() => onChange(minutes)}
            />
          );
        })}
      </ChipGroup>
    </>
  );
}
