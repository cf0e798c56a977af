import { productChecks } from '@/storage/schema';
import { createSignedInStore } from '@/testing/store';
import { checkProduct } from './checkProduct';

const bleach = { labelText: 'Ingredients: Water, Sodium hypochlorite 5%', productName: 'Thick bleach' };

describe('checkProduct', () => {
  it('overrides a Safe answer about bleach', async () => {
    const { store, services } = await createSignedInStore();
    services.controls.aiScenario = 'alwaysSafe';

    const { check } = await store.dispatch(checkProduct(bleach));

    expect(check).toMatchObject({ petRating: 'avoid', childRating: 'avoid' });
  });

  it('sends the label and nothing about the household', async () => {
    const { store, services } = await createSignedInStore({ settings: { occupants: ['cat'] } });
    const sendRequest = jest.spyOn(services.apiClient, 'checkProduct');

    await store.dispatch(checkProduct(bleach));

    expect(sendRequest).toHaveBeenCalledWith(bleach, expect.anything());
  });

  it('saves nothing', async () => {
    const { store, database } = await createSignedInStore();

    await store.dispatch(checkProduct(bleach));

    expect(await database.select().from(productChecks)).toEqual([]);
  });

  it('retries once after a schema mismatch', async () => {
    const { store, services } = await createSignedInStore();
    services.controls.aiScenario = 'badShape';
    const sendRequest = jest.spyOn(services.apiClient, 'checkProduct');

    await store.dispatch(checkProduct(bleach));

    expect(sendRequest).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['badShape', 'invalidOutput'],
    ['timeout', 'connection'],
  ])('returns a partial check in the %s scenario', async (aiScenario, kind) => {
    const { store, services } = await createSignedInStore();
    services.controls.aiScenario = aiScenario;

    const outcome = await store.dispatch(checkProduct(bleach));

    expect(outcome).toMatchObject({ failure: { kind }, partialCheck: { petRating: 'avoid' } });
  });
});
