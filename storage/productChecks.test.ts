import { createTestDatabase } from '@/testing/database';
import { insertProductCheck } from '@/testing/history';
import { deleteProductCheck, listOtherProducts, saveProductCheck } from './productChecks';
import { productChecks } from './schema';

describe('saveProductCheck', () => {
  it('keeps each flag’s rating and the unknown ingredients', async () => {
    const database = await createTestDatabase();
    const flagged = [{ ingredient: 'Perfume', reason: 'Undisclosed.', rating: 'caution' }];

    await insertProductCheck(database, { flagged, unknownIngredients: ['Zorbex'] });

    expect(await database.select().from(productChecks)).toMatchObject([
      { flagged, unknownIngredients: ['Zorbex'] },
    ]);
  });

  it('keeps one row when a check is saved twice', async () => {
    const database = await createTestDatabase();
    const check = await insertProductCheck(database);

    await saveProductCheck(database, check);

    expect(await database.select().from(productChecks)).toHaveLength(1);
  });
});

describe('deleteProductCheck', () => {
  it('keeps the other checks', async () => {
    const database = await createTestDatabase();
    await insertProductCheck(database, { id: 'first' });
    await insertProductCheck(database, { id: 'second' });

    await deleteProductCheck(database, 'first');

    expect(await database.select().from(productChecks)).toMatchObject([{ id: 'second' }]);
  });
});

describe('listOtherProducts', () => {
  const descaler = { productName: 'Descaler', labelText: 'Water, citric acid' };

  it('lists a product once when it was checked twice', async () => {
    const database = await createTestDatabase();
    await insertProductCheck(database, descaler);
    await insertProductCheck(database, descaler);

    expect(await listOtherProducts(database, { labelText: 'Water, ammonia' })).toMatchObject([descaler]);
  });

  it('omits the product itself', async () => {
    const database = await createTestDatabase();
    await insertProductCheck(database, descaler);

    expect(await listOtherProducts(database, descaler)).toEqual([]);
  });
});
