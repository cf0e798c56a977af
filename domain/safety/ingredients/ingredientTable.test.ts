import { CAS_NUMBER } from '@/domain/safety/labels/cleanLabelText';
import { findIngredientMentions } from '@/domain/safety/labels/findIngredientMentions';
import { tokenizeLabel } from '@/domain/safety/labels/tokenizeLabel';
import { INGREDIENT_TABLE } from './ingredientTable';

const rows = INGREDIENT_TABLE.flatMap((group) => group.rows).map((row) => row.split('|'));

function hasValidCheckDigit(casNumber: string): boolean {
  const [checkDigit, ...digits] = [...casNumber.replace(/-/g, '')].reverse().map(Number);
  return digits.reduce((sum, digit, index) => sum + digit * (index + 1), 0) % 10 === checkDigit;
}

function findEntryNames(text: string): string {
  return findIngredientMentions(tokenizeLabel(text))
    .map((mention) => mention.value.name)
    .join();
}

it('has at least 250 ingredients and families', () => {
  expect(rows.length).toBeGreaterThanOrEqual(250);
});

it('resolves every name to its own row', () => {
  const unresolvedNames = rows.flatMap((names) =>
    names.filter((name) => !name.startsWith('*') && findEntryNames(name) !== names[0]),
  );

  expect(unresolvedNames).toEqual([]);
});

it('has a valid check digit in every CAS number', () => {
  expect(rows.flat().filter((name) => CAS_NUMBER.test(name) && !hasValidCheckDigit(name))).toEqual([]);
});

it('lists thresholds in ascending order', () => {
  const percents = INGREDIENT_TABLE.map(({ thresholds = [] }) =>
    thresholds.map(({ minPercent }) => minPercent),
  );

  expect(percents).toEqual(percents.map((values) => [...values].sort((first, second) => first - second)));
});
