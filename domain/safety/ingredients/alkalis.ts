import { AVOID_FOR_BOTH, CAUTION_FOR_BOTH, SAFE_FOR_BOTH } from '@/domain/safety/ratings';
import { SOURCES } from './sources';
import type { IngredientGroup } from './types';

export const ALKALIS: IngredientGroup[] = [
  {
    family: 'strongAlkali',
    ...CAUTION_FOR_BOTH,
    reason: 'Lye. A small amount is often added to balance acidity, but more can irritate skin and eyes.',
    source: SOURCES.clp,
    thresholds: [
      { minPercent: 0.5, ...CAUTION_FOR_BOTH, reason: 'Lye. At this strength it irritates skin and eyes.' },
      {
        minPercent: 2,
        ...AVOID_FOR_BOTH,
        reason: 'Lye. At the strength this label suggests, it burns skin, eyes and throat.',
      },
    ],
    rows: [
      'sodium hydroxide|lye|caustic soda|naoh|hydroxyde de sodium|natriumhydroxid|soude caustique|1310-73-2',
      'potassium hydroxide|caustic potash|koh|hydroxyde de potassium|kaliumhydroxid|1310-58-3',
    ],
  },
  {
    family: 'ammonia',
    ...CAUTION_FOR_BOTH,
    reason: 'Its fumes irritate eyes and airways, and turn toxic if it meets bleach.',
    source: SOURCES.ammonia,
    thresholds: [
      {
        minPercent: 5,
        ...AVOID_FOR_BOTH,
        reason: 'Strong ammonia can burn eyes and airways, and turns toxic if it meets bleach.',
      },
    ],
    rows: ['ammonia|ammonium hydroxide|ammoniaque|ammoniak|nh3|1336-21-6|7664-41-7'],
  },
  {
    family: 'alkali',
    ...CAUTION_FOR_BOTH,
    reason: 'A harsh alkali that irritates eyes, skin and mouth.',
    source: SOURCES.dishwasherPowder,
    mainItemCount: 3,
    thresholds: [
      {
        minPercent: 10,
        ...AVOID_FOR_BOTH,
        reason: 'A concentrated alkali that can burn the mouth and airway.',
      },
    ],
    rows: [
      'sodium metasilicate|metasilicate|orthosilicate|6834-92-0|10213-79-3',
      'trisodium phosphate|7601-54-9',
      'calcium hydroxide|slaked lime|1305-62-0',
      'calcium oxide|quicklime|1305-78-8',
    ],
  },
  {
    family: 'alkali',
    ...CAUTION_FOR_BOTH,
    reason: 'An alkaline grease cutter. It can irritate skin, eyes and airways.',
    source: SOURCES.cleaningSolvents,
    thresholds: [
      {
        minPercent: 10,
        ...AVOID_FOR_BOTH,
        reason: 'An alkaline grease cutter, strong enough here to burn skin and eyes.',
      },
    ],
    rows: [
      'ethanolamine|monoethanolamine|aminoethanol|141-43-5',
      'diethanolamine|111-42-2',
      'isopropanolamine|monoisopropanolamine|amino propanol|78-96-6',
      'aminomethyl propanol|*amino methyl propanol',
      'morpholine|110-91-8',
    ],
  },
  {
    family: 'alkali',
    ...SAFE_FOR_BOTH,
    reason: 'A water softener, which is mild when diluted.',
    source: SOURCES.epaSaferChemicals,
    mainItemCount: 3,
    thresholds: [
      {
        minPercent: 10,
        ...CAUTION_FOR_BOTH,
        reason: 'Mild when diluted, but concentrated enough here to irritate eyes.',
      },
    ],
    rows: [
      'sodium carbonate|washing soda|soda ash|soda crystals|497-19-8',
      'potassium carbonate|584-08-7',
      'sodium sesquicarbonate|533-96-0',
      'sodium silicate|potassium silicate|disilicate|1344-09-8',
      'calcium chloride|10043-52-4',
    ],
  },
  {
    family: 'borate',
    ...CAUTION_FOR_BOTH,
    reason: 'Borax or a relative. Swallowing it causes vomiting and diarrhoea.',
    source: SOURCES.borates,
    rows: [
      'borax|sodium borate|*borate|1303-96-4|1330-43-4|12179-04-3',
      'boric acid|orthoboric acid|10043-35-3',
    ],
  },
];
