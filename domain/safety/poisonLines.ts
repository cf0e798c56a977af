export interface PoisonLine {
  name: string;
  phoneNumber: string;
  /** Opening hours, coverage or fees. */
  detail?: string;
  sourceUrl: string;
}

export interface PoisonServices {
  lines: PoisonLine[];
  /** What to do in the cases that `lines` do not cover. */
  advice?: string;
}

export interface PoisonRegion {
  /** An ISO 3166-1 alpha-2 code. */
  code: string;
  name: string;
  emergencyLine: Pick<PoisonLine, 'phoneNumber' | 'sourceUrl'> | null;
  human: PoisonServices;
  animal: PoisonServices;
}

const northAmericanAnimalServices: PoisonServices = {
  lines: [
    {
      name: 'ASPCA Animal Poison Control',
      phoneNumber: '1-888-426-4435',
      detail: 'A fee applies',
      sourceUrl:
        'https://www.aspca.org/news/animal-poison-control-alert-keep-laundry-detergent-pods-away-pets',
    },
    {
      name: 'Pet Poison Helpline',
      phoneNumber: '1-855-764-7661',
      detail: 'A fee applies',
      sourceUrl: 'https://chedokeanimalhospital.ca/2020/06/19/poisoning-emergencies/',
    },
  ],
};

/** ZZ is the code for an unknown region. */
const fallbackRegion: PoisonRegion = {
  code: 'ZZ',
  name: 'Somewhere else',
  emergencyLine: null,
  human: { lines: [], advice: 'Call your local emergency number.' },
  animal: { lines: [], advice: 'Call a vet straight away.' },
};

export const POISON_REGIONS: PoisonRegion[] = [
  {
    code: 'AU',
    name: 'Australia',
    emergencyLine: { phoneNumber: '000', sourceUrl: 'https://www.austin.org.au/poisons/first-aid/' },
    human: {
      lines: [
        {
          name: 'Poisons Information Centre',
          phoneNumber: '13 11 26',
          detail: '24 hours',
          sourceUrl: 'https://www.poisonsinfo.health.qld.gov.au',
        },
      ],
    },
    animal: {
      lines: [
        {
          name: 'Animal Poisons Centre',
          phoneNumber: '1300 869 738',
          sourceUrl: 'https://animalpoisons.com.au/calling-the-animal-poisons-centre',
        },
      ],
      advice: 'If there’s no answer, call a vet.',
    },
  },
  {
    code: 'CA',
    name: 'Canada',
    emergencyLine: {
      phoneNumber: '911',
      sourceUrl: 'https://www.aboutkidshealth.ca/healthaz/na/poison-information-centres-in-canada/',
    },
    human: {
      lines: [
        {
          name: 'Poison centre',
          phoneNumber: '1-844-764-7669',
          detail: 'Outside Quebec, 24 hours',
          sourceUrl: 'https://www.aboutkidshealth.ca/healthaz/na/poison-information-centres-in-canada/',
        },
        {
          name: 'Centre antipoison du Québec',
          phoneNumber: '1-800-463-5060',
          detail: 'In Quebec, 24 hours',
          sourceUrl: 'https://www.ciusss-capitalenationale.gouv.qc.ca/antipoison/en/a-propos/contact-us',
        },
      ],
      advice: 'In Nunavut, call your local public health unit.',
    },
    animal: northAmericanAnimalServices,
  },
  {
    code: 'IE',
    name: 'Ireland',
    emergencyLine: { phoneNumber: '112', sourceUrl: 'https://poisons.ie/public/first-aid-safety/' },
    human: {
      lines: [
        {
          name: 'Poisons Information Line',
          phoneNumber: '01 809 2166',
          detail: '8am to 10pm',
          sourceUrl: 'https://poisons.ie/public/first-aid-safety/',
        },
      ],
      advice: 'Outside those hours, call a GP or a hospital.',
    },
    animal: fallbackRegion.animal,
  },
  {
    code: 'NZ',
    name: 'New Zealand',
    emergencyLine: { phoneNumber: '111', sourceUrl: 'http://www.poisons.co.nz/calling.php' },
    human: {
      lines: [
        {
          name: 'National Poisons Centre',
          phoneNumber: '0800 764 766',
          detail: 'Free, 24 hours',
          sourceUrl: 'http://www.poisons.co.nz/calling.php',
        },
      ],
    },
    animal: {
      lines: [
        {
          name: 'Animal Poisons Centre',
          phoneNumber: '0800 869 738',
          sourceUrl: 'https://animalpoisons.com.au/calling-the-animal-poisons-centre',
        },
      ],
      advice: 'If there’s no answer, call a vet.',
    },
  },
  {
    code: 'GB',
    name: 'United Kingdom',
    emergencyLine: {
      phoneNumber: '999',
      sourceUrl: 'http://www.nhs.uk/Conditions/Poisoning/Pages/Treatment.aspx',
    },
    human: {
      lines: [
        {
          name: 'NHS advice line',
          phoneNumber: '111',
          detail: 'England, Scotland and Wales',
          sourceUrl: 'http://npis.org/index.html',
        },
      ],
      advice:
        'If you know it was harmful, call 999. For advice in Northern Ireland, call a GP or out-of-hours GP.',
    },
    animal: {
      lines: [
        {
          name: 'Animal PoisonLine',
          phoneNumber: '01202 509000',
          detail: '24 hours. A fee applies',
          sourceUrl: 'https://www.animalpoisonline.co.uk/',
        },
      ],
    },
  },
  {
    code: 'US',
    name: 'United States',
    emergencyLine: { phoneNumber: '911', sourceUrl: 'https://calpoison.org/emergency' },
    human: {
      lines: [
        {
          name: 'Poison Control',
          phoneNumber: '1-800-222-1222',
          detail: 'Free, 24 hours',
          sourceUrl: 'https://calpoison.org/emergency',
        },
      ],
    },
    animal: northAmericanAnimalServices,
  },
  fallbackRegion,
];

/** Returns a region with advice and no numbers when `regionCode` is not listed. */
export function getPoisonRegion(regionCode: string | null): PoisonRegion {
  return POISON_REGIONS.find((region) => region.code === regionCode) ?? fallbackRegion;
}
