import { getHouseholdAvoidList } from './householdAvoidList';

it('avoids essential oils for a cat', () => {
  expect(getHouseholdAvoidList(['cat'])).toEqual(['essential oils']);
});

it('lists an ingredient once when it matches several occupants', () => {
  expect(getHouseholdAvoidList(['cat', 'dog', 'fish'])).toEqual(['essential oils', 'bleach']);
});
