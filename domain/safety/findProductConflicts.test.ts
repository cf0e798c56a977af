import { findProductConflicts } from './findProductConflicts';

const bleachText = 'Ingredients: water, sodium hypochlorite';

async function findConflicts(labelText: string, savedLabelText: string, savedName: string | null = null) {
  const savedProduct = { id: 'saved', productName: savedName, labelText: savedLabelText };
  const conflicts = [];
  for await (const conflict of findProductConflicts({ labelText }, [savedProduct])) conflicts.push(conflict);
  return conflicts;
}

describe.each([
  [bleachText, 'Water, ammonium hydroxide'],
  [bleachText, 'Water, citric acid'],
  [bleachText, 'Water, isopropyl alcohol'],
  ['Water, hydrogen peroxide', 'Water, white vinegar'],
  ['Water, hydrogen peroxide', 'Water, ammonia'],
  ['Water, hydrochloric acid 9%', 'Water, sodium hydroxide 10%'],
])('"%s" and "%s"', (first, second) => {
  it('conflict whichever was saved', async () => {
    expect(await findConflicts(first, second)).toHaveLength(1);
    expect(await findConflicts(second, first)).toHaveLength(1);
  });
});

it('names a product once, with its worst harm', async () => {
  expect(await findConflicts(bleachText, 'Water, ethanol, lactic acid')).toMatchObject([
    { product: { id: 'saved' }, harm: 'Together they give off a toxic gas.' },
  ]);
});

it('goes by the product type when the list names no acid', async () => {
  expect(await findConflicts(bleachText, '<5% non-ionic surfactants', 'Limescale remover')).toHaveLength(1);
});

it.each(['sodium hypo-\nchlorite', 'SODIUM HYP0CHL0RITE', 'sodium hypochlorte', 'NaOCl', '7681-52-9'])(
  'finds saved bleach printed as %j',
  async (name) => {
    expect(await findConflicts('Water, ammonia', `Ingredients: water, ${name}`)).toHaveLength(1);
  },
);

it.each([
  ['Water, ammonia', 'Ingredients: water, decyl glucoside. Do not mix with bleach.'],
  [bleachText, 'Ammonia-free. Ingredients: water, decyl glucoside.'],
  [bleachText, bleachText],
  ['Water, citric acid', 'Sodium bicarbonate, sodium carbonate'],
  ['Water, hydrochloric acid 9%', 'Water, sodium laureth sulfate, sodium chloride, sodium hydroxide'],
  ['Water, decyl glucoside', bleachText],
])('finds no conflict between "%s" and "%s"', async (labelText, savedLabelText) => {
  expect(await findConflicts(labelText, savedLabelText)).toEqual([]);
});

describe('scheduling', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('yields to the event loop before it analyzes a saved label', async () => {
    const conflicts = findConflicts(bleachText, 'Water, malic acid');

    expect(jest.getTimerCount()).toBe(1);
    await jest.runAllTimersAsync();
    expect(await conflicts).toHaveLength(1);
  });

  it('yields a conflict before it analyzes the next label', async () => {
    const savedProducts = ['formic', 'glycolic'].map((id) => ({
      id,
      productName: null,
      labelText: `Water, ${id} acid`,
    }));
    const firstResult = findProductConflicts({ labelText: bleachText }, savedProducts).next();

    jest.advanceTimersToNextTimer();

    expect((await firstResult).value.product.id).toBe('formic');
    expect(jest.getTimerCount()).toBe(0);
  });

  it('analyzes a saved label only once', async () => {
    await Promise.all([findConflicts(bleachText, 'Water, oxalic acid'), jest.runAllTimersAsync()]);

    const conflicts = findConflicts(bleachText, 'Water, oxalic acid');

    expect(jest.getTimerCount()).toBe(0);
    expect(await conflicts).toHaveLength(1);
  });
});
