import { AVOID_FOR_BOTH, CAUTION_FOR_BOTH } from '@/domain/safety/ratings';
import { SOURCES } from './sources';
import type { IngredientGroup } from './types';

export const DISINFECTANTS: IngredientGroup[] = [
  {
    family: 'quat',
    ...CAUTION_FOR_BOTH,
    reason: 'A “quat” disinfectant. It irritates skin and eyes, and gives cats mouth ulcers if licked.',
    source: SOURCES.quatsAndCats,
    thresholds: [
      {
        minPercent: 10,
        ...AVOID_FOR_BOTH,
        reason: 'A concentrated “quat” disinfectant that can burn skin, eyes and mouth.',
      },
    ],
    rows: [
      'benzalkonium chloride|*alkonium chloride|benzalkonium|benzalkoniumchlorid|adbac|8001-54-5|63449-41-2',
      'alkyl dimethyl benzyl ammonium chloride|68424-85-1|68391-01-5|53516-76-0|139-08-2',
      'alkyl dimethyl ethylbenzyl ammonium chloride|dimethyl ethylbenzyl|85409-23-0|68956-79-6',
      'didecyldimethylammonium chloride|ddac|7173-51-5',
      'dioctyldimethylammonium chloride|5538-94-3',
      'octyl decyl dimethyl ammonium chloride|32426-11-2',
      'benzethonium chloride|121-54-0',
      'cetylpyridinium chloride',
      'benzalkonium saccharinate|*onium saccharinate|68989-01-5',
      'cetrimonium chloride|*imonium chloride|*imonium bromide|cetrimide|112-02-7',
      'didecyldimethylammonium carbonate|*yl ammonium carbonate|*yl ammonium bicarbonate|*yl ammonium propionate',
      'quaternary ammonium compounds|quaternary ammonium|quaternium|quats',
      'alkyl ammonium chloride|*yl ammonium chloride|*yl ammonium chlorides|*yl ammonium bromide',
    ],
  },
  {
    family: 'quat',
    ...CAUTION_FOR_BOTH,
    reason: 'A cationic detergent, as in fabric softener. It can hurt a pet’s mouth if licked or chewed.',
    source: SOURCES.softeners,
    rows: [
      'cationic surfactants|cationic surfactant|cationic|cationiques|kationische',
      'esterquat|*ester dimethyl ammonium chloride|*oxyethyl dimethyl ammonium chloride',
      'hydroxyethylmonium methosulfate|methosulfate|ethosulfate|*ammonium methyl sulfate',
    ],
  },
  {
    family: 'phenolic',
    petRating: 'avoid',
    childRating: 'caution',
    reason: 'A phenol disinfectant. Cats can’t break it down properly, so it can poison them.',
    source: SOURCES.phenolicsAndCats,
    thresholds: [
      {
        minPercent: 10,
        ...AVOID_FOR_BOTH,
        reason: 'A concentrated phenol disinfectant. It can burn skin and poison cats.',
      },
    ],
    rows: [
      'chloroxylenol|*xylenol|pcmx|chloro dimethylphenol|88-04-0',
      'phenylphenol|*phenylphenol|*phenylphenate|biphenyl ol|90-43-7',
      'chlorophene|clorophene|benzyl chlorophenol|*chlorophenol|*chlorophenate|120-32-1',
      'amylphenol|80-46-6',
      'phenol|phenols|phenolic|phenolics|carbolic acid|sodium phenolate|*phenolate|108-95-2',
      'cresol|chlorocresol|cresylic acid|tar acids',
    ],
  },
  {
    family: 'biocide',
    ...CAUTION_FOR_BOTH,
    reason: 'A germ or pest killer. Keep it out of reach, and never mix it with another cleaner.',
    source: SOURCES.disinfectantMixing,
    rows: [
      'triclosan|triclocarban|3380-34-5',
      'chlorhexidine',
      'polyhexanide|*biguanide|phmb',
      'thymol|89-83-8',
      'iodine|povidone iodine',
      'aminopropyl dodecylpropane diamine|laurylamine dipropylenediamine',
      'permethrin|*methrin|pyrethrins',
    ],
  },
  {
    family: 'biocide',
    ...CAUTION_FOR_BOTH,
    reason: 'A harsh preservative that can cause skin allergy and irritate airways.',
    source: SOURCES.aldehydes,
    thresholds: [
      {
        minPercent: 1,
        ...AVOID_FOR_BOTH,
        reason: 'A toxic disinfectant that can burn skin and is harmful to breathe in.',
      },
    ],
    rows: ['formaldehyde|formalin|methanal|50-00-0', 'glutaraldehyde|glutaral|111-30-8'],
  },
  {
    family: 'preservative',
    ...CAUTION_FOR_BOTH,
    reason: 'A preservative that is a common cause of skin allergy.',
    source: SOURCES.isothiazolinones,
    rows: [
      'methylisothiazolinone|2682-20-4',
      'methylchloroisothiazolinone|26172-55-4|55965-84-9',
      'benzisothiazolinone|2634-33-5',
      'isothiazolinone|*isothiazolinone|*isothiazolinones|*isothiazolone',
    ],
  },
  {
    family: 'preservative',
    ...CAUTION_FOR_BOTH,
    reason: 'A preservative that can cause skin allergy.',
    source: SOURCES.preservativeAllergy,
    rows: [
      'dmdm hydantoin',
      'bronopol|bromo nitropropane diol|52-51-7',
      'diazolidinyl urea|imidazolidinyl urea',
      'sodium hydroxymethylglycinate|70161-44-3',
      'triazinetriethanol|*triazine|4719-04-4',
      'iodopropynyl butylcarbamate',
      'methylparaben|*paraben|parabens',
    ],
  },
];
