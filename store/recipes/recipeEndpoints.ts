import * as recipes from '@/storage/recipes';
import { createQueryFn, pageIndexOptions } from '@/store/createQueryFn';
import { databaseApi } from '@/store/databaseApi';
import type { Recipe } from '@/types/recipe';

const recipeApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    listRecipes: build.infiniteQuery<Recipe[], void, number>({
      infiniteQueryOptions: pageIndexOptions,
      queryFn: createQueryFn((database, { pageParam }) => recipes.listRecipes(database, pageParam)),
      providesTags: ['Recipe'],
    }),
    isRecipeSaved: build.query<boolean, string>({
      queryFn: createQueryFn(recipes.isRecipeSaved),
      providesTags: ['Recipe'],
    }),
    saveRecipe: build.mutation<void, Recipe>({
      queryFn: createQueryFn(recipes.saveRecipe),
      invalidatesTags: ['Recipe'],
    }),
    deleteRecipe: build.mutation<void, string>({
      queryFn: createQueryFn(recipes.deleteRecipe),
      invalidatesTags: ['Recipe'],
    }),
  }),
});

export const {
  useListRecipesInfiniteQuery,
  useIsRecipeSavedQuery,
  useSaveRecipeMutation,
  useDeleteRecipeMutation,
} = recipeApi;
