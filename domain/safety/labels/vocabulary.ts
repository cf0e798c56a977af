import { foldSpelling, type Token } from './tokenizeLabel';

const FATTY_CHAIN_STEMS = foldSpelling(
  '(?:di|iso)?(?:alk|capr|cet|cetear|coc|dec|dodec|glycer|hex|laur|myr|myrist|oct|ole|palm|par|stear|tridec|undec)',
);

/** Matches the key of a word that starts with a fatty chain, such as "laureth" or "cocamidopropylamine". */
export const FATTY_CHAIN_PREFIX = new RegExp(`^${FATTY_CHAIN_STEMS}`);

/** Parts of a chemical name that don't change the hazard of the ingredient that they accompany. */
const MODIFIER = createWordPattern([
  `${FATTY_CHAIN_STEMS}(?:o|yl|oyl|ylyl|amidopropyl)`,
  '(?:mono|di|tri|tetra|penta)?(?:sodium|potassium|hydrate)|magnesium|calcium|ammonium|tea|mea|mipa',
  '(?:di|tri|hydroxy)?(?:methyl|ethyl|propyl)|benzyl|polyglyceryl|alpha|beta|gamma|sec|tert|linear|modified|branched|secondary',
  'ethoxylated|propoxylated|sulfonated|hydrogenated|saponified|hydrated|anhydrous|salts|esters?|derivs|derivatives',
  'coconut|palm|kernel|tallow|soy|corn|olive|apple|vegetable|leaf|juice|extract|fatty|unsaturated|unsatd|me',
]);

/** Words in an ingredient list that name no substance. */
const FILLER = createWordPattern([
  'and|or|of|from|with|as|to|including|contains|made|cas|no',
  'purified|distilled|deionized|demineralized|filtered|pure|organic|natural|naturally|certified|food|grade|usp',
  'plant|mineral|based|derived|powder|solution|diluted|reduced|acidity|percent',
]);

/** Words of a sentence or a data sheet's headings, which no ingredient's name contains. */
const PROSE_WORD = createWordPattern([
  'not|cannot|is|are|be|has|can|will|the|this|that|your|before|after|below|than|without|per|amongst',
  'cleans|removes|kills|includes|listed|classified|classification|category|section|identifier|wt',
  'toxic|toxicity|irritant|flammable|carcinogens?|carcinogenicity|skin|eyes?',
]);

function createWordPattern(alternatives: string[]): RegExp {
  return new RegExp(`^(?:${foldSpelling(alternatives.join('|'))})$`);
}

export function isModifier(token: Token): boolean {
  return MODIFIER.test(token.key);
}

export function isProseWord(token: Token): boolean {
  return PROSE_WORD.test(token.key);
}

export function isFiller(token: Token): boolean {
  return FILLER.test(token.key);
}
