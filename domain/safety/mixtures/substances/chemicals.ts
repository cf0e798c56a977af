import type { Substance } from './substance';

export const CHEMICALS: Substance[] = [
  {
    names: `bleach, chlorine, chlorine bleach, chlorinated, hypochlorite, hypochlorous acid, naocl, naclo,
      dichloroisocyanurate, trichloroisocyanuric acid, troclosene, nadcc, bleaching powder,
      bleaching liquid, chlorinated lime, pool shock, javel, sterilising fluid, sterilizing fluid,
      sterilising tablet, sterilizing tablet`,
    families: ['chlorineBleach'],
  },
  {
    names: 'ammonia, amonia, ammoniated, ammonium hydroxide, ammonium carbonate, nh3, nh4oh',
    families: ['ammonia'],
  },
  {
    names: 'peroxide, hydrogen peroxide, h2o2, oxygenated water, hair developer',
    families: ['peroxide'],
    isLiquid: true,
  },
  {
    // Percarbonate releases hydrogen peroxide in water: https://tr.wikidoc.org/index.php/Sodium_percarbonate
    names: `oxygen bleach, oxygen-based bleach, oxygenated bleach, oxy bleach, oxygen cleaner,
      oxygen booster, oxygen-based bleaching agent, active oxygen, non-chlorine bleach,
      chlorine-free bleach, color-safe bleach, colour-safe bleach, peroxide bleach, percarbonate, perborate,
      sodium carbonate peroxide`,
    families: ['peroxide'],
  },
  {
    names: 'vinegar, vinager, vineger, acetic acid, ethanoic acid, acv',
    families: ['vinegar', 'acid'],
    isLiquid: true,
  },
  {
    names: 'citrus, lemon, lime, orange, grapefruit, tangerine, mandarin, clementine, lemonade',
    families: ['citrus', 'acid'],
    isLiquid: true,
  },
  { names: 'citric acid, sour salt, lemon salt', families: ['citrus', 'acid'] },
  { names: 'cream of tartar, tartaric acid, potassium bitartrate', families: ['acid'] },
  { names: 'vitamin c, ascorbic acid', families: ['acid'] },
  { names: 'cola, coke, pepsi, tonic water', families: ['acid'], isLiquid: true },
  { names: 'ketchup, pickle juice, pickle brine', families: ['vinegar', 'acid'], isLiquid: true },
  { names: 'lactic acid, glycolic acid, formic acid, malic acid, gluconic acid', families: ['acid'] },
  {
    names: `hydrochloric acid, muriatic acid, hydrogen chloride, hcl, spirits of salt, sulfuric acid,
      sulphuric acid, phosphoric acid, sulfamic acid, sulphamic acid, sulphamidic acid, nitric acid,
      oxalic acid, hydrofluoric acid, methanesulfonic acid, sodium bisulfate, sodium bisulphate`,
    families: ['strongAcid', 'acid'],
  },
  { names: 'acid, acidic, juice, wine', families: ['other'], possibleFamilies: ['acid'] },
  {
    names: `rubbing alcohol, isopropyl alcohol, isopropanol, 2-propanol, propan-2-ol, ethanol,
      ethyl alcohol, denatured alcohol, alcohol denat, methanol, surgical spirit, methylated spirit, meths,
      vodka, gin, everclear`,
    families: ['alcohol'],
  },
  {
    names: 'alcohol, isopropyl, ipa, witch hazel, hand sanitizer, hand sanitiser, mouthwash, hairspray',
    families: ['other'],
    possibleFamilies: ['alcohol'],
  },
  {
    names: 'lye, caustic soda, caustic potash, sodium hydroxide, potassium hydroxide, naoh',
    families: ['strongAlkali'],
    possibleFamilies: ['drainOpener'],
  },
  {
    names: `baking soda, bicarbonate, bicarbonate of soda, bicarb, bi-carb, sodium hydrogen carbonate,
      nahco3, bread soda, baking powder`,
    families: ['carbonate'],
  },
  { names: 'washing soda, soda crystals, soda ash, sodium carbonate', families: ['carbonate'] },
  {
    // Ammonia that is named as an odor is the soiling, not an ingredient.
    names: `urine, pee, cat spray, pet accident, dog accident, cat accident, puppy accident, pet stain,
      litter box, litterbox, litter tray, cat litter, ammonia smell, ammonia odor, ammonia odour,
      smell of ammonia, smells like ammonia, ammonia in urine, ammonia in the urine, ammonia in cat urine`,
    families: ['urine'],
  },
];
