import type { LabelFinding } from '@/types/safety';

export interface WarningStatement extends LabelFinding {
  /** Lowercase phrases separated by `|`. */
  phrases: string[];
  /** The same hazard as a data sheet classifies it: "Skin Corr. 1B", "Eye damage: Category 1". */
  classificationPattern?: RegExp;
}

/** The wording and codes of CLP hazard statements, and their equivalents on US and Australian labels. */
export const WARNING_STATEMENTS: WarningStatement[] = [
  {
    title: 'Can cause burns',
    rating: 'avoid',
    reason: 'The label warns that it burns skin or eyes.',
    phrases: [
      'corrosive|corrosif|atzend|corrosivo|h314|euh071|causes burns|cause burns|chemical burns|severe burns',
      'skin burns|eye burns|burns eyes|burns skin|burn skin|burn eyes|serious burns|burns and eye',
      'attacks skin|eye and skin damage',
    ],
    classificationPattern: /\bskin corr[a-z/ ]{0,20}[\s.:(-]{1,3}(?:category |cat\.? )?1[abc]?\b/i,
  },
  {
    title: 'Can damage eyes',
    rating: 'avoid',
    reason: 'The label warns that a splash can cause lasting eye damage.',
    phrases: [
      'serious eye damage|severe eye damage|irreversible eye|permanent eye|blindness|h318',
      'serious damage to eyes|will damage eyes',
    ],
    classificationPattern: /\beye dam[a-z/ ]{0,20}[\s.:(-]{1,3}(?:category |cat\.? )?1\b/i,
  },
  {
    title: 'Poisonous',
    rating: 'avoid',
    reason: 'The label warns that it can be toxic or fatal.',
    phrases: [
      'poison|☠|extreme danger|may be fatal|fatal if|fatal in contact|toxic if|toxic in contact|toxic by',
      'harmful or fatal if|lung damage|aspiration hazard|h300|h301|h304|h310|h311|h330|h331|h370',
    ],
    classificationPattern: /\b(?:asp\.? tox\.? 1|acute tox\.? [123])\b/i,
  },
  {
    title: 'Can release toxic gas',
    rating: 'caution',
    reason: 'The label warns of dangerous gas if it meets another product.',
    phrases: [
      'toxic gas|toxic gases|dangerous gases|hazardous gases|toxic fumes|euh029|euh031|euh032|euh206',
    ],
  },
  {
    title: 'Long-term health warning',
    rating: 'caution',
    reason: 'The label warns of lasting harm to health.',
    phrases: [
      'cause cancer|causing cancer|genetic defects|damage fertility|damaging fertility|unborn child',
      'damage to organs|h340|h341|h350|h351|h360|h360fd|h361|h371|h372|h373',
    ],
  },
  {
    title: 'Harmful',
    rating: 'caution',
    reason: 'The label warns against swallowing, touching or breathing it.',
    phrases: ['harmful if|harmful in contact|harmful by|harmful or fatal|drowsiness|h302|h312|h332|h336'],
  },
  {
    title: 'Harmful to pets',
    rating: 'caution',
    reason: 'The label warns that it can harm animals.',
    phrases: [
      'toxic to cats|toxic to dogs|toxic to birds|toxic to pets|toxic to animals',
      'harmful to cats|harmful to dogs|harmful to birds|harmful to pets|harmful to animals',
    ],
  },
  {
    title: 'Needs protection',
    rating: 'caution',
    reason: 'The label asks for gloves or eye protection.',
    phrases: ['wear gloves|rubber gloves|protective gloves|eye protection|goggles'],
  },
  {
    title: 'Irritant',
    rating: 'caution',
    reason: 'The label warns that it irritates eyes, skin or airways.',
    phrases: ['irritant|irritation|irritating|irritate|irritates|eye injury|h315|h319|h320|h335'],
  },
  {
    title: 'Can cause allergy',
    rating: 'caution',
    reason: 'The label warns of allergic reactions.',
    phrases: ['allergic reaction|allergic reactions|allergic skin|asthma symptoms|h317|h334|euh208'],
  },
  {
    title: 'Flammable or pressurised',
    rating: 'caution',
    reason: 'Keep it away from heat and flames.',
    phrases: ['flammable|combustible|under pressure|pressurized|oxidizer|h222|h223|h225|h226|h229|h272'],
  },
  {
    title: 'Harmful to water life',
    rating: 'caution',
    reason: 'Keep it away from aquariums and ponds.',
    phrases: ['toxic to aquatic|harmful to aquatic|toxic to fish|h400|h410|h411|h412'],
  },
  {
    title: 'Marked “Danger”',
    rating: 'caution',
    reason: 'This is the strongest signal word. It can mean corrosive, toxic or very flammable.',
    phrases: ['danger|gefahr|peligro|pericolo'],
  },
  {
    title: 'Carries a warning',
    rating: 'caution',
    reason: 'The label is marked “Warning” or “Caution”.',
    phrases: ['warning|caution|achtung'],
  },
];
