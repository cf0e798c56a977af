import { AVOID_FOR_BOTH, CAUTION_FOR_BOTH } from '@/domain/safety/ratings';
import { SOURCES } from './sources';
import type { IngredientGroup } from './types';

export const BLEACHES: IngredientGroup[] = [
  {
    family: 'chlorineBleach',
    ...CAUTION_FOR_BOTH,
    reason: 'Chlorine bleach. It irritates eyes, skin and airways, and gives off toxic gas if mixed.',
    source: SOURCES.householdBleach,
    mainItemCount: 3,
    thresholds: [
      {
        minPercent: 3,
        ...AVOID_FOR_BOTH,
        reason: 'Chlorine bleach. It can burn eyes, skin and throat, and gives off toxic gas if mixed.',
      },
    ],
    rows: [
      'sodium hypochlorite|*hypochlorite|bleach|chlorine bleach|chlorine|naocl|naclo|7681-52-9',
      'chlorine based bleaching agents|chlorine based bleaching agent|javel|*hypochlorit|hipoclorito',
      'sodium chlorite|7758-19-2',
      'chlorine dioxide|10049-04-4',
    ],
  },
  {
    family: 'chlorineBleach',
    ...CAUTION_FOR_BOTH,
    reason: 'A mild form of chlorine. It should never be mixed with another cleaner.',
    source: SOURCES.disinfectantMixing,
    rows: ['hypochlorous acid|7790-92-3'],
  },
  {
    family: 'chlorineBleach',
    ...AVOID_FOR_BOTH,
    reason: 'Concentrated solid bleach. It’s harmful to swallow, and gives off toxic gas if mixed.',
    source: SOURCES.solidBleach,
    rows: [
      'calcium hypochlorite|bleaching powder|chlorinated lime|7778-54-3',
      'sodium dichloroisocyanurate|*chloroisocyanurate|troclosene|*triazinetrione|2893-78-9|51580-86-0',
      'trichloroisocyanuric acid|*chloroisocyanuric acid|symclosene|87-90-1',
      'dichloro dimethylhydantoin|*chloro dimethylhydantoin|*chloro dimethylimidazolidine|118-52-5',
      'dichloro ethyl methylhydantoin|dichloro ethyl methylimidazolidine|89415-87-2',
    ],
  },
  {
    family: 'peroxide',
    ...CAUTION_FOR_BOTH,
    reason: 'A peroxide bleach. It stings eyes, and is harmful to swallow.',
    source: SOURCES.clp,
    thresholds: [
      { minPercent: 8, ...AVOID_FOR_BOTH, reason: 'Peroxide this strong can damage eyes for good.' },
    ],
    rows: [
      'hydrogen peroxide|peroxide|h2o2|peroxyde hydrogene|wasserstoffperoxid|7722-84-1',
      'peracetic acid|peroxyacetic acid|79-21-0',
    ],
  },
  {
    family: 'oxygenBleach',
    ...CAUTION_FOR_BOTH,
    reason: 'An oxygen bleach. It can hurt eyes, and causes vomiting if swallowed.',
    source: SOURCES.percarbonate,
    rows: [
      'sodium percarbonate|percarbonate|sodium carbonate peroxide|sodium carbonate peroxyhydrate|15630-89-4',
      'oxygen bleach|oxygen based bleach|oxygen based bleaching agents|oxygen based bleaching agent',
      'color safe bleach|non chlorine bleach|chlorine free bleach|oxygenated bleach|peroxide bleach',
      'potassium monopersulfate|*persulfate|*peroxymonosulfate|*peroxydisulfate',
    ],
  },
  {
    family: 'reducingAgent',
    ...CAUTION_FOR_BOTH,
    reason: 'A stain and rust lifter. It’s harmful to swallow, and can give off an irritating gas.',
    source: SOURCES.hydrosulfite,
    rows: [
      'sodium hydrosulfite|hydrosulfite|dithionite|7775-14-6',
      'sodium metabisulfite|metabisulfite|7681-57-4',
    ],
  },
];
