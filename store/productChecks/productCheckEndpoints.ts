import { findProductConflicts } from '@/domain/safety/findProductConflicts';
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
    listProductConflicts: build.query<{ product: productChecks.SavedProduct; harm: string }[], ProductLabel>({
      queryFn: createQueryFn(async (database, label) =>
        findProductConflicts(label, await productChecks.listOtherProducts(database, label)),
      ),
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

export const {
  useIsProductCheckSavedQuery,
  useListProductConflictsQuery,
  useSaveProductCheckMutation,
  useDeleteProductCheckMutation,
} = productCheckApi;
