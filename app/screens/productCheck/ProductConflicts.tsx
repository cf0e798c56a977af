import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { getProductTitle, toProductLabel } from '@/domain/safety/productCheck';
import { useListOtherProductsQuery } from '@/store/productChecks/productCheckEndpoints';
import type { ProductCheck } from '@/types/safety';
import { useProductConflicts } from './useProductConflicts';

/** A longer list would push the flagged ingredients out of view. */
const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_INCREMENT = 10;

/** Names the saved products that must never be mixed with `check`. */
export function ProductConflicts({ check }: { check: ProductCheck }): ReactNode {
  const { currentData: products, isError, refetch } = useListOtherProductsQuery(toProductLabel(check));
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  // The extra conflict decides whether to offer more rows.
  const { conflicts, isSearching } = useProductConflicts(check, products, rowCount + 1);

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

  return (
    <>
      {conflicts.length > 0 && (
        <>
          <SectionHeading title="Never mix with" caption="From your saved products" />
          <ListCard>
            {conflicts.slice(0, rowCount).map(({ product, harm }) => (
              <ListRow
                key={product.id}
                title={getProductTitle(product)}
                caption={harm}
                leading={<IconTile icon="flask-off-outline" tone="danger" />}
              />
            ))}
            {conflicts.length > rowCount && (
              <Button
                label="Show more"
                variant="text"
                onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
              />
            )}
          </ListCard>
        </>
      )}
      {isSearching && (
        <Text variant="caption" color="textMuted" isCentered>
          Comparing with your saved products…
        </Text>
      )}
    </>
  );
}
