import fc from 'fast-check';
import { assessLabel } from './assessLabel';
import { getHouseholdNotes } from './householdNotes';

const RUN_OPTIONS = { seed: 20270111, numRuns: 500 };

const labelFragment = fc.constantFrom(
  ...[
    'Water',
    'glycerin',
    'sodium',
    'hypochlorite',
    'acetic acid',
    'Ingredients:',
    'free of',
    'no',
    '7681-52-9',
  ],
  ...[
    '30%',
    '<5%',
    'C9-11',
    ' ',
    ', ',
    '. ',
    '-',
    '\n',
    '(',
    ')',
    '\ud800',
    '\0',
    '__proto__',
    'constructor',
  ],
);
const arbitraryText = fc.oneof(
  fc.string({ unit: 'binary', size: 'medium' }),
  fc.string({ unit: labelFragment, size: 'medium' }),
);
const lowConcernItems = fc.array(fc.constantFrom('Water', 'glycerin', 'Sodium citrate', 'decyl glucoside'));
const separator = fc.constantFrom(', ', '; ', ' • ', '\n', '. ', ' ', ' and ');

it('rates arbitrary text Safe exactly when it has nothing to report', () => {
  fc.assert(
    fc.property(arbitraryText, arbitraryText, (labelText, productName) => {
      const { petRating, childRating, flagged, findings, unknownIngredients } = assessLabel({
        labelText,
        productName,
      });
      const isEmpty = flagged.length + findings.length + unknownIngredients.length === 0;

      expect([petRating === 'safe', childRating === 'safe']).toEqual([isEmpty, isEmpty]);
    }),
    RUN_OPTIONS,
  );
});

it('never throws on arbitrary text', () => {
  fc.assert(
    fc.property(arbitraryText, arbitraryText, (labelText, productName) => {
      expect(() => assessLabel({ labelText, productName })).not.toThrow();
      expect(() => getHouseholdNotes({ labelText, productName }, ['cat', 'youngChild'])).not.toThrow();
    }),
    RUN_OPTIONS,
  );
});

it.each(['sodium hypochlorite', 'zorbaline'])(
  'never rates a list with %s Safe, at any index',
  (ingredient) => {
    fc.assert(
      fc.property(lowConcernItems, lowConcernItems, separator, (itemsBefore, itemsAfter, itemSeparator) => {
        const { petRating, childRating } = assessLabel({
          labelText: [...itemsBefore, ingredient, ...itemsAfter].join(itemSeparator),
        });

        expect([petRating, childRating]).not.toContain('safe');
      }),
      RUN_OPTIONS,
    );
  },
);
