import { RECIPE_CATEGORIES } from '@/domain/recipes/categories';
import { createFailure, createSuccess } from '@/domain/result';
import { getHouseholdAvoidList } from '@/domain/safety/householdAvoidList';
import { buildRecipeContent } from '@/testing/recipes';
import { createSignedInStore } from '@/testing/store';
import { generateRecipe } from './generateRecipe';

const safe = createSuccess(buildRecipeContent(['Water']));
const unsafe = createSuccess(buildRecipeContent(['Bleach', 'Ammonia']));
const mismatch = createFailure({ kind: 'invalidOutput' });

async function generateWithResponses(responses, avoid = []) {
  const { store, services } = await createSignedInStore();
  const request = jest.spyOn(services.apiClient, 'generateRecipe');
  responses.forEach((response) => request.mockResolvedValueOnce(response));
  const result = await store.dispatch(generateRecipe({ category: 'glass', surface: null, avoid }));
  return { outcome: result.ok ? 'success' : result.failure.kind, requestCount: request.mock.calls.length };
}

describe('retries', () => {
  it('regenerates an unsafe recipe twice', async () => {
    expect(await generateWithResponses([unsafe, unsafe, safe])).toEqual({
      outcome: 'success',
      requestCount: 3,
    });
  });

  it('fails after the third unsafe recipe', async () => {
    expect(await generateWithResponses([unsafe, unsafe, unsafe, safe])).toEqual({
      outcome: 'unsafeOutput',
      requestCount: 3,
    });
  });

  it('fails after the second schema mismatch', async () => {
    expect(await generateWithResponses([mismatch, mismatch, safe])).toEqual({
      outcome: 'invalidOutput',
      requestCount: 2,
    });
  });

  it('counts mismatches and violations separately', async () => {
    expect(await generateWithResponses([unsafe, mismatch, unsafe, safe])).toEqual({
      outcome: 'success',
      requestCount: 4,
    });
  });

  it('regenerates a recipe with an avoided ingredient', async () => {
    const withLemon = createSuccess(buildRecipeContent(['Lemon juice']));

    expect(await generateWithResponses([withLemon, safe], ['citrus'])).toEqual({
      outcome: 'success',
      requestCount: 2,
    });
  });

  it('counts blank steps as a schema mismatch', async () => {
    const blank = createSuccess(buildRecipeContent(['Water'], { steps: [' '] }));

    expect(await generateWithResponses([blank, blank])).toEqual({
      outcome: 'invalidOutput',
      requestCount: 2,
    });
  });

  it('does not retry a lost connection', async () => {
    const offline = createFailure({ kind: 'connection' });

    expect(await generateWithResponses([offline, safe])).toEqual({ outcome: 'connection', requestCount: 1 });
  });
});

describe.each(RECIPE_CATEGORIES)('the fake model’s %s recipe', (category) => {
  it.each([
    [null, []],
    ['Marble', []],
    [null, ['vinegar', 'baking soda', 'soap', 'peroxide']],
    [null, getHouseholdAvoidList(['cat', 'bird', 'youngChild'])],
  ])('passes the rules with surface %s and avoid %j', async (surface, avoid) => {
    const { store } = await createSignedInStore();

    const result = await store.dispatch(generateRecipe({ category, surface, avoid }));

    expect(result).toMatchObject({ ok: true, value: { category, surface, avoid } });
  });
});
