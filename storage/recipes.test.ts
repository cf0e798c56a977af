import { createTestDatabase } from '@/testing/database';
import { buildRecipe } from '@/testing/recipes';
import { PAGE_SIZE } from './paging';
import { deleteRecipe, isRecipeSaved, listRecipes, saveRecipe } from './recipes';

it('stores a recipe once when it is saved twice', async () => {
  const database = await createTestDatabase();
  const recipe = buildRecipe({ surface: 'Mirror', avoid: ['vinegar'] });

  await saveRecipe(database, recipe);
  await saveRecipe(database, recipe);

  expect(await listRecipes(database, 0)).toEqual([recipe]);
});

it('lists the oldest recipe on the last page', async () => {
  const database = await createTestDatabase();
  for (let index = 0; index <= PAGE_SIZE; index += 1) {
    await saveRecipe(database, buildRecipe({ id: `recipe-${index}`, createdAt: index }));
  }

  expect(await listRecipes(database, 1)).toMatchObject([{ id: 'recipe-0' }]);
});

it('deletes only the given recipe', async () => {
  const database = await createTestDatabase();
  await saveRecipe(database, buildRecipe({ id: 'first' }));
  await saveRecipe(database, buildRecipe({ id: 'second' }));

  await deleteRecipe(database, 'first');

  expect(await isRecipeSaved(database, 'first')).toBe(false);
  expect(await isRecipeSaved(database, 'second')).toBe(true);
});
