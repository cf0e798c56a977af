import type { ProductType } from '@/domain/safety/labels/productTypes';
import type { Occupant } from '@/types/safety';
import { SOURCES } from './sources';
import type { IngredientFamily } from './types';

interface OccupantNote {
  /** The note applies when the product has any of these. */
  triggers: (IngredientFamily | ProductType)[];
  text: string;
  source: string;
}

const BURN_TRIGGERS: OccupantNote['triggers'] = [
  'drainOpener',
  'ovenCleaner',
  'rustRemover',
  'strongAcid',
  'strongAlkali',
];

const PET_BURN_NOTE: OccupantNote = {
  triggers: BURN_TRIGGERS,
  text: 'It can burn paws and mouths. Shut the door while you use it, and rinse well.',
  source: SOURCES.chemicalBurns,
};
const PET_PACKET_NOTE: OccupantNote = {
  triggers: ['laundryPacket'],
  text: 'A bitten capsule can get detergent into the lungs. Pick up any that you drop.',
  source: SOURCES.aspcaPackets,
};
const PET_BLEACH_NOTE: OccupantNote = {
  triggers: ['chlorineBleach'],
  text: 'Dilute bleach as directed, rinse, and air the room before your pet comes back in.',
  source: SOURCES.aspcaCleaners,
};

/** Each occupant's notes, most serious first. */
export const OCCUPANT_NOTES: Record<Occupant, OccupantNote[]> = {
  cat: [
    {
      triggers: ['phenolic'],
      text: 'Cats can’t break down phenols. Use something else wherever your cat walks.',
      source: SOURCES.phenolicsAndCats,
    },
    PET_BURN_NOTE,
    PET_PACKET_NOTE,
    {
      triggers: ['quat'],
      text: 'Cats lick this off their paws, even once it’s dry. Rinse surfaces and spills, then let them dry.',
      source: SOURCES.quatResidue,
    },
    {
      triggers: ['essentialOil'],
      text: 'Several essential oils poison cats, even through the skin. Keep it off bowls and bedding.',
      source: SOURCES.oilsAndCats,
    },
    PET_BLEACH_NOTE,
  ],
  dog: [
    PET_BURN_NOTE,
    PET_PACKET_NOTE,
    {
      triggers: ['essentialOil'],
      text: 'Several essential oils poison dogs. Don’t let your dog lick a wet surface.',
      source: SOURCES.oilsAndDogs,
    },
    {
      triggers: ['fabricSoftener'],
      text: 'Keep softener and dryer sheets where your dog can’t chew them.',
      source: SOURCES.softeners,
    },
    PET_BLEACH_NOTE,
  ],
  bird: [
    {
      triggers: ['ammonia', 'chlorineBleach', 'ovenCleaner', 'polish', 'solvent', 'strongAcid'],
      text: 'Birds are very sensitive to fumes. Move your bird out until the room is aired.',
      source: SOURCES.birds,
    },
    {
      triggers: ['airFreshener', 'propellant'],
      text: 'Don’t spray or diffuse this in a room with a bird.',
      source: SOURCES.birds,
    },
  ],
  fish: [
    {
      triggers: ['chlorineBleach'],
      text: 'Bleach is very toxic to fish. Keep it away from the tank, nets and buckets.',
      source: SOURCES.clp,
    },
    {
      triggers: ['quat'],
      text: 'Quats are highly toxic to fish. Never use this on the tank or its equipment.',
      source: SOURCES.quatsAndFish,
    },
    {
      triggers: ['airFreshener', 'ammonia', 'propellant'],
      text: 'Sprays reach even a covered tank through its air pump. Use this in another room.',
      source: SOURCES.aquariums,
    },
  ],
  youngChild: [
    {
      triggers: ['laundryPacket'],
      text: 'With a child under six at home, liquid or powder is a safer choice than capsules.',
      source: SOURCES.childPackets,
    },
    {
      triggers: BURN_TRIGGERS,
      text: 'A splash or a sip can burn. Lock it away in its own container straight after use.',
      source: SOURCES.chemicalBurns,
    },
    {
      triggers: ['hydrocarbon'],
      text: 'It can get into the lungs if swallowed. Lock it away, and never make a child vomit.',
      source: SOURCES.poisonControl,
    },
    {
      triggers: ['phenolic'],
      text: 'Phenol disinfectants aren’t recommended around babies. Keep it off cots and changing mats.',
      source: SOURCES.phenolicsAndInfants,
    },
    {
      triggers: ['dishwasherProduct'],
      text: 'It can burn a child’s mouth. Add it just before you start the machine.',
      source: SOURCES.dishwasherPowder,
    },
    {
      triggers: ['ammonia', 'chlorineBleach', 'toiletCleaner'],
      text: 'Use it with your child out of the room, and lock it away afterwards.',
      source: SOURCES.chemicalBurns,
    },
    {
      triggers: ['alcohol'],
      text: 'A small amount of alcohol can poison a young child. Store it out of reach.',
      source: SOURCES.alcoholPoisoning,
    },
    {
      triggers: ['airFreshener'],
      text: 'Put diffusers and refills where a child can’t reach them.',
      source: SOURCES.poisonControl,
    },
  ],
};
