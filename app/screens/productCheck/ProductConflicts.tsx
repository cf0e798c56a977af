import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { getProductTitle, toProductLabel } from '@/domain/safety/productCheck';
import { useListProductConflictsQuery } from '@/store/productChecks/productCheckEndpoints';
import type { ProductCheck } from '@/types/safety';

/** Names the saved products that must never be mixed with `check`. */
export function ProductConflicts({ check }: { check: ProductCheck }): ReactNode {
  const {
    currentData: conflicts = [],
    isError,
    refetch,
  } = useListProductConflictsQuery(toProductLabel(check));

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
        {conflicts.map(({ product, harm }) => (
          <ListRow
            key={product.id}
            title={getProductTitle(product)}
            caption={harm}
            leading={<IconTile icon="flask-off-outline" tone="danger" />}
          />
        ))}
      </ListCard>
    </>
  );
}
