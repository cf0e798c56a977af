import { AVOID_FOR_BOTH, CAUTION_FOR_BOTH } from '@/domain/safety/ratings';
import { SOURCES } from './sources';
import type { IngredientGroup } from './types';

export const SOLVENTS: IngredientGroup[] = [
  {
    family: 'alcohol',
    ...CAUTION_FOR_BOTH,
    reason: 'An alcohol. Swallowing more than a taste of a strong product can poison a small child.',
    source: SOURCES.alcoholPoisoning,
    rows: [
      'ethanol|alcohol|ethyl alcohol|alcohol denat|denatured alcohol|methylated spirits|bioethanol|64-17-5',
      'isopropanol|isopropyl alcohol|rubbing alcohol|surgical spirit|67-63-0',
      'propanol|propyl alcohol|71-23-8',
    ],
  },
  {
    family: 'alcohol',
    ...CAUTION_FOR_BOTH,
    reason: 'Poisonous to swallow, though it seems to be a small part of this product.',
    source: SOURCES.antifreeze,
    mainItemCount: 4,
    thresholds: [
      {
        minPercent: 3,
        ...AVOID_FOR_BOTH,
        reason: 'A spoonful can be deadly, and the signs may take hours to show.',
      },
    ],
    rows: [
      'methanol|methyl alcohol|wood alcohol|67-56-1',
      'ethylene glycol|monoethylene glycol|ethanediol|107-21-1',
    ],
  },
  {
    family: 'hydrocarbon',
    ...CAUTION_FOR_BOTH,
    reason: 'An oily solvent that can slip into the lungs if swallowed.',
    source: SOURCES.poisonControl,
    mainItemCount: 2,
    thresholds: [
      {
        minPercent: 10,
        ...AVOID_FOR_BOTH,
        reason: 'An oily solvent. If swallowed it can slip into the lungs, which can be fatal.',
      },
    ],
    rows: [
      'petroleum distillates|petroleum distillate|distillates petroleum|distillates, petroleum|64742-47-8',
      'paraffinic distillate|paraffinic distillates|naphthenic distillate|naphthenic distillates',
      'naphtha|naphtha, petroleum|light alkylate|64742-48-9|64741-66-8',
      'white spirit|mineral spirits|stoddard solvent|8052-41-3',
      'mineral oil|paraffin oil|liquid paraffin|paraffinum liquidum|8042-47-5',
      'isoparaffin|isoparaffins|isoparaffinic|*alkane|*alkanes|hydrocarbons|hydrocarbon',
      'kerosene|lamp oil|8008-20-6',
      'turpentine|8006-64-2',
      'isododecane|isohexadecane|undecane|dodecane|tridecane',
      'hexane|heptane|110-54-3|142-82-5',
      'toluene|xylene|108-88-3|1330-20-7',
    ],
  },
  {
    family: 'solvent',
    ...CAUTION_FOR_BOTH,
    reason: 'A glycol ether solvent. Its vapour can irritate eyes and airways.',
    source: SOURCES.cleaningSolvents,
    rows: [
      'butoxyethanol|butyloxyethanol|ethanol, butoxy|butyl cellosolve|butyl glycol|111-76-2',
      'ethylene glycol monobutyl ether|ethylene glycol butyl ether',
      'hexoxyethanol|hexyloxyethanol|ethanol, hexyloxy|112-25-4',
      'ethylene glycol monohexyl ether|ethylene glycol hexyl ether|monohexyl ether|monoethyl ether|monophenyl ether',
      'butoxydiglycol|butyl diglycol|butoxyethoxy ethanol|112-34-5',
      'ethoxydiglycol|ethoxyethoxy ethanol|111-90-0',
      'diethylene glycol|111-46-6',
      'propylene glycol butyl ether|*propylene glycol butyl ether|butoxy propanol|5131-66-8|29911-28-2',
      'propylene glycol methyl ether|*propylene glycol methyl ether|methoxy propanol|107-98-2',
      'propylene glycol propyl ether|*propylene glycol propyl ether|propoxy propanol|1569-01-3',
      'glycol ether|glycol ethers|monobutyl ether|monomethyl ether|dibutyl ether|ppg butyl ether|ppg methyl ether',
    ],
  },
  {
    family: 'solvent',
    ...CAUTION_FOR_BOTH,
    reason: 'A solvent whose fumes can irritate eyes and throat, and cause headaches.',
    source: SOURCES.solventVapours,
    rows: [
      'acetone|67-64-1',
      'methyl ethyl ketone|78-93-3',
      'ethyl acetate|methyl acetate|butyl acetate|141-78-6|123-86-4',
      'methyl pyrrolidone|872-50-4',
    ],
  },
  {
    family: 'solvent',
    ...AVOID_FOR_BOTH,
    reason: 'Gives off harmful fumes, and is suspected of causing cancer.',
    source: SOURCES.chlorinatedSolvents,
    rows: [
      'dichloromethane|methylene chloride|75-09-2',
      'tetrachloroethylene|perchloroethylene|trichloroethylene|trichloroethane|127-18-4',
      'dichlorobenzene|paradichlorobenzene|106-46-7',
      'naphthalene|91-20-3',
    ],
  },
  {
    family: 'propellant',
    ...CAUTION_FOR_BOTH,
    reason: 'An aerosol gas. It makes a fine mist that is easy to breathe in.',
    source: SOURCES.birds,
    rows: [
      'propane|74-98-6',
      'butane|isobutane|petroleum gas|106-97-8|75-28-5',
      'liquefied petroleum gas|petroleum gases|hydrocarbon propellant|propellant|propellants',
      'difluoroethane|tetrafluoroethane|hydrofluorocarbon|75-37-6|811-97-2',
      'dimethyl ether',
    ],
  },
];
