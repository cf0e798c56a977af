/** Comma-separated phrases that show what a sentence does with a substance. The longest match wins. */
export const CUE_DEFINITIONS = [
  {
    // Negates the rest of its clause.
    cue: 'prohibition',
    phrases: `never, do not, don't, avoid, avoiding, not to, not for, not with, not on, not in, neither,
      under no circumstances, refrain from, steer clear, beware, resist, except, no need to, not been,
      hasn't been, haven't, away from`,
  },
  {
    // Negates the noun phrase or list that follows.
    cue: 'exclusion',
    phrases: `no, not, without, doesn't, won't, isn't, hasn't, can't, cannot, instead of, rather than,
      other than, in place of, free of, free from, no need for, without the need for, unlike,
      alternative to, substitute for, replacement for, replace, swap, skip, omit, leave out, safer than,
      gentler than, milder than, trace of, label, rinse off any, rinse away any, instead of reaching for,
      works as well as, as effective as`,
  },
  {
    // Negates the substance before it.
    cue: 'absence',
    phrases: 'free, alternative, replacement, residue',
  },
  {
    // Makes its whole clause a warning, unless the clause is an instruction.
    cue: 'hazard',
    phrases: `toxic, poisonous, dangerous, hazardous, unsafe, gas, gases, chlorine gas, chloramine,
      chloroform, peracetic acid, harmful fumes, harmful vapor, harmful vapour, corrosive, incompatible,
      react with, react dangerously, react violently, burst, explode, etch, etched, etching, damage,
      corrode, can dull, will dull, may dull, can harm, apart, separate from, separately from,
      should never, must never, should not, must not, shouldn't, mustn't, never be, cannot be, can't be,
      not safe, isn't safe, not suitable, unsuitable, not recommended, not needed, isn't needed,
      not necessary, unnecessary, too harsh, too acidic, sensitive to, dull the, irritant, release fumes,
      create fumes, produce fumes, give off fumes, pressure can build, pressure builds, build up pressure,
      chlorine fumes, release chlorine, harmful to, can be fatal, kill birds, kill cats, kill dogs, kill fish,
      kill pets`,
  },
  {
    cue: 'combine',
    phrases: `add, mix, combine, stir, whisk, blend, dissolve, dilute, pour, fill, top up, top off, tip in,
      sprinkle in, drop in, throw in, toss in, pop in, put in, squirt in, splash in, squeeze, boost,
      spike, thicken, pair it, pair this, scent it, scent with, replace the water with, swap the water for`,
  },
  {
    // Follows the substance that it adds.
    cue: 'passiveAddition',
    phrases: `be added, be mixed in, be stirred in, can go in, addition, instead of water, for scent,
      makes it smell, makes it stronger`,
  },
  {
    cue: 'apply',
    phrases: `apply, spray, spritz, mist, sprinkle, scatter, spread, dab, pour on, pour over, follow with,
      follow up with, finish with`,
  },
  { cue: 'wash', phrases: 'wash, clean, pre-clean, scrub, wipe, mop, soak, rub' },
  { cue: 'use', phrases: 'use, try, substitute, swap in, choose, include' },
  { cue: 'benefit', phrases: 'helps, kills, removes, gets rid of, eliminates, tackles, lifts, whitens' },
  {
    // What a cleaner removes or prevents.
    cue: 'soil',
    phrases: 'mould, mold, mildew, germ, bacteria, odour, odor, streak',
  },
  { cue: 'rinse', phrases: 'rinse, rinsed, after rinsing' },
  { cue: 'allIngredients', phrases: 'both, the two, them, everything, ingredients' },
  { cue: 'beforehand', phrases: 'first, before, beforehand' },
  {
    cue: 'sameContainer',
    phrases: `together, same bottle, same spray bottle, same bowl, same bucket, same container,
      into the bucket, in the bucket, into the bowl, in the bowl, adding, added, mixing, mixed, combined`,
  },
  { cue: 'fillBottle', phrases: 'into the bottle, into a bottle, in the bottle, into the jar, into a jar' },
  {
    cue: 'separateContainer',
    phrases: `separate, second bottle, second spray bottle, another bottle, another spray bottle,
      different bottle, different spray bottle, its own, their own`,
  },
  {
    cue: 'seal',
    phrases: `seal, sealed, sealing, sealable, airtight, air-tight, cap, capped, lid, lidded, cork, stopper,
      screw, tighten, tightly, close, closed, shut, shake, top on, bottle, jar, sprayer, spray bottle,
      squeeze bottle, zip, ziploc, ziplock`,
  },
  {
    cue: 'harden',
    phrases: 'harden, hardened, let dry, let them dry, to dry, once dry, dry overnight, air dry',
  },
  {
    cue: 'storage',
    phrases: 'move, store, lock, return, away, reach, cupboard, cabinet, shelf, under the sink',
  },
  { cue: 'inRecipe', phrases: 'in this, this contains, recipe contains, mixture contains' },
  { cue: 'condition', phrases: 'if, when mixed, when combined' },
  { cue: 'preposition', phrases: 'with, in, into, on, onto, to, for, when, once, after, until' },
  {
    // Always starts a clause.
    cue: 'conjunction',
    phrases: `but, then, so, because, since, however, although, though, simply, by adding, by mixing,
      by using, while adding, while mixing, when adding, before adding, after adding, until you add,
      while you add, as you add, when you add, before you add, when you pour, as you pour, while pouring,
      before you spray, before spraying, before you apply, before applying, while the`,
  },
  {
    cue: 'measure',
    phrases: `splash of, dash of, squirt of, scoop of, capful of, spoonful of, drop of, pinch of, cup of,
      teaspoon of, tablespoon of, tsp of, tbsp of, ml of, bottle of, teaspoon, tablespoon, tsp, tbsp,
      little, bit of, touch of, hint of, glug of, handful of, sachet of, small amount, tiny amount`,
  },
  { cue: 'listSeparator', phrases: 'and, or, nor' },
  {
    cue: 'calcareousStone',
    phrases: `marble, travertine, limestone, lime stone, onyx, terrazzo, dolomite, alabaster, carrara,
      calacatta, stone`,
  },
  {
    cue: 'equipment',
    phrases: `bucket, bowl, container, cloth, rag, towel, sponge, brush, toothbrush, gloves, goggles, mask,
      basin, tub, jug, pail, watering can, measuring cup, funnel, spoon`,
  },
  {
    // Can be added or filled without joining a mixture.
    cue: 'nonSubstance',
    phrases: `sink, bath, bathtub, toilet, bin, machine, dispenser, mug, item, toy, dish, dishcloth, clothes,
      curtain, board, drain, surface, fabric, stain, room, area, space, date, minute, time, elbow grease`,
  },
  {
    // Contains a cue or a substance name, but has neither meaning.
    cue: 'neutral',
    phrases: `don't forget, do not forget, never forget, don't be afraid, do not be afraid, don't hesitate,
      do not hesitate, don't worry, do not worry, don't skip, do not skip, never skip, don't omit,
      do not omit, don't leave out, do not leave out, don't mind, do not mind, never hurts, not only,
      why not, no rinse, no scrub, no streak, no splash, non-toxic, non-bleach, non-chlorine, non-acidic,
      don't be shy, do not be shy, open jar, open bottle, feel free, this mix, the mix, this spray,
      the spray, a clean, can bleach, may bleach, might bleach, could bleach, will bleach, natural bleach,
      naturally bleach, bleach fabric, bleach dark, bleach colored, bleach coloured, bleach some,
      lime scale, lime deposit, lime buildup, lime build-up, orange stain, soap scum, soap dish, oil stain,
      uric acid, gas hob, gas stove, toilet lid, sealed wood, sealed floor, sealed surface, door seal,
      rubber seal, pumice stone, pizza stone, engineered stone, faux marble, marble effect, marble look,
      stone effect, lighten or bleach, fade or bleach, toxic mould, toxic mold, dangerous germs,
      dangerous bacteria, water damage, before rinsing, don't come, do not come, don't lift, do not lift,
      don't budge, do not budge, don't shift, do not shift`,
  },
  {
    // Turns a negation into a limit on the amount: "don't add too much vinegar" uses vinegar.
    cue: 'amountLimit',
    phrases: 'more than, too much, exceed, overdo, skimp',
  },
] as const;

export type Cue = (typeof CUE_DEFINITIONS)[number]['cue'];
