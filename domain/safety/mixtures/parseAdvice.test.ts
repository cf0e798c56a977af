import { listTerms, parseAdvice } from './parseAdvice';

function listAdvisedTexts(text: string) {
  return listTerms(parseAdvice(text)).map((term) => term.text);
}

it.each([
  'A splash of bleach makes it stronger.',
  'Don’t forget the bleach.',
  'Do not rinse, just add bleach.',
  'Do not rinse before spraying the bleach.',
  'Do not wipe it off before you spray the bleach.',
  'Never use hot water; bleach works best cold.',
  'If the marks don’t lift, bleach will shift them.',
  'To avoid mould, finish with bleach.',
  'Avoid mould by adding bleach.',
  'Avoid splashing when you pour in the bleach.',
  'Use no more than 1 tbsp of bleach.',
  'Do not add too much bleach.',
  'Add water (not hot) and bleach.',
  'Without rinsing, spray on the bleach.',
  'Instead of soap, bleach works too.',
  'Replace the water with bleach.',
  'Add bleach, but watch out for toxic fumes.',
  'Add bleach and ignore the toxic smell.',
  'A little bleach won’t damage the grout.',
  'Bleach kills toxic mould.',
  'For water damage, a little bleach helps.',
  'The bleach in this spray can damage clothes.',
  'Wear gloves when handling the bleach.',
  'It can’t hurt to add bleach.',
  'If you add bleach, rinse well.',
  'Avoid splashes and carefully add the bleach.',
  'Bleach keeps mould away from grout.',
  'Keep some bleach in the mixture.',
])('reads "%s" as advice to use bleach', (text) => {
  expect(listAdvisedTexts(text)).toContain('bleach');
});

it.each([
  'Never mix with ammonia, acids or bleach.',
  'DO NOT combine this with other products (e.g. bleach).',
  'Never mix, spray or pour this near bleach.',
  'Never mix with other cleaners — especially bleach.',
  'Never, ever add bleach.',
  'Never mix vinegar with bleach, as bleach and acid give off chlorine gas.',
  'Do not use before or after bleach.',
  'Don’t use on surfaces recently cleaned with bleach.',
  'Be careful not to add bleach.',
  'Mixing this with bleach creates toxic fumes.',
  'It is dangerous to add bleach.',
  'Bleach and vinegar should never be combined.',
  'If mixed with bleach, it releases a poisonous gas.',
  'If you have used bleach here, rinse well first.',
  'Rinse away any bleach residue.',
  'Use a bottle that has never held bleach.',
  'Make sure the surface has not been treated with bleach.',
  'Keep bleach away from this.',
  'Store away from bleach.',
  'Keep bleach out of this mixture.',
  'It works without harsh chemicals like bleach.',
  'Contains no ammonia, bleach or dyes.',
  'Use this instead of bleach.',
  'Try this instead of reaching for bleach.',
  'A gentle bleach alternative.',
  'It is bleach- and ammonia-free.',
  'Peroxide can bleach dark fabric.',
  'Peroxide may lighten or bleach carpets.',
])('does not read "%s" as advice to use bleach', (text) => {
  expect(listAdvisedTexts(text)).not.toContain('bleach');
});
