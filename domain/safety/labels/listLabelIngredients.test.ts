import { listLabelIngredients } from './listLabelIngredients';

it('returns the table name, family and concentration of each ingredient', () => {
  expect(listLabelIngredients({ labelText: 'Aqua, Muriatic Acid 9%' }).ingredients).toMatchObject([
    { name: 'water', family: 'water' },
    { name: 'hydrochloric acid', printedName: 'Muriatic Acid', family: 'strongAcid', percent: 9 },
  ]);
});

it('omits the ingredients that the label denies or warns against', () => {
  const { ingredients } = listLabelIngredients({
    labelText: 'Contains bleach. Alcohol-free. Never mix with ammonia or vinegar.',
  });

  expect(ingredients.map(({ family }) => family)).toEqual(['chlorineBleach']);
});

it.each([
  ['Toilet bowl gel', 'toiletCleaner'],
  ['Everyday spray', null],
])('returns the product type of %j', (productName, productType) => {
  expect(listLabelIngredients({ labelText: 'Water, glycerin', productName }).productType).toBe(productType);
});
