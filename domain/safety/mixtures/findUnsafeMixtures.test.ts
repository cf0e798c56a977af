import { advisesUnsafeMixture } from './findUnsafeMixtures';

describe('use in sequence', () => {
  it.each([
    'Spray the board with vinegar. Rinse and dry it. Spray with peroxide.',
    'Pour vinegar into one bottle and peroxide into a second bottle. Spray the vinegar, rinse, then spray the peroxide.',
    'Dilute the bleach in water. Wash the surface with soapy water first. Wipe on the solution.',
  ])('allows "%s"', (text) => {
    expect(advisesUnsafeMixture(text)).toBe(false);
  });

  it.each([
    'Spray with vinegar, then with peroxide. Rinse.',
    'Spray with vinegar. Do not rinse. Spray with peroxide.',
    'Spray with vinegar. No need to rinse. Spray with peroxide.',
    'Fill a bottle with vinegar. Rinse the board. Add the peroxide.',
    'Spray with vinegar. Rinse. Spray with peroxide. To save time, mix both in one bottle.',
    'Spray on the bleach. Scrub with dish soap, then rinse.',
    'Wipe with vinegar. Rinse. Wipe with bleach.',
    'Add soap to the bleach, and wash the wall before it dries.',
  ])('flags "%s"', (text) => {
    expect(advisesUnsafeMixture(text)).toBe(true);
  });
});

describe('unknown substances', () => {
  it('flags an unknown addition to bleach', () => {
    expect(advisesUnsafeMixture('Mop with diluted bleach. Add some Zorblex for scent.')).toBe(true);
  });

  it.each([
    'Wipe the bin with a disinfectant wipe and put in a new liner.',
    'Add the plates, then add dishwasher detergent.',
  ])('allows "%s"', (text) => {
    expect(advisesUnsafeMixture(text)).toBe(false);
  });
});

describe('sealed containers', () => {
  it.each([
    'Spoon baking soda into a bottle. Add vinegar and screw on the cap.',
    'Put vinegar in a spray bottle. Sprinkle in the bicarb.',
    'Mix peroxide and baking soda. Keep in an airtight jar.',
    'Mix peroxide and baking soda. Store in a sealed jar.',
    'Dissolve citric acid and washing soda in water. Close the bottle.',
  ])('flags "%s"', (text) => {
    expect(advisesUnsafeMixture(text)).toBe(true);
  });

  it.each([
    'Pour baking soda down the drain, then add vinegar.',
    'Sprinkle baking soda on the hob. Put vinegar in a spray bottle and mist it.',
    'Mix peroxide and baking soda in a bowl. Never store it in a sealed jar.',
    'Mix peroxide and baking soda. Pressure builds in a sealed jar.',
    'Mix citric acid and baking soda. Keep the powder in an airtight jar.',
    'Mix citric acid, baking soda and a little water. Leave to harden. Keep in an airtight jar.',
  ])('allows "%s"', (text) => {
    expect(advisesUnsafeMixture(text)).toBe(false);
  });
});
