import type { Family } from './substances/substance';

export interface UnsafeMixture {
  first: Family;
  /** `anyOther` is every substance outside `first`, except water. */
  second: Family | 'anyOther';
  /** Shown to the user. */
  harm: string;
  source: string;
  /** The one circumstance in which the pair is allowed. */
  exception?: 'rinsedBetween' | 'notSealed';
}

const SOURCES = {
  cdc: 'https://cdc.gov/hygiene/about/cleaning-and-disinfecting-with-bleach.html',
  westVirginiaLtap: 'https://www.wvltap.org/tailgate/dangerous-cleaning-concoctions',
  idealHome: 'https://www.idealhome.co.uk/news/cleaning-products-you-should-never-mix-246007',
  bleachDataSheet: 'Clorox Germicidal Bleach safety data sheet',
  drainOpenerDataSheet: 'Liquid-Plumr Urgent Clear safety data sheet',
  scienceInsights: 'https://scienceinsights.org/what-happens-when-you-mix-hydrogen-peroxide-and-bleach',
  biologyInsights: 'https://biologyinsights.com/can-you-mix-peroxide-and-ammonia',
  syndicateSafety: 'https://syndicatesafety.com/?p=1139',
  askSheet: 'https://docslib.org/doc/1345119/accessing-safety-knowledge-ask-sheet-household-chemicals',
  catCenter:
    'https://www.catcenter.org/Pages/KnowledgeBase/Documents/22_spraying_urine_marking/THE%20RECIPE.asp',
};

const HARMS = {
  toxicGas: 'Together they give off a toxic gas.',
  toxicFumes: 'Together they give off toxic fumes.',
  irritantFumes: 'Together they give off fumes that irritate the eyes and lungs.',
  corrosiveAcid: 'Together they form an acid that can burn skin, eyes and lungs.',
  violentReaction: 'Together they react violently, and can heat up and splash.',
  burstContainer: 'Together they make a gas that can burst a closed container.',
  unknownReaction: 'Together they can react and give off harmful fumes.',
};

/** Ordered from the most harmful. */
export const UNSAFE_MIXTURES: UnsafeMixture[] = [
  { first: 'chlorineBleach', second: 'acid', harm: HARMS.toxicGas, source: SOURCES.westVirginiaLtap },
  { first: 'chlorineBleach', second: 'ammonia', harm: HARMS.toxicFumes, source: SOURCES.westVirginiaLtap },
  { first: 'chlorineBleach', second: 'toiletCleaner', harm: HARMS.toxicGas, source: SOURCES.bleachDataSheet },
  { first: 'chlorineBleach', second: 'alcohol', harm: HARMS.toxicFumes, source: SOURCES.idealHome },
  { first: 'drainOpener', second: 'drainOpener', harm: HARMS.toxicGas, source: SOURCES.drainOpenerDataSheet },
  { first: 'drainOpener', second: 'acid', harm: HARMS.toxicGas, source: SOURCES.drainOpenerDataSheet },
  { first: 'drainOpener', second: 'ammonia', harm: HARMS.toxicGas, source: SOURCES.drainOpenerDataSheet },
  {
    first: 'drainOpener',
    second: 'toiletCleaner',
    harm: HARMS.toxicGas,
    source: SOURCES.drainOpenerDataSheet,
  },
  {
    first: 'chlorineBleach',
    second: 'peroxide',
    harm: HARMS.violentReaction,
    source: SOURCES.scienceInsights,
  },
  { first: 'strongAcid', second: 'strongAlkali', harm: HARMS.violentReaction, source: SOURCES.askSheet },
  { first: 'peroxide', second: 'ammonia', harm: HARMS.violentReaction, source: SOURCES.biologyInsights },
  {
    first: 'peroxide',
    second: 'vinegar',
    harm: HARMS.corrosiveAcid,
    source: SOURCES.idealHome,
    exception: 'rinsedBetween',
  },
  { first: 'chlorineBleach', second: 'urine', harm: HARMS.irritantFumes, source: SOURCES.syndicateSafety },
  { first: 'toiletCleaner', second: 'toiletCleaner', harm: HARMS.unknownReaction, source: SOURCES.askSheet },
  {
    first: 'carbonate',
    second: 'acid',
    harm: HARMS.burstContainer,
    source: SOURCES.syndicateSafety,
    exception: 'notSealed',
  },
  {
    first: 'carbonate',
    second: 'peroxide',
    harm: HARMS.burstContainer,
    source: SOURCES.catCenter,
    exception: 'notSealed',
  },
  {
    first: 'chlorineBleach',
    second: 'anyOther',
    harm: HARMS.unknownReaction,
    source: SOURCES.cdc,
    exception: 'rinsedBetween',
  },
  {
    first: 'disinfectant',
    second: 'anyOther',
    harm: HARMS.unknownReaction,
    source: SOURCES.cdc,
    exception: 'rinsedBetween',
  },
];
