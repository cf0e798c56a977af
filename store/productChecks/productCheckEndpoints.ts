import { useEffect, useState } from 'react';
import { findProductConflicts, type ProductConflict } from '@/domain/safety/findProductConflicts';
import * as productChecks from '@/storage/productChecks';
import { createQueryFn } from '@/store/createQueryFn';
import { databaseApi } from '@/store/databaseApi';
import type { ProductCheck, ProductLabel } from '@/types/safety';

const productCheckApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    isProductCheckSaved: build.query<boolean, string>({
      queryFn: createQueryFn(productChecks.isProductCheckSaved),
      providesTags: ['ProductCheck'],
    }),
    listOtherProducts: build.query<productChecks.SavedProduct[], ProductLabel>({
      queryFn: createQueryFn(productChecks.listOtherProducts),
      providesTags: ['ProductCheck'],
    }),
    saveProductCheck: build.mutation<void, ProductCheck>({
      queryFn: createQueryFn(productChecks.saveProductCheck),
      invalidatesTags: ['ProductCheck'],
    }),
    deleteProductCheck: build.mutation<void, string>({
      queryFn: createQueryFn(productChecks.deleteProductCheck),
      invalidatesTags: ['ProductCheck'],
    }),
  }),
});

export const { useIsProductCheckSavedQuery, useSaveProductCheckMutation, useDeleteProductCheckMutation } =
  productCheckApi;

/**
 * Compares `label` with the saved products. The comparison can take seconds, so it runs outside the endpoint:
 * RTK Query delays every tag invalidation while a query is pending.
 */
export function useListProductConflictsQuery(label: ProductLabel): {
  currentData: ProductConflict[] | undefined;
  isError: boolean;
  refetch: () => Promise<unknown>;
} {
  const { labelText, productName } = label;
  const { currentData: products, isError, refetch } = productCheckApi.useListOtherProductsQuery(label);
  const [comparison, setComparison] = useState<{
    products: productChecks.SavedProduct[];
    conflicts: ProductConflict[];
  }>();

  useEffect(() => {
    if (!products?.length) return;
    let isCurrent = true;
    void findProductConflicts({ labelText, productName }, products).then((conflicts) => {
      if (isCurrent) setComparison({ products, conflicts });
    });
    return () => {
      isCurrent = false;
    };
  }, [labelText, productName, products]);

  return {
    currentData: comparison?.products === products ? comparison?.conflicts : undefined,
    isError,
    refetch,
  };
}
