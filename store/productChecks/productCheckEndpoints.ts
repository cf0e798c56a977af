import * as productChecks from '@/storage/productChecks';
import { createQueryFn } from '@/store/createQueryFn';
import { databaseApi } from '@/store/databaseApi';
import type { ProductCheck, ProductLabel, SavedProduct } from '@/types/safety';

const productCheckApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    isProductCheckSaved: build.query<boolean, string>({
      queryFn: createQueryFn(productChecks.isProductCheckSaved),
      providesTags: ['ProductCheck'],
    }),
    listOtherProducts: build.query<SavedProduct[], ProductLabel>({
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

export const {
  useIsProductCheckSavedQuery,
  useListOtherProductsQuery,
  useSaveProductCheckMutation,
  useDeleteProductCheckMutation,
} = productCheckApi;
