import { SOURCES } from '@/domain/safety/ingredients/sources';
import type { LabelFinding } from '@/types/safety';

export type ProductType =
  | 'airFreshener'
  | 'concentrate'
  | 'descaler'
  | 'dishwasherProduct'
  | 'disinfectant'
  | 'drainOpener'
  | 'fabricSoftener'
  | 'laundryPacket'
  | 'ovenCleaner'
  | 'polish'
  | 'rustRemover'
  | 'toiletCleaner';

export interface ProductTypeRule extends LabelFinding {
  type: ProductType;
  source: string;
  /** Phrases that identify the type anywhere on the label, separated by `|`. */
  phrases: string;
  /** Words that identify the type in a product name only. */
  nameKeywords: string;
}

/** The first matching rule decides, so "dishwasher pods" is not a laundry packet. */
export const PRODUCT_TYPE_RULES: ProductTypeRule[] = [
  {
    type: 'drainOpener',
    title: 'Drain opener',
    rating: 'avoid',
    reason: 'Products of this kind can cause serious chemical burns.',
    source: SOURCES.chemicalBurns,
    phrases: 'drain opener|drain cleaner|drain gel|clog remover|unblocker|deboucheur|rohrreiniger',
    nameKeywords: 'drain|drains|clog|plughole',
  },
  {
    type: 'ovenCleaner',
    title: 'Oven cleaner',
    rating: 'avoid',
    reason: 'Products of this kind can burn skin, eyes and throat.',
    source: SOURCES.chemicalBurns,
    phrases: 'oven cleaner|grill cleaner|barbecue cleaner|bbq cleaner',
    nameKeywords: 'oven',
  },
  {
    type: 'toiletCleaner',
    title: 'Toilet cleaner',
    rating: 'caution',
    reason: 'Many toilet cleaners can burn, and give off toxic gas if mixed.',
    source: SOURCES.chemicalBurns,
    phrases: 'toilet cleaner|bowl cleaner|toilet gel',
    nameKeywords: 'toilet|wc',
  },
  {
    type: 'rustRemover',
    title: 'Rust remover',
    rating: 'avoid',
    reason: 'Products of this kind rely on acids that can burn.',
    source: SOURCES.chemicalBurns,
    phrases: 'rust remover|rust stain remover',
    nameKeywords: 'rust',
  },
  {
    type: 'dishwasherProduct',
    title: 'Dishwasher product',
    rating: 'caution',
    reason: 'These are harsher than washing-up liquid, and some can burn the mouth.',
    source: SOURCES.dishwasherPowder,
    phrases: 'dishwasher detergent|dishwasher tablets|dishwasher pods|automatic dishwashing|rinse aid',
    nameKeywords: 'dishwasher|dish pods|dish packs|dish pacs',
  },
  {
    type: 'laundryPacket',
    title: 'Detergent capsule',
    rating: 'avoid',
    reason: 'Capsules burst when bitten. The concentrate burns eyes and can get into the lungs.',
    source: SOURCES.childPackets,
    phrases: [
      'laundry pod|laundry pods|laundry pacs|laundry packs|laundry packet|laundry packets|laundry capsules',
      'detergent pods|detergent pacs|detergent packs|detergent packets|detergent capsules|washing capsules',
    ].join('|'),
    nameKeywords: 'pods|pacs|paks|capsules|liquitabs',
  },
  {
    type: 'descaler',
    title: 'Descaler',
    rating: 'caution',
    reason: 'Descalers are acidic enough to irritate eyes and skin.',
    source: SOURCES.descalingAcids,
    phrases: 'descaler|limescale remover',
    nameKeywords: 'descaling|limescale',
  },
  {
    type: 'disinfectant',
    title: 'Disinfectant',
    rating: 'caution',
    reason: 'Keep children and pets away until it’s dry, and never mix it with another cleaner.',
    source: SOURCES.disinfectantMixing,
    phrases: 'disinfectant|sanitizer|mold remover|mould remover|mildew remover',
    nameKeywords: 'disinfecting|sanitizing|mold|mould|mildew',
  },
  {
    type: 'fabricSoftener',
    title: 'Fabric softener',
    rating: 'caution',
    reason: 'Softeners and dryer sheets can hurt a pet’s mouth if licked or chewed.',
    source: SOURCES.softeners,
    phrases: 'fabric softener|fabric conditioner|dryer sheets',
    nameKeywords: 'softener sheets|dryer sheet',
  },
  {
    type: 'airFreshener',
    title: 'Air freshener',
    rating: 'caution',
    reason: 'Refills and diffuser liquids are harmful to swallow.',
    source: SOURCES.poisonControl,
    phrases: 'air freshener|reed diffuser|scented oil',
    nameKeywords: 'diffuser|room spray',
  },
  {
    type: 'polish',
    title: 'Polish',
    rating: 'caution',
    reason: 'Some polishes contain oils that can slip into the lungs if swallowed.',
    source: SOURCES.poisonControl,
    phrases: 'furniture polish|metal polish|floor polish',
    nameKeywords: 'polish',
  },
  {
    type: 'concentrate',
    title: 'Concentrated product',
    rating: 'caution',
    reason: 'Ingredients that are mild when diluted can irritate or burn at full strength.',
    source: SOURCES.clp,
    phrases: 'industrial strength|concentrated vinegar|horticultural vinegar|vinegar concentrate|glacial',
    nameKeywords: 'concentrate|industrial|extra strength|degreaser|stripper',
  },
];
