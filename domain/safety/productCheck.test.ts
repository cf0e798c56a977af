import { getProductTitle } from './productCheck';

describe('getProductTitle', () => {
  it('returns the name of a named product', () => {
    expect(getProductTitle({ productName: 'Descaler', labelText: 'Water, citric acid' })).toBe('Descaler');
  });

  it.each([
    ['Ingredients:\nWater, citric acid', '“Water, citric acid”'],
    ['Water, decyl glucoside, glycerin, sodium chloride', '“Water, decyl glucoside, glycerin, sodium…”'],
  ])('quotes the start of the unnamed label %j', (labelText, expected) => {
    expect(getProductTitle({ productName: null, labelText })).toBe(expected);
  });
});
