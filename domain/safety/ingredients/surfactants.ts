import { CAUTION_FOR_BOTH, SAFE_FOR_BOTH } from '@/domain/safety/ratings';
import { SOURCES } from './sources';
import type { IngredientGroup } from './types';

export const SURFACTANTS: IngredientGroup[] = [
  {
    family: 'surfactant',
    ...SAFE_FOR_BOTH,
    reason: 'A common detergent, which is mild in small amounts.',
    source: SOURCES.epaSaferChemicals,
    mainItemCount: 3,
    thresholds: [
      {
        minPercent: 5,
        ...CAUTION_FOR_BOTH,
        reason: 'A common detergent. It stings eyes, and can upset the stomach if swallowed.',
      },
    ],
    rows: [
      'sodium lauryl sulfate|*yl sulfate|coco sulfate|ethylhexyl sulfate|sls|151-21-3|126-92-1',
      'sodium laureth sulfate|*eth sulfate|*yl ether sulfate|alcohol ethoxysulfate|sles|68891-38-3',
      'alcohol sulfate|alcohol sulfates|alcohol ether sulfate',
      'alkylbenzene sulfonate|*ylbenzene sulfonate|*ylbenzene sulfate|68081-81-2|25155-30-0',
      'alkylbenzene sulfonic acid|*ylbenzene sulfonic acid|benzenesulfonic acid, alkyl|68584-22-5',
      'olefin sulfonate|*yl sulfonate|*ane sulfonate|petroleum sulfonate|5324-84-5',
      'methyl ester sulfonate|sulfolaurate|sulfoacetate|sulfosuccinate',
      'alkyl sulfates|alkyl ether sulfates',
      'alcohol ethoxylate|alcohol ethoxylates|alcohols ethoxylate|alcohol ethoxylated|68439-46-3',
      'ethoxylated alcohol|ethoxylated alcohols|alcohols, ethoxylated|alcohols, branched, ethoxylated',
      'alcohols ethoxylated|alcohols branched ethoxylated|alcohols ethoxylates',
      'alcohol alkoxylate|alkoxylated alcohol|alcohols, secondary, ethoxylated|propylheptyl ether',
      'laureth|*eth|*yl ethoxylate|*anol ethoxylated|*yl alcohol ethoxylate|*yl alcohol ethoxylated',
      'lauramine oxide|*amine oxide|dimethyl amine oxide|amine oxide|1643-20-5|3332-27-2|61788-90-7',
    ],
  },
  {
    family: 'surfactant',
    ...SAFE_FOR_BOTH,
    reason: 'A mild soap or cleanser.',
    source: SOURCES.epaSaferChemicals,
    rows: [
      'decyl glucoside|glucoside|*glucoside|polyglucoside|polyglycoside|oligoglucoside|68515-73-1|110615-47-9',
      'alkyl glycosides|polyglycosides|polyglucosides|polyglucose|glucosides|glucopyranose, oligomeric',
      'cocamidopropyl betaine|betaine|*betaine|61789-40-0',
      'cocamidopropyl hydroxysultaine|hydroxysultaine|68139-30-0',
      'disodium cocoamphodiacetate|*amphodiacetate|*amphoacetate|*iminodipropionate',
      'sodium lauroyl sarcosinate|sarcosinate|137-16-6',
      'sodium cocoyl isethionate|isethionate|taurate|lactylate',
      'sodium cocoyl glutamate|*oyl glutamate|*oyl glycinate',
      'soap|castile soap|soap flakes',
      'sodium cocoate|cocoate|palmate|palm kernelate|olivate|tallowate|tallate|soyate|hempseedate|jojobate',
      'sodium stearate|stearate|oleate|laurate|myristate|palmitate|caprate|caprylate|linoleate|822-16-2',
      'fatty acids|fatty acid|coconut acid|palm acid|palm kernel acid|tallow|tallow acid',
      'stearic acid|lauric acid|myristic acid|palmitic acid|oleic acid|hydroxystearic acid|57-11-4',
      'cetearyl alcohol|cetyl alcohol|stearyl alcohol|lauryl alcohol|myristyl alcohol|fatty alcohol',
      'polysorbate',
      'sorbitan oleate|sorbitan|monooleate|monolaurate|monostearate|1338-43-8',
      'glycol distearate|ethylene glycol distearate|glycol stearate|distearate|dioleate',
      'poloxamer',
      'saponins|sapindus|soapberry',
    ],
  },
];
