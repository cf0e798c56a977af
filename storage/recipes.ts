import { desc, eq } from 'drizzle-orm';
import type { Recipe } from '@/types/recipe';
import type { Database } from './database';
import { PAGE_SIZE } from './paging';
import { recipes } from './schema';

/** Returns one page, newest first. */
export function listRecipes(database: Database, pageIndex: number): Promise<Recipe[]> {
  return database
    .select()
    .from(recipes)
    .orderBy(desc(recipes.createdAt))
    .limit(PAGE_SIZE)
    .offset(pageIndex * PAGE_SIZE);
}

export async function isRecipeSaved(database: Database, recipeId: string): Promise<boolean> {
  const rows = await database.select({ id: recipes.id }).from(recipes).where(eq(recipes.id, recipeId));
  return rows.length > 0;
}

/** Keeps the recipe's `id` and `createdAt`, so it also undoes a deletion. */
export async function saveRecipe(database: Database, recipe: Recipe): Promise<void> {
  await database.insert(recipes).values(recipe).onConflictDoNothing();
}

export async function deleteRecipe(database: Database, recipeId: string): Promise<void> {
  await database.delete(recipes).where(eq(recipes.id, recipeId));
}
