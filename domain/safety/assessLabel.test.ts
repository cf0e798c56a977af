import type { Rating } from '@/types/safety';
import { assessLabel } from './assessLabel';

function getRatings(labelText: string, productName?: string): [pet: Rating, child: Rating] {
  const { petRating, childRating } = assessLabel({ labelText, productName });
  return [petRating, childRating];
}

function getFindingTitles(labelText: string, productName?: string): string[] {
  return assessLabel({ labelText, productName }).findings.map((finding) => finding.title);
}

describe('the conditions for Safe', () => {
  it.each([
    'Sodium bicarbonate',
    'Water, decyl glucoside, citric acid, sodium benzoate',
    'Ingredients: purified water, potassium cocoate and glycerin (plant-derived solvent).',
    'Distilled white vinegar, diluted with water to 5% acidity',
    'Ingredients: 100% pure vinegar',
    'Distilled water 100%',
    'Contents: water, glycerin',
    'Vinegar (made from corn), water',
    'Water, glycerin. Non-corrosive.',
    'Gentle scrub\nIngredients: chalk, baking soda. Fragrance-free.\nDirections: rub, then rinse with water.',
    'Water, baking soda. Free of bleach and ammonia. Keep out of reach of children.',
  ])('rates the complete low-concern list %j Safe, with nothing to report', (labelText) => {
    expect(assessLabel({ labelText })).toEqual({
      petRating: 'safe',
      childRating: 'safe',
      flagged: [],
      findings: [],
      unknownIngredients: [],
    });
  });

  it.each([
    ['Water, zorbaline, glycerin', 'zorbaline'],
    ['Water. Zorbaline. Glycerin.', 'Zorbaline'],
    ['Zorbaline quintate', 'Zorbaline quintate'],
    ['Water, lead citrate', 'lead citrate'],
    ['Water, dimethyl sulfate', 'dimethyl sulfate'],
    ['Water, glycerin, 143-33-9', '143-33-9'],
    ['Water, glycerin, trade secret', 'trade secret'],
    ['Water and mineral salts', 'Water and mineral salts'],
    ['Water, glycerin, щёлочь', 'щёлочь'],
    ['Ingredients: water, glycerin. This product also contains zorbaline.', 'zorbaline'],
  ])('rates %j Caution and names the unknown ingredient', (labelText, unknownIngredient) => {
    expect(assessLabel({ labelText })).toMatchObject({
      petRating: 'caution',
      childRating: 'caution',
      unknownIngredients: [unknownIngredient],
    });
  });

  it.each(['Others not listed', 'Carcinogens: not listed', 'Traces of zorbaline are present'])(
    'rates a list followed by %j Caution, without showing the prose as an ingredient',
    (prose) => {
      expect(assessLabel({ labelText: `Water, glycerin. ${prose}.` })).toMatchObject({
        childRating: 'caution',
        unknownIngredients: [],
      });
    },
  );

  it.each(['Fragrance', 'Biodegradable surfactants', 'Plant-based cleanser', 'Preservative'])(
    'flags the undisclosed ingredient %j',
    (ingredient) => {
      expect(assessLabel({ labelText: `Ingredients:\nWater\n${ingredient}` })).toMatchObject({
        petRating: 'caution',
        childRating: 'caution',
        flagged: [{ ingredient }],
      });
    },
  );

  it.each([
    ['Sparkling results every time. Spray and wipe with water.', 'No ingredient list'],
    ['Active ingredient: citric acid 2%. Other ingredients: 98%', 'The list may be incomplete'],
    ['Citric acid 5%', 'The list may be incomplete'],
    ['Ingredients: water, glycerin,', 'The list may be incomplete'],
    ['Water, glycerin, sodium chloride, and', 'The list may be incomplete'],
    ['Ingredients: water, glycerin,\n\nKeep out of reach of children.', 'The list may be incomplete'],
    ['Water, glycerin &', 'The list may be incomplete'],
    ['Water, glycerin…', 'The list may be incomplete'],
    ['Ingredients: Water', 'The list may be incomplete'],
    ['Water, glycerin. For a full list, visit our website.', 'The list may be incomplete'],
    [', glycerin, sodium chloride.', 'The list may be incomplete'],
    ['Water, glycerin (made from', 'The list may be incomplete'],
    ['Water, X-100, glycerin', 'The list may be incomplete'],
    ['Contains sodium citrate', 'The list may be incomplete'],
    ['5-15% soap, <5% polycarboxylates', 'Only ingredient groups are listed'],
    ['Inhaltsstoffe: Aqua, Glycerin', 'Not all in English'],
    ['Provoque des brûlures de la peau. Ingredients: aqua, glycerin', 'Not all in English'],
  ])('rates %j Caution and says why', (labelText, title) => {
    expect(assessLabel({ labelText })).toMatchObject({
      petRating: 'caution',
      childRating: 'caution',
      findings: [{ title }],
    });
  });
});

