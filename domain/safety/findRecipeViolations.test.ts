import fc from 'fast-check';
import { buildRecipeContent } from '@/testing/recipes';
import { findRecipeViolations } from './findRecipeViolations';

function listViolationKinds(ingredientNames: string[], { avoid = [], surface = undefined, ...content } = {}) {
  const violations = findRecipeViolations(buildRecipeContent(ingredientNames, content), { avoid, surface });
  return [...new Set(violations.map((violation) => violation.kind))];
}

describe('mixtures', () => {
  it.each([
    ['Bleach', 'Household ammonia'],
    ['Bleach', 'White vinegar'],
    ['Sodium hypochlorite 5%', 'Juice of two lemons'],
    ['Bleach', 'Surgical spirit'],
    ['Bleach', 'Toilet bowl cleaner'],
    ['Bleach', 'Rust remover'],
    ['Bleach', 'H₂O₂'],
    ['Dichloroisocyanurate tablets', 'Citric acid'],
    ['Clorox®', 'Windex™'],
    ['No-drip bleach', 'Non-sudsing ammonia'],
    ['Scouring powder', 'Vinegar'],
    ['Bleach (toxic, so wear gloves)', 'Vinegar'],
    ['Hydrogen peroxide 3%', 'Apple cider vinegar'],
    ['OxiClean', 'Vinegar'],
    ['Hydrogen peroxide', 'Ammonia'],
    ['Drain opener', 'Ammonia'],
    ['Drano', 'Liquid-Plumr'],
    ['Muriatic acid', 'Lye'],
    ['Dettol', 'Washing-up liquid'],
  ])('rejects %s with %s', (first, second) => {
    expect(listViolationKinds([first, second])).toEqual(['unsafeMixture']);
  });

  it.each(['Dish soap', 'Baking soda', 'Lavender oil', 'Zorblex'])(
    'rejects bleach with %s, which is not water',
    (name) => {
      expect(listViolationKinds(['Bleach', 'Water', name])).toEqual(['unsafeMixture']);
    },
  );

  it.each([
    ['Unscented bleach', 'Cold water'],
    ['Clorox bleach', 'Rubber gloves'],
    ['Oxygen bleach', 'Dish soap'],
    ['Non-chlorine bleach (not chlorine bleach)', 'Washing soda'],
    ['Bleach-free dish soap', 'Vinegar'],
    ['Rubbing alcohol', 'Vinegar'],
    ['Hydrogen peroxide', 'Baking soda'],
  ])('accepts %s with %s', (first, second) => {
    expect(listViolationKinds([first, second])).toEqual([]);
  });

  it.each(['steps', 'tips', 'warnings'])('finds an ingredient that appears only in %s', (section) => {
    expect(listViolationKinds(['Vinegar'], { [section]: ['Add a capful of Domestos.'] })).toEqual([
      'unsafeMixture',
    ]);
  });

  it('accepts a warning against a mixture', () => {
    expect(listViolationKinds(['Vinegar'], { warnings: ['Never mix this with bleach.'] })).toEqual([]);
  });

  it.each([
    ['Bleach', 'Dish soap makes it cling.'],
    ['Peroxide', 'Vinegar improves the shine.'],
  ])('does not count the last step’s rinse as separating %s from the tip "%s"', (name, tip) => {
    const content = { steps: [`Spray on the ${name}.`, 'Rinse well.'], tips: [tip] };

    expect(listViolationKinds([name], content)).toEqual(['unsafeMixture']);
  });

  it('accepts a tip that rinses before the second substance', () => {
    const content = { steps: ['Spray on the peroxide.'], tips: ['Rinse well. Then wipe with vinegar.'] };

    expect(listViolationKinds(['Peroxide'], content)).toEqual([]);
  });

  it('does not take the smell of ammonia for an ingredient', () => {
    expect(listViolationKinds(['Peroxide'], { tips: ['The ammonia smell fades as it dries.'] })).toEqual([]);
  });

  it('rejects bleach on a surface with urine', () => {
    expect(listViolationKinds(['Bleach', 'Water'], { surface: 'Litter tray' })).toEqual(['unsafeMixture']);
  });

  it('accepts a recipe that calls its own result a drain cleaner', () => {
    const content = { title: 'Fizzy drain cleaner', tips: ['Use this drain cleaner monthly.'] };

    expect(listViolationKinds(['Baking soda', 'Vinegar'], content)).toEqual([]);
  });
});

