import { findProductConflicts } from './findProductConflicts';

const bleachText = 'Ingredients: water, sodium hypochlorite';

function findConflicts(labelText: string, savedLabelText: string, savedName: string | null = null) {
  return findProductConflicts({ labelText }, [
    { id: 'saved', productName: savedName, labelText: savedLabelText },
  ]);
}

describe.each([
  [bleachText, 'Water, ammonium hydroxide'],
  [bleachText, 'Water, citric acid'],
  [bleachText, 'Water, isopropyl alcohol'],
  ['Water, hydrogen peroxide', 'Water, white vinegar'],
  ['Water, hydrochloric acid 9%', 'Water, sodium hydroxide 10%'],
])('"%s" and "%s"', (first, second) => {
  it('conflict whichever was saved', () => {
    expect(findConflicts(first, second)).toHaveLength(1);
    expect(findConflicts(second, first)).toHaveLength(1);
  });
});

it('names a product once, with its worst harm', () => {
  expect(findConflicts(bleachText, 'Water, ethanol, lactic acid')).toMatchObject([
    { product: { id: 'saved' }, harm: 'Together they give off a toxic gas.' },
  ]);
});

it('goes by the product type when the list names no acid', () => {
  expect(findConflicts(bleachText, '<5% non-ionic surfactants', 'Limescale remover')).toHaveLength(1);
});

it.each(['sodium hypo-\nchlorite', 'SODIUM HYP0CHL0RITE', 'sodium hypochlorte', 'NaOCl', '7681-52-9'])(
  'finds saved bleach printed as %j',
  (name) => {
    expect(findConflicts('Water, ammonia', `Ingredients: water, ${name}`)).toHaveLength(1);
  },
);

it.each([
  ['Water, ammonia', 'Ingredients: water, decyl glucoside. Do not mix with bleach.'],
  [bleachText, 'Ammonia-free. Ingredients: water, decyl glucoside.'],
  [bleachText, bleachText],
  ['Water, citric acid', 'Sodium bicarbonate, sodium carbonate'],
  ['Water, hydrochloric acid 9%', 'Water, sodium laureth sulfate, sodium chloride, sodium hydroxide'],
  ['Water, decyl glucoside', bleachText],
])('finds no conflict between "%s" and "%s"', (labelText, savedLabelText) => {
  expect(findConflicts(labelText, savedLabelText)).toEqual([]);
});