describe('concentrations', () => {
  it.each<[string, Rating]>([
    ['Water, acetic acid 5%', 'safe'],
    ['Water, acetic acid 10%', 'caution'],
    ['Water, acetic acid 30%', 'avoid'],
    ['Water, acetic acid (25 %)', 'avoid'],
    ['Water, 30% acetic acid', 'avoid'],
    ['Water, acetic acid, 30%', 'avoid'],
    ['Water 95%, acetic acid 5%', 'safe'],
    ['Vinegar, acetic acid 3O%', 'avoid'],
    ['Vinegar, acetic acid 300 g/L', 'avoid'],
    ['Water, hydrogen peroxide 9 g per 100 g', 'avoid'],
    ['Water, sodium hydroxide <0.1%', 'caution'],
    ['Vinegar, 60% water', 'safe'],
    ['Acidity: 30%. Ingredients: vinegar', 'avoid'],
    ['Water, sodium hydroxide 1,5%', 'caution'],
    ['Water, glycerin, sodium hydroxide 2%', 'avoid'],
    ['Water, sodium hypochlorite 4.5%', 'avoid'],
    ['Water, sodium hypochlorite 1%', 'caution'],
    ['Sodium hydroxide 1310-73-2 <0.5', 'caution'],
    ['Glycerin 56-81-5 10\nSodium hydroxide 1310-73-2 215-185-5 ≥ 2 - < 5', 'avoid'],
    ['Water, hydrogen peroxide 7.9%', 'caution'],
    ['Kills 99.9% with hydrogen peroxide. Water, hydrogen peroxide 1%', 'caution'],
    ['Water, hydrogen peroxide ........ 8%', 'avoid'],
    ['Chemical name CAS No. Weight %\nSodium hydroxide 1310-73-2 0.1 - 1', 'caution'],
    ['Chemical name CAS No. Weight %\nGlycerin 56-81-5 10 - 20\nSodium hydroxide 1310-73-2 1 - 5', 'avoid'],
  ])('rates %j %s', (labelText, rating) => {
    expect(getRatings(labelText)).toEqual([rating, rating]);
  });

  it.each<[string, Rating]>([
    ['30% cleaning vinegar', 'avoid'],
    ['Patio power 45%', 'avoid'],
    ['Patio power', 'caution'],
    ['White vinegar', 'safe'],
    ['99% natural vinegar', 'safe'],
  ])('rates water and acetic acid named %j %s', (productName, rating) => {
    expect(getRatings('Water, acetic acid', productName)).toEqual([rating, rating]);
  });

  it.each(['sodium hydroxide', 'hydrochloric acid'])(
    'rates dish soap with a trace of %s Caution',
    (ingredient) => {
      const labelText = `Water, sodium laureth sulfate, lauramine oxide, sodium chloride, ${ingredient}`;

      expect(getRatings(labelText, 'Dish soap')).toEqual(['caution', 'caution']);
    },
  );

  it.each(['Water, sodium hydroxide, glycerin', 'Contains hydrochloric acid', '100% pure eucalyptus oil'])(
    'takes the main ingredient of %j to be concentrated',
    (labelText) => {
      expect(getRatings(labelText)).toEqual(['avoid', 'avoid']);
    },
  );
});

