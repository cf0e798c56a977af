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

const sources = {
  cdc: 'https://cdc.gov/hygiene/about/cleaning-and-disinfecting-with-bleach.html',
  westVirginiaLtap: 'https://www.wvltap.org/tailgate/dangerous-cleaning-concoctions',
  idealHome: 'https://www.idealhome.co.uk/news/cleaning-products-you-should-never-mix-246007',
  bleachDataSheet: 'Clorox Germicidal Bleach safety data sheet',
  drainOpenerDataSheet: 'Liquid-Plumr Urgent Clear safety data sheet',
  scienceInsights: 'https://scienceinsights.org/what-happens-when-you-mix-hydrogen-peroxide-and-bleach',
  syndicateSafety: 'https://syndicatesafety.com/?p=1139',
  askSheet: 'https://docslib.org/doc/1345119/accessing-safety-knowledge-ask-sheet-household-chemicals',
  catCenter:
    'https://www.catcenter.org/Pages/KnowledgeBase/Documents/22_spraying_urine_marking/THE%20RECIPE.asp',
};

const harms = {
  toxicGas: 'Together they give off a toxic gas.',
  toxicFumes: 'Together they give off toxic fumes.',
  irritantFumes: 'Together they give off fumes that irritate the eyes and lungs.',
  corrosiveAcid: 'Together they form an acid that can burn skin, eyes and lungs.',
  violentReaction: 'Together they react violently, and can heat up and splash.',
  burstContainer: 'Together they make a gas that can burst a closed container.',
  unknownReaction: 'Together they can react and give off harmful fumes.',
};

export const bleachWithAnyOther: UnsafeMixture = {
  first: 'chlorineBleach',
  second: 'anyOther',
  harm: harms.unknownReaction,
  source: sources.cdc,
  exception: 'rinsedBetween',
};

/** Ordered from the most harmful. */
export const unsafeMixtures: UnsafeMixture[] = [
  { first: 'chlorineBleach', second: 'acid', harm: harms.toxicGas, source: sources.westVirginiaLtap },
  { first: 'chlorineBleach', second: 'ammonia', harm: harms.toxicFumes, source: sources.westVirginiaLtap },
  { first: 'chlorineBleach', second: 'toiletCleaner', harm: harms.toxicGas, source: sources.bleachDataSheet },
  { first: 'chlorineBleach', second: 'alcohol', harm: harms.toxicFumes, source: sources.idealHome },
  { first: 'drainOpener', second: 'drainOpener', harm: harms.toxicGas, source: sources.drainOpenerDataSheet },
  { first: 'drainOpener', second: 'acid', harm: harms.toxicGas, source: sources.drainOpenerDataSheet },
  { first: 'drainOpener', second: 'ammonia', harm: harms.toxicGas, source: sources.drainOpenerDataSheet },
  {
    first: 'drainOpener',
    second: 'toiletCleaner',
    harm: harms.toxicGas,
    source: sources.drainOpenerDataSheet,
  },
  {
    first: 'chlorineBleach',
    second: 'peroxide',
    harm: harms.violentReaction,
    source: sources.scienceInsights,
  },
  { first: 'strongAcid', second: 'strongAlkali', harm: harms.violentReaction, source: sources.askSheet },
  {
    first: 'peroxide',
    second: 'vinegar',
    harm: harms.corrosiveAcid,
    source: sources.idealHome,
    exception: 'rinsedBetween',
  },
  { first: 'chlorineBleach', second: 'urine', harm: harms.irritantFumes, source: sources.syndicateSafety },
  { first: 'toiletCleaner', second: 'toiletCleaner', harm: harms.unknownReaction, source: sources.askSheet },
  {
    first: 'carbonate',
    second: 'acid',
    harm: harms.burstContainer,
    source: sources.syndicateSafety,
    exception: 'notSealed',
  },
  {
    first: 'carbonate',
    second: 'peroxide',
    harm: harms.burstContainer,
    source: sources.catCenter,
    exception: 'notSealed',
  },
  bleachWithAnyOther,
  {
    first: 'disinfectant',
    second: 'anyOther',
    harm: harms.unknownReaction,
    source: sources.cdc,
    exception: 'rinsedBetween',
  },
];
