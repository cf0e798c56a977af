import { useEffect, useState } from 'react';
import { findProductConflicts, type ProductConflict } from '@/domain/safety/findProductConflicts';
import { toProductLabel } from '@/domain/safety/productCheck';
import type { ProductCheck, SavedProduct } from '@/types/safety';

interface ConflictSearch {
  conflicts: ProductConflict[];
  isSearching: boolean;
}

/**
 * Returns the conflicts found so far, and stops at `maxCount`. Searching all of `products` can take seconds,
 * so this is not an endpoint: RTK Query delays every tag invalidation while a query is pending.
 */
export function useProductConflicts(
  check: ProductCheck,
  products: SavedProduct[] | undefined,
  maxCount: number,
): ConflictSearch {
  const [search, setSearch] = useState<ConflictSearch & { products: SavedProduct[] }>();

  useEffect(() => {
    let isCurrent = true;

    async function searchProducts(products: SavedProduct[]): Promise<void> {
      let conflicts: ProductConflict[] = [];
      for await (const conflict of findProductConflicts(toProductLabel(check), products)) {
        conflicts = [...conflicts, conflict];
        if (!isCurrent || conflicts.length === maxCount) break;
        setSearch({ products, conflicts, isSearching: true });
      }
      if (isCurrent) setSearch({ products, conflicts, isSearching: false });
    }

    if (products) void searchProducts(products);
    return () => {
      isCurrent = false;
    };
  }, [check, products, maxCount]);

  if (search && search.products === products) return search;
  return { conflicts: [], isSearching: Boolean(products?.length) };
}
