import { mayContain, type Family } from '@/domain/safety/mixtures/substances/substance';
import { listSubstances, parseTerms, type Term } from '@/domain/safety/mixtures/terms';
import { parseAvoidList } from './parseAvoidList';

/** Names that cover whole families. Any other name covers its synonyms, so "vinegar" allows lemon juice. */
const FAMILY_NAMES: { names: string; families: Family[] }[] = [
  { names: 'acid', families: ['acid'] },
  {
    names: 'alcohol, rubbing alcohol, spirits',
    families: ['alcohol'],
  },
  { names: 'ammonia', families: ['ammonia'] },
  { names: 'bleach, clorox', families: ['chlorineBleach'] },
  { names: 'citrus', families: ['citrus'] },
  { names: 'coconut', families: ['coconut'] },
  { names: 'disinfectant', families: ['disinfectant', 'chlorineBleach'] },
  { names: 'essential oil', families: ['essentialOil'] },
  { names: 'fragrance, scent, scented, unscented', families: ['fragrance'] },
  { names: 'gluten', families: ['gluten'] },
  { names: 'harsh, caustic', families: ['chlorineBleach', 'ammonia', 'strongAcid', 'strongAlkali'] },
  { names: 'nut', families: ['nut'] },
  { names: 'oil', families: ['oil'] },
  { names: 'peroxide, oxygen bleach, oxiclean', families: ['peroxide'] },
  { names: 'dish soap', families: ['dishSoap'] },
  { names: 'soap', families: ['soap'] },
  { names: 'soda', families: ['carbonate'] },
  { names: 'vinegar', families: ['vinegar'] },
];

function joinTerms(terms: Term[]): string {
  return ` ${terms.map((term) => term.text).join(' ')} `;
}

function isSynonym(first: Term, second: Term): boolean {
  return first.substance ? first.substance === second.substance : first.text === second.text;
}

function listCoveredFamilies(term: Term): Family[] {
  return FAMILY_NAMES.filter(({ names }) =>
    names
      .split(',')
      .flatMap(parseTerms)
      .some((name) => isSynonym(name, term)),
  ).flatMap(({ families }) => families);
}

/** Returns the names in `avoid` that `recipeTerms` contain as whole words, as a synonym or by family. */
export function findAvoidedIngredients(recipeTerms: Term[], avoid: string[]): string[] {
  const recipeText = joinTerms(recipeTerms.filter((term) => term.cue !== 'neutral'));
  const recipeSubstances = listSubstances(recipeTerms);

  return parseAvoidList(avoid).filter((name) => {
    const nameTerms = parseTerms(name);
    const namedSubstances = listSubstances(nameTerms);
    const families = nameTerms.flatMap(listCoveredFamilies);
    return (
      recipeText.includes(joinTerms(nameTerms)) ||
      recipeSubstances.some(
        (substance) =>
          namedSubstances.includes(substance) || families.some((family) => mayContain(substance, family)),
      )
    );
  });
}