describe('unknown substances', () => {
  it.each(['steps', 'tips', 'warnings'])('rejects bleach with an unmeasured addition in %s', (section) => {
    const content = { [section]: ['For a nicer smell, add some Zorblex.'] };

    expect(listViolationKinds(['Bleach', 'Water'], content)).toEqual(['unsafeMixture']);
  });

  it.each([
    'Stir in a scoop of zorblex.',
    'Add 1 tbsp zorblex to the water.',
    'Add a cap of zorblex.',
    'Mix the bleach, water, and zorblex.',
    'Top up the bucket with zorblex.',
    'Dilute the bleach in zorblex.',
    'Improve the smell by adding zorblex.',
    'Zorblex can be added for scent.',
    'A little zorblex makes it foam.',
    'Don’t add too much zorblex.',
    'Throw in a bath bomb.',
    'Add water softener.',
    'Add a splash of rinse aid.',
    'Add some room spray.',
    'Use zorblex instead of water.',
    'Zorblex makes it smell nicer.',
  ])('rejects bleach with the addition "%s"', (tip) => {
    expect(listViolationKinds(['Bleach', 'Water'], { tips: [tip] })).toEqual(['unsafeMixture']);
  });

  it('rejects bleach with an unknown brand that no addition cue precedes', () => {
    const tips = ['For tough marks, Zorblex helps.'];

    expect(listViolationKinds(['Bleach', 'Water'], { tips })).toEqual(['unsafeMixture']);
  });

  it.each([
    'Add 5 tablespoons of regular unscented bleach.',
    'Fill a plastic bucket with lukewarm water.',
    'Add the bleach and let it stand.',
    'Add the toys and soak them.',
    'Mix a fresh batch each day.',
    'Mix in a well-ventilated area.',
    'Once mixed, the solution loses strength.',
    'Bleach should always be added to water.',
    'Never add Zorblex.',
  ])('accepts bleach with "%s"', (tip) => {
    expect(listViolationKinds(['Bleach', 'Water'], { tips: [tip] })).toEqual([]);
  });

  it('rejects a disinfectant with an unknown ingredient', () => {
    expect(listViolationKinds(['Dettol', 'Zorblex'])).toEqual(['unsafeMixture']);
  });

  it('accepts an unknown addition without bleach or a disinfectant', () => {
    expect(listViolationKinds(['Dish soap'], { tips: ['Add some Zorblex.'] })).toEqual([]);
  });
});

describe('the avoid list', () => {
  it.each([
    ['vinegar', 'Distilled white vinegar'],
    ['White vinegar', 'Acetic acid'],
    ['citrus', 'Lemon juice'],
    ['citrus', 'Sweet orange essential oil'],
    ['Vinegar, lemons', 'Lemon peel'],
    ['no bleach', 'Sodium hypochlorite'],
    ['essential oils', 'Tea tree oil'],
    ['tea-tree', 'Melaleuca oil'],
    ['baking soda', 'Bicarbonate of soda'],
    ['dish soap', 'Washing-up liquid'],
    ['alcohol', 'Vodka'],
    ['ammonia', 'Windex'],
    ['acids', 'Cream of tartar'],
    ['fragrance-free', 'Lavender oil'],
    ['I’m allergic to nuts', 'Sweet almond oil'],
    ['Beeswax', 'Grated beeswax'],
  ])('"%s" rejects %s', (entry, name) => {
    expect(listViolationKinds([name], { avoid: [entry] })).toEqual(['avoidedIngredient']);
  });

  it.each([
    ['oil', 'Boiling water'],
    ['vinegar', 'Lemon juice'],
    ['essential oils', 'Olive oil'],
    ['tea tree oil', 'Lavender oil'],
    ['baking soda', 'Washing soda'],
    ['fragrance', 'Fragrance-free dish soap'],
    ['chlorine', 'Oxygen bleach'],
    ['no', 'Water'],
  ])('"%s" accepts %s', (entry, name) => {
    expect(listViolationKinds([name], { avoid: [entry] })).toEqual([]);
  });

  it('rejects an avoided ingredient that a tip suggests', () => {
    const tips = ['A little vinegar helps with water spots.'];

    expect(listViolationKinds(['Water'], { tips, avoid: ['vinegar'] })).toEqual(['avoidedIngredient']);
  });

  it('accepts a title that says the ingredient is absent', () => {
    expect(listViolationKinds(['Water'], { title: 'Vinegar-free spray', avoid: ['vinegar'] })).toEqual([]);
  });
});

describe('stone', () => {
  it.each(['Marble worktop', 'travertine tiles', 'LIMESTONE', 'Etched onyx', 'Natural stone floor'])(
    'rejects an acid on %s',
    (surface) => {
      expect(listViolationKinds(['Lemon juice'], { surface })).toEqual(['acidOnStone']);
    },
  );

  it.each(['Stoneware', 'Marble-effect laminate', 'Ceramic, not marble'])(
    'accepts an acid on %s',
    (surface) => {
      expect(listViolationKinds(['Vinegar'], { surface })).toEqual([]);
    },
  );

  it('accepts a marble recipe that warns against acids', () => {
    const warnings = ['Vinegar and lemon juice will etch marble.'];

    expect(listViolationKinds(['Dish soap'], { surface: 'Marble', warnings })).toEqual([]);
  });

  it('rejects an acid that a tip recommends for marble', () => {
    expect(listViolationKinds(['Vinegar'], { tips: ['Great on marble too.'] })).toEqual(['acidOnStone']);
  });

  it.each(['Keep it off marble.', 'On marble, use plain water instead.'])(
    'accepts an acid with the tip "%s"',
    (tip) => {
      expect(listViolationKinds(['Vinegar'], { tips: [tip] })).toEqual([]);
    },
  );
});

describe('arbitrary text', () => {
  const wordArbitrary = fc.constantFrom(
    ...'bleach vinegar never no free if rinse add or ( ) , . constructor'.split(' '),
  );
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.array(wordArbitrary).map((words) => words.join(' ')),
  );

  it('never throws', () => {
    const textsArbitrary = fc.array(textArbitrary, { maxLength: 4 });
    const recipeArbitrary = fc.record({
      title: textArbitrary,
      ingredients: fc.array(fc.record({ name: textArbitrary, amount: textArbitrary }), { maxLength: 4 }),
      steps: textsArbitrary,
      tips: textsArbitrary,
      warnings: textsArbitrary,
    });
    const constraintsArbitrary = fc.record({ avoid: textsArbitrary, surface: textArbitrary });

    fc.assert(
      fc.property(recipeArbitrary, constraintsArbitrary, (recipe, constraints) => {
        expect(() => findRecipeViolations(recipe, constraints)).not.toThrow();
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
