import { AVOID_FOR_BOTH, CAUTION_FOR_BOTH, SAFE_FOR_BOTH } from '@/domain/safety/ratings';
import { SOURCES } from './sources';
import type { IngredientGroup } from './types';

export const ACIDS: IngredientGroup[] = [
  {
    family: 'strongAcid',
    ...AVOID_FOR_BOTH,
    reason: 'Causes deep burns that may not hurt for hours, and can be life-threatening.',
    source: SOURCES.poisonControl,
    rows: [
      'hydrofluoric acid|hydrogen fluoride|7664-39-3',
      'ammonium bifluoride|bifluoride|hydrogen difluoride|1341-49-7',
    ],
  },
  {
    family: 'strongAcid',
    ...CAUTION_FOR_BOTH,
    reason: 'A strong acid. It seems to be a small part of this product, but can still irritate.',
    source: SOURCES.caustics,
    mainItemCount: 3,
    thresholds: [
      { minPercent: 5, ...AVOID_FOR_BOTH, reason: 'A strong acid that can burn skin, eyes and throat.' },
    ],
    rows: [
      'hydrochloric acid|hydrogen chloride|muriatic acid|spirits of salt|spirits of salts|hcl|7647-01-0',
      'acide chlorhydrique|salzsaure|acido clorhidrico',
      'sulfuric acid|h2so4|7664-93-9',
      'nitric acid|7697-37-2',
      'phosphoric acid|orthophosphoric acid|7664-38-2',
    ],
  },
  {
    family: 'acid',
    ...CAUTION_FOR_BOTH,
    reason: 'A descaling acid. It irritates eyes and skin, and is harmful to swallow.',
    source: SOURCES.descalingAcids,
    thresholds: [
      {
        minPercent: 10,
        ...AVOID_FOR_BOTH,
        reason: 'A concentrated descaling acid that can burn eyes and throat.',
      },
    ],
    rows: [
      'oxalic acid|ethanedioic acid|144-62-7|6153-56-6',
      'sulfamic acid|sulfamidic acid|amidosulfonic acid|5329-14-6',
      'formic acid|64-18-6',
      'glycolic acid|hydroxyacetic acid|79-14-1',
      'methanesulfonic acid|75-75-2',
      'urea hydrochloride|urea monohydrochloride|urea, monohydrochloride|506-89-8',
      'sodium bisulfate|sodium hydrogen sulfate|7681-38-1',
      'maleic acid|110-16-7',
    ],
  },
  {
    family: 'acid',
    ...SAFE_FOR_BOTH,
    reason: 'The acid in vinegar, which is mild at kitchen strength.',
    source: SOURCES.clp,
    thresholds: [
      {
        minPercent: 10,
        ...CAUTION_FOR_BOTH,
        reason: 'This may be stronger than kitchen vinegar, and can irritate eyes and skin.',
      },
      {
        minPercent: 25,
        ...AVOID_FOR_BOTH,
        reason: 'Many times stronger than kitchen vinegar. It burns skin and eyes.',
      },
    ],
    rows: [
      'acetic acid|ethanoic acid|vinegar|white vinegar|cleaning vinegar|spirit vinegar|cider vinegar|64-19-7',
    ],
  },
  {
    family: 'acid',
    ...SAFE_FOR_BOTH,
    reason: 'A food acid, which is mild when diluted.',
    source: SOURCES.epaSaferChemicals,
    mainItemCount: 2,
    thresholds: [
      {
        minPercent: 10,
        ...CAUTION_FOR_BOTH,
        reason: 'A food acid, but concentrated enough here to irritate eyes.',
      },
    ],
    rows: [
      'citric acid|77-92-9|5949-29-1',
      'lactic acid|50-21-5|79-33-4',
      'malic acid|6915-15-7',
      'tartaric acid',
      'gluconic acid|gluconolactone|526-95-4',
      'succinic acid|butanedioic acid|110-15-6',
      'fumaric acid',
      'adipic acid',
      'ascorbic acid',
    ],
  },
];
