import type { Occupant } from '@/types/safety';
import { getHouseholdNotes } from './householdNotes';

it.each<[Occupant, string, string]>([
  ['cat', 'Water, benzalkonium chloride', 'paws'],
  ['dog', 'Water, tea tree oil', 'essential oils'],
  ['bird', 'Water, ammonia', 'fumes'],
  ['fish', 'Water, sodium hypochlorite', 'tank'],
  ['youngChild', 'Laundry capsules', 'under six'],
])('gives a %s a note on %j', (occupant, labelText, expectedText) => {
  expect(getHouseholdNotes({ labelText }, [occupant])).toEqual([
    { occupant, notes: [expect.stringContaining(expectedText)] },
  ]);
});

it('keeps the two most serious notes', () => {
  const labelText = 'Water, pine oil, benzalkonium chloride, chloroxylenol';

  expect(getHouseholdNotes({ labelText }, ['cat'])).toEqual([
    { occupant: 'cat', notes: [expect.stringContaining('phenols'), expect.stringContaining('paws')] },
  ]);
});

it('omits an occupant without notes', () => {
  const notes = getHouseholdNotes({ labelText: 'Water, tea tree oil' }, ['fish', 'cat']);

  expect(notes.map(({ occupant }) => occupant)).toEqual(['cat']);
});

it('gives no note on burns for a trace of lye', () => {
  expect(getHouseholdNotes({ labelText: 'Water, soap, glycerin, sodium hydroxide' }, ['youngChild'])).toEqual(
    [],
  );
});
