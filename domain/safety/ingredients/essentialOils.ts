import { AVOID_FOR_BOTH, CAUTION_FOR_BOTH } from '@/domain/safety/ratings';
import { SOURCES } from './sources';
import type { IngredientGroup } from './types';

export const ESSENTIAL_OILS: IngredientGroup[] = [
  {
    family: 'essentialOil',
    ...CAUTION_FOR_BOTH,
    reason: 'An essential oil that can poison cats and dogs, by mouth or through the skin.',
    source: SOURCES.oilsAndCats,
    thresholds: [
      {
        minPercent: 10,
        ...AVOID_FOR_BOTH,
        reason: 'A concentrated essential oil. It can poison pets, and is dangerous to swallow.',
      },
    ],
    rows: [
      'tea tree oil|melaleuca|68647-73-4',
      'pine oil|oils, pine|pine needle oil|pinus|8002-09-3',
      'peppermint oil|mint oil|spearmint oil|mentha|8006-90-4',
      'pennyroyal oil|pennyroyal',
      'cinnamon oil|cassia oil|cinnamomum|8015-91-6',
      'clove oil|eugenia caryophyllus|8000-34-8',
      'ylang ylang oil|cananga odorata|8006-81-3',
      'orange oil|oils, orange|orange terpenes|citrus aurantium|citrus sinensis|8008-57-9|8028-48-6',
      'lemon oil|oils, lemon|citrus limon|lemon extract',
      'citrus extract|orange extract|peel extract|peel extracts',
      'citrus oil|citrus terpenes|lime oil|grapefruit oil|bergamot oil|tangerine oil|peel oil',
    ],
  },
  {
    family: 'essentialOil',
    ...CAUTION_FOR_BOTH,
    reason: 'The main part of citrus oil. It can poison cats, and cause skin allergy.',
    source: SOURCES.oilsAndCats,
    rows: ['limonene|dipentene|5989-27-5|138-86-3'],
  },
  {
    family: 'essentialOil',
    ...CAUTION_FOR_BOTH,
    reason: 'A potent plant oil that is harmful to pets and children if swallowed.',
    source: SOURCES.camphor,
    thresholds: [
      {
        minPercent: 10,
        ...AVOID_FOR_BOTH,
        reason: 'A small swallow of the concentrated oil can cause seizures or coma.',
      },
    ],
    rows: [
      'eucalyptus oil|oils, eucalyptus|eucalyptus globulus|eucalyptus radiata|8000-48-4',
      'eucalyptol|cineole|cineol|470-82-6',
      'camphor|76-22-2',
    ],
  },
  {
    family: 'essentialOil',
    ...CAUTION_FOR_BOTH,
    reason: 'Wintergreen, which is poisonous to pets and children in more than a trace.',
    source: SOURCES.wintergreen,
    thresholds: [
      {
        minPercent: 5,
        ...AVOID_FOR_BOTH,
        reason: 'A very small amount of wintergreen oil can kill a child.',
      },
    ],
    rows: [
      'wintergreen oil|oil of wintergreen|gaultheria|methyl salicylate|119-36-8',
      'sweet birch oil|betula lenta',
    ],
  },
  {
    family: 'essentialOil',
    ...CAUTION_FOR_BOTH,
    reason: 'An essential oil. These can cause skin allergy, and several are harmful to pets.',
    source: SOURCES.cosing,
    rows: [
      'lavender oil|lavandula angustifolia|lavandin oil|lavandula|8000-28-0',
      'lemongrass oil|citronella oil|cymbopogon|8007-02-1',
      'cedarwood oil|cedar oil|cedrus|juniperus|8000-27-9',
      'fir oil|spruce oil|abies|picea',
      'rosemary oil|rosmarinus',
      'thyme oil|thymus',
      'oregano oil|origanum',
      'basil oil|ocimum',
      'geranium oil|pelargonium|8000-46-2',
      'patchouli oil|pogostemon|8014-09-3',
      'sandalwood oil|santalum|8006-87-9',
      'rose oil|rosa damascena|jasmine oil|jasminum',
      'essential oil|essential oils|leaf oil|flower oil|needle oil|bark oil|wood oil|herb oil|terpenes',
    ],
  },
];
