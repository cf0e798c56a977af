export type Family =
  | 'acid'
  | 'alcohol'
  | 'ammonia'
  | 'carbonate'
  | 'chlorineBleach'
  | 'citrus'
  | 'coconut'
  | 'dishSoap'
  | 'disinfectant'
  | 'drainOpener'
  | 'essentialOil'
  | 'fragrance'
  | 'gluten'
  | 'nut'
  | 'oil'
  | 'other'
  | 'peroxide'
  | 'soap'
  | 'strongAcid'
  | 'strongAlkali'
  | 'toiletCleaner'
  | 'urine'
  | 'vinegar'
  | 'water';

export interface Substance {
  /** Comma-separated synonyms. Matching ignores case, hyphens and plural endings. */
  names: string;
  families: Family[];
  /** Families that only some products of this name contain. A recipe is checked as if all were present. */
  possibleFamilies?: Family[];
  /** Two powders react only when a liquid is present. */
  isLiquid?: boolean;
  /** The names state a purpose, such as "glass cleaner", so a recipe may use one for its own result. */
  isProductType?: boolean;
}

export function mayContain({ families, possibleFamilies = [] }: Substance, family: Family): boolean {
  return families.includes(family) || possibleFamilies.includes(family);
}