describe('warning statements', () => {
  it.each([
    '<5% non-ionic surfactants. Causes severe skin burns and eye damage.',
    'Water, glycerin. DANGER: C0RROSIVE.',
    'Water, glycerin. Harmful or fatal if swallowed.',
    'Water, glycerin. Causes irreversible\neye damage.',
    'Woda, gliceryna. H314',
    'POISON. Keep locked up.',
    'Skin Corr. 1C',
    'Asp. Tox. 1',
    'Cau ses severe b u rn s',
    'Serious eye damage/eye irritation: Category 1',
    'Risk of serious damage to eyes.',
    'Use without gloves causes burns.',
  ])('rates %j Avoid', (labelText) => {
    expect(getRatings(labelText)).toEqual(['avoid', 'avoid']);
  });

  it.each([
    'Causes serious eye irritation.',
    'DANGER: extremely flammable.',
    'CAUTION',
    'It is toxic to cats.',
    'Wear gloves.',
    'Serious eye damage/eye irritation: Category 2',
  ])('rates a low-concern list marked %j Caution', (statement) => {
    expect(getRatings(`Water, glycerin. ${statement}`)).toEqual(['caution', 'caution']);
  });

  it.each([
    'Call a poison control center for advice.',
    'It is non-corrosive and non-toxic if licked.',
    'It doesn’t burn skin.',
    'Not an aspiration hazard.',
    'Call 0800 POISON.',
  ])('finds no warning in %j', (sentence) => {
    expect(getFindingTitles(`Water, glycerin. ${sentence}`)).toEqual([]);
  });

  it('does not report coded statements as unknown ingredients', () => {
    const labelText = 'Water, soap\nH319 Causes serious eye irritation. P280 Put on eye protection.';

    expect(assessLabel({ labelText }).unknownIngredients).toEqual([]);
  });

  it('finds no corrosion warning in "anti-corrosive agents"', () => {
    expect(getFindingTitles('Water, anti-corrosive agents')).toEqual(['Not everything was recognised']);
  });
});

describe('product types', () => {
  it.each([
    ['Max gel clog remover', 'Drain opener'],
    ['Oven & grill foam', 'Oven cleaner'],
    ['3-in-1 laundry pods', 'Detergent capsule'],
  ])('rates a product named %j Avoid', (productName, title) => {
    expect(assessLabel({ labelText: 'Water, glycerin', productName })).toMatchObject({
      petRating: 'avoid',
      childRating: 'avoid',
      findings: [{ title }],
    });
  });

  it('takes lye in a drain opener to be concentrated, wherever it is listed', () => {
    const { flagged } = assessLabel({ labelText: 'Water, salt, lye', productName: 'Drain gel' });

    expect(flagged).toMatchObject([{ ingredient: 'lye', rating: 'avoid' }]);
  });

  it.each<[string, Rating]>([
    ['Water, lipase', 'caution'],
    ['Water, lipase, lye', 'avoid'],
  ])('rates an enzyme drain cleaner of %j %s', (labelText, rating) => {
    expect(getRatings(labelText, 'Drain cleaner')).toEqual([rating, rating]);
  });

  it('reads the type from the label text', () => {
    expect(getFindingTitles('DRAIN OPENER\nIngredients: water, salt')).toEqual(['Drain opener']);
  });

  it('ignores a type that the label warns against', () => {
    expect(getFindingTitles('Water, glycerin. Do not use with drain cleaner.')).toEqual([]);
  });

  it('recognizes an unnamed laundry packet by its soluble film', () => {
    expect(getFindingTitles('Laureth-7, glycerin, water, polyvinyl alcohol')).toEqual(['Detergent capsule']);
  });

  it('does not take a laundry sheet for a packet', () => {
    expect(getFindingTitles('Polyvinyl alcohol, laureth-7, kaolin')).toEqual([]);
  });

  it('rates dishwasher packets below laundry packets', () => {
    expect(getRatings('Sodium citrate, polyvinyl alcohol', 'Dishwasher pods')).toEqual([
      'caution',
      'caution',
    ]);
  });
});

describe('the result', () => {
  it('rates pets and children separately', () => {
    expect(getRatings('Water, chloroxylenol 4.8%')).toEqual(['avoid', 'caution']);
  });

  it('sorts flags worst first', () => {
    const { flagged } = assessLabel({ labelText: 'Water, fragrance, hydrofluoric acid' });

    expect(flagged.map((flag) => flag.ingredient)).toEqual(['hydrofluoric acid', 'fragrance']);
  });

  it('sorts findings worst first', () => {
    expect(getFindingTitles('Water, salt. Causes irritation.', 'Oven cleaner')).toEqual([
      'Oven cleaner',
      'Irritant',
    ]);
  });

  it('summarizes minor additives in one finding', () => {
    expect(assessLabel({ labelText: 'Water, EDTA, BHT, Blue 1, protease, dimethicone, mica' })).toMatchObject(
      {
        flagged: [],
        findings: [{ reason: expect.stringContaining('EDTA; BHT; Blue 1; protease and 2 more.') }],
      },
    );
  });
});
