import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { getProductTitle, toProductLabel } from '@/domain/safety/productCheck';
import { useListProductConflictsQuery } from '@/store/productChecks/productCheckEndpoints';
import type { ProductCheck } from '@/types/safety';

/** A longer list would push the flagged ingredients out of view. */
const COLLAPSED_ROW_COUNT = 3;

/** Names the saved products that must never be mixed with `check`. */
export function ProductConflicts({ check }: { check: ProductCheck }): ReactNode {
  const {
    currentData: conflicts = [],
    isError,
    refetch,
  } = useListProductConflictsQuery(toProductLabel(check));
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleConflicts = isExpanded ? conflicts : conflicts.slice(0, COLLAPSED_ROW_COUNT);

  if (isError) {
    return (
      <Banner
        tone="warning"
        icon="alert-circle-outline"
        title="We couldn’t compare your saved products"
        message="Never mix one cleaner with another."
      >
        <Button label="Try again" variant="outline" isCompact onPress={refetch} />
      </Banner>
    );
  }
  if (conflicts.length === 0) return null;

  return (
    <>
      <SectionHeading title="Never mix with" caption="From your saved products" />
      <ListCard>
        {visibleConflicts.map(({ product, harm }) => (
          <ListRow
            key={product.id}
            title={getProductTitle(product)}
            caption={harm}
            leading={<IconTile icon="flask-off-outline" tone="danger" />}
          />
        ))}
        {visibleConflicts.length < conflicts.length && (
          <Button label={`Show all ${conflicts.length}`} variant="text" onPress={() => setIsExpanded(true)} />
        )}
      </ListCard>
    </>
  );
}
