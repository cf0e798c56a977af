import { useEffect, useState } from 'react';
import { findProductConflicts, type ProductConflict } from '@/domain/safety/findProductConflicts';
import { toProductLabel } from '@/domain/safety/productCheck';
import type { ProductCheck, SavedProduct } from '@/types/safety';

/**
 * Returns undefined until `check` has been compared with `products`. That can take seconds, so it is not
 * an endpoint: RTK Query delays every tag invalidation while a query is pending.
 */
export function useProductConflicts(
  check: ProductCheck,
  products: SavedProduct[] | undefined,
): ProductConflict[] | undefined {
  const [comparison, setComparison] = useState<{ products: SavedProduct[]; conflicts: ProductConflict[] }>();

  useEffect(() => {
    if (!products) return;
    let isCurrent = true;
    void findProductConflicts(toProductLabel(check), products).then((conflicts) => {
      if (isCurrent) setComparison({ products, conflicts });
    });
    return () => {
      isCurrent = false;
    };
  }, [check, products]);

  return comparison?.products === products ? comparison?.conflicts : undefined;
}
