import type { ReactNode } from 'react';
import { RatingSummary } from '@/components/safety/RatingSummary';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { PartialCheck } from '@/domain/safety/partialCheck';
import { SafetyDisclaimer } from './SafetyDisclaimer';
import { UnknownIngredients } from './UnknownIngredients';
import { WarningRow } from './WarningRow';

interface PartialCheckSectionProps {
  partialCheck: PartialCheck;
  onRetry: () => Promise<unknown>;
}

export function PartialCheckSection({ partialCheck, onRetry }: PartialCheckSectionProps): ReactNode {
  const { petRating, childRating, warnings, unknownIngredients } = partialCheck;
  return (
    <>
      <SectionHeading title="Partial check" caption="On this phone only" />
      <ListCard>
        {petRating || childRating ? (
          <ListRow title="Found so far" caption="The full check may find more.">
            <RatingSummary petRating={petRating} childRating={childRating} />
          </ListRow>
        ) : (
          <ListRow
            title="Not rated yet"
            caption="No warnings so far, but it could still be harmful. Keep it out of reach until you have the full check."
          />
        )}
        {warnings.map((warning, index) => (
          <WarningRow key={index} {...warning} />
        ))}
      </ListCard>
      <UnknownIngredients names={unknownIngredients} />
      <SafetyDisclaimer>
        <Button label="Try again" icon="refresh" onPress={onRetry} />
      </SafetyDisclaimer>
    </>
  );
}
