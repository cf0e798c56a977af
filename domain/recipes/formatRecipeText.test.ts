import { formatRecipeText } from './formatRecipeText';

it('formats each section that has content, with warnings first', () => {
  const text = formatRecipeText({
    title: 'Soap spray',
    ingredients: [
      { name: 'Water', amount: '500 ml' },
      { name: 'Soap', amount: '' },
    ],
    steps: ['Mix.', 'Wipe.'],
    tips: [],
    warnings: ['Label it.'],
  });

  expect(text.split('\n\n')).toEqual([
    'Soap spray',
    'Warnings\n• Label it.',
    'Ingredients\n• Water: 500 ml\n• Soap',
    'Steps\n1. Mix.\n2. Wipe.',
  ]);
});
