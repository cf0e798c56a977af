import type { Substance } from './substance';

interface Product extends Omit<Substance, 'isProductType'> {
  brandNames: string;
}

const PRODUCTS_BY_TYPE: Product[] = [
  {
    names: 'glass cleaner, window cleaner, glass spray, window spray',
    brandNames: 'windex, windolene, glass plus',
    families: ['other'],
    possibleFamilies: ['ammonia', 'alcohol'],
  },
  {
    names: 'toilet cleaner, toilet bowl cleaner, bowl cleaner, toilet gel, toilet tablet, loo cleaner',
    brandNames: 'harpic, toilet duck, sno bol',
    families: ['toiletCleaner'],
    possibleFamilies: ['acid', 'strongAcid', 'chlorineBleach'],
  },
  {
    names: 'descaler, descaling solution, limescale remover, lime scale remover, lime remover, rust remover',
    brandNames: 'clr, lime-a-way, viakal, iron out, bar keepers friend, barkeepers friend, lemi shine',
    families: ['acid'],
    possibleFamilies: ['strongAcid'],
  },
  {
    names: 'drain opener, drain cleaner, drain gel, drain crystals, unblocker, clog remover',
    brandNames: 'drano, liquid-plumr, liquid plumber, green gobbler',
    families: ['drainOpener'],
    possibleFamilies: ['strongAlkali', 'chlorineBleach'],
  },
  {
    names: 'oven cleaner',
    brandNames: 'easy-off, oven pride',
    families: ['other'],
    possibleFamilies: ['strongAlkali', 'drainOpener'],
  },
  {
    names: `mildew remover, mold remover, mould remover, mildew spray, mold spray, mould spray,
      mildew stain remover, scouring powder, powdered cleanser, dishwasher detergent, dishwasher powder,
      dishwasher gel`,
    brandNames: 'tilex, comet, ajax, vim, soft scrub with bleach, cillit bang, cascade',
    families: ['other'],
    possibleFamilies: ['chlorineBleach'],
  },
  {
    names: 'disinfectant wipe, disinfecting wipe, disinfectant cleaner, pine disinfectant, pine cleaner',
    brandNames: 'lysol, dettol, zoflora, pine-sol, pinesol, jeyes fluid, odoban, microban',
    families: ['disinfectant'],
  },
];

export const PRODUCTS: Substance[] = [
  ...PRODUCTS_BY_TYPE.flatMap(({ brandNames, ...substance }) => [
    { ...substance, isProductType: true },
    // One substance per brand, because two brands of one type can react.
    ...brandNames.split(', ').map((names) => ({ ...substance, names })),
  ]),
  {
    names: `another drain opener, another drain cleaner, second drain opener, second drain cleaner,
      different drain opener, different drain cleaner`,
    families: ['drainOpener'],
  },
  {
    names: 'clorox, chlorox, cloralen, domestos, javex, milton, white king, parozone, janola',
    families: [],
    possibleFamilies: ['chlorineBleach'],
  },
  {
    names: 'oxiclean, oxi clean, oxyclean, oxy clean, napisan, vanish oxi, vanish powder, clorox 2',
    families: ['other'],
    possibleFamilies: ['peroxide'],
  },
  {
    names: `all-purpose cleaner, multi-purpose cleaner, multipurpose cleaner, surface cleaner,
      bathroom cleaner, kitchen cleaner, floor cleaner, shower cleaner, tile cleaner, cream cleaner,
      enzyme cleaner, household cleaner, other cleaner, another cleaner, usual cleaner, regular cleaner,
      favorite cleaner, favourite cleaner, all-purpose spray, bathroom spray, degreaser, stain remover,
      furniture polish`,
    families: ['other'],
    isProductType: true,
  },
  { names: 'fabuloso, mr clean, mr muscle, simple green, formula 409, cif, pink stuff', families: ['other'] },
];
