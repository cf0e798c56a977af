import type { Family, Substance } from './substance';

/** Each item lists the names of one plant. */
const AROMATIC_PLANTS = [
  'tea tree, melaleuca',
  'mint, peppermint, spearmint',
  'lemongrass, lemon grass',
  'cedar, cedarwood',
  'wintergreen, sweet birch',
  'basil',
  'camphor',
  'chamomile',
  'cinnamon',
  'citronella',
  'clove',
  'cypress',
  'eucalyptus',
  'fir',
  'frankincense',
  'geranium',
  'jasmine',
  'juniper',
  'lavender',
  'manuka',
  'marjoram',
  'neroli',
  'oregano',
  'patchouli',
  'pennyroyal',
  'pine',
  'rosemary',
  'sage',
  'sandalwood',
  'spruce',
  'thyme',
  'vetiver',
  'ylang ylang',
];

const ESSENTIAL_OIL_FAMILIES: Family[] = ['essentialOil', 'oil', 'fragrance'];

function buildOilNames(plantNames: string): string {
  return plantNames
    .split(', ')
    .map((plant) => `${plant} oil, ${plant} essential oil, oil of ${plant}`)
    .join(', ');
}

export const PANTRY: Substance[] = [
  { names: 'water, h2o', families: ['water'], isLiquid: true },
  {
    names: `dish soap, dishsoap, dish liquid, dish detergent, dishwashing liquid, dishwashing soap,
      dishwashing detergent, washing-up liquid, dawn, fairy, palmolive`,
    families: ['dishSoap', 'soap'],
  },
  { names: 'castile, castile soap, bronners, sal suds', families: ['soap'], possibleFamilies: ['coconut'] },
  { names: 'laundry detergent, laundry liquid, washing powder, tide, persil', families: ['soap'] },
  { names: 'soap, soapy, detergent', families: ['soap'], possibleFamilies: ['dishSoap'] },
  { names: 'shampoo, bar soap, soap flakes, fels-naptha', families: ['soap'] },
  { names: 'borax, borate, tetraborate, boric acid, mule team', families: ['other'] },
  { names: 'trisodium phosphate', families: ['other'] },
  { names: 'salt, sodium chloride', families: ['other'] },
  { names: 'corn, cornstarch, cornflour, corn flour, cornmeal, maize', families: ['other'] },
  { names: 'glycerin, glycerine, glycerol', families: ['other'] },
  { names: 'acetone, nail polish remover, nail varnish remover', families: ['other'] },
  { names: 'white spirit, mineral spirits, turpentine, paint thinner', families: ['other'] },
  { names: 'club soda, soda water, sparkling water, seltzer', families: ['other'] },
  { names: 'flour, wheat', families: ['gluten'] },
  { names: 'olive oil', families: ['oil'] },
  { names: 'mineral oil, baby oil, paraffin oil', families: ['oil'] },
  { names: 'vegetable oil, cooking oil, sunflower oil, canola oil, rapeseed oil', families: ['oil'] },
  { names: 'linseed oil, flaxseed oil', families: ['oil'] },
  { names: 'coconut, coconut oil', families: ['coconut', 'oil'] },
  {
    names: `almond, walnut, peanut, ${buildOilNames('almond, walnut, peanut, tung')}`,
    families: ['nut', 'oil'],
  },
  {
    names: 'fragrance, fragrance oil, perfume, parfum, cologne, rose water, vanilla',
    families: ['fragrance'],
  },
  { names: 'fabric softener, fabric conditioner, scent booster', families: ['fragrance'] },
  { names: 'essential oil, aromatherapy oil, scented oil, eo, eos', families: ESSENTIAL_OIL_FAMILIES },
  {
    names: `limonene, bergamot,
      ${buildOilNames('citrus, lemon, lime, orange, grapefruit, tangerine, bergamot')}`,
    families: ['citrus', ...ESSENTIAL_OIL_FAMILIES],
  },
  ...AROMATIC_PLANTS.map((plantNames) => ({
    names: `${plantNames}, ${buildOilNames(plantNames)}`,
    families: ESSENTIAL_OIL_FAMILIES,
  })),
];
