/** The references behind the ratings and notes. docs/safety.md says what each one supports. */
export const SOURCES = {
  alcoholPoisoning: 'https://www.poisoncenters.org/track/hand-sanitizer',
  aldehydes: 'https://www.hseblog.com/health-effects-of-formaldehyde-glutaraldehyde/',
  ammonia:
    'https://webarchive.library.unt.edu/eot2008/20081105112625/http:/www.epa.gov/seahome/library/hwaste.zip',
  antifreeze:
    'https://health.uconn.edu/poison-control/about-poisons/garage-items/antifreeze-and-windshield-wiper-fluid/',
  aquariums:
    'https://www.allpondsolutions.co.uk/blogs/fishkeeping-advice/the-household-toxins-that-could-harm-your-fish',
  aspcaCleaners:
    'https://www.aspca.org/news/pet-poisons-be-mindful-these-household-products-and-cleaning-agents',
  aspcaPackets:
    'https://www.aspca.org/news/animal-poison-control-alert-keep-laundry-detergent-pods-away-pets',
  birds: 'http://santarosaveterinary.com/2014/10/01/airborne-bird-hazards/',
  borates:
    'https://www.lortsmith.com/need-help-now/dog/poisons-toxins/chemicals/cockroach-poison-liquid-in-dogs/',
  camphor: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC2804512',
  caustics: 'http://webpoisoncontrol.org/articles/2008-oct/caution-with-caustics',
  chemicalBurns: 'https://wapc.org/programs/education/general-poison-prevention',
  childPackets: 'https://healthcare.utah.edu/healthfeed/postings/2016/04/detergent_risks.php',
  chlorinatedSolvents: 'California Air Resources Board, Indoor Air Quality Guideline No. 3',
  cleaningSolvents:
    'https://docsbay.net/table-3-the-most-hazardous-ingredients-in-cleaning-products-investigated',
  clp: 'Regulation (EC) No 1272/2008 (CLP)',
  cosing: 'European Commission CosIng, Annex III',
  cpdat: 'US EPA Chemical and Products Database (CPDat), version 3',
  descalingAcids: 'https://www.envirofluid.com/articles/dangerous-acids-in-the-workplace-limescale-removal/',
  dishwasherPowder: 'http://www.poisons.co.nz/news.php?n=17',
  disinfectantMixing: 'https://cdc.gov/hygiene/about/cleaning-and-disinfecting-with-bleach.html',
  epaSaferChemicals: 'US EPA Safer Chemical Ingredients List',
  hazardousSubstancesAct: '15 USC 1261(p)',
  householdBleach: 'https://www.ccohs.ca/oshanswers/chemicals/bleach.html',
  hydrosulfite: 'https://compoundsite.com/item/b406d853f06007298d48ba722aae92db',
  isothiazolinones: 'https://scholars.duke.edu/publication/1416752',
  oilsAndCats: 'https://northgateanimalhospital.net/blog/essential-oils-dangerous-companion/',
  oilsAndDogs: 'https://www.whiskerdocs.com/toxins/essential-oils',
  percarbonate: 'https://biologyinsights.com/is-sodium-percarbonate-toxic-safety-and-hazards',
  phenolicsAndCats: 'https://en.wikipedia.org/wiki/Dettol_antiseptic_liquid',
  phenolicsAndInfants:
    'http://solutionsdesignedforhealthcare.com/solutions/products/disinfectants/technologies/phenolics',
  poisonControl: 'https://www.webpoisoncontrol.org/search-results?page=2&q=household+cleaners',
  preservativeAllergy: 'https://www.scribd.com/document/723664617/ACI-0000000000000373',
  quatResidue: 'https://icatcare.org/advice/keeping-cats-safe-campaign/disinfectant-case-studies',
  quatsAndCats: 'http://veterinaryrecord.bmj.com/content/early/2014/09/12/vr.102653',
  quatsAndFish: 'https://enwikipedia.net/wiki/Lysol',
  softeners: 'https://www.newsmax.com/health/health-news/pets-products-poison/2018/07/30/id/874544',
  solidBleach: 'http://msdssafe.com/enmsds-6381.html',
  solventVapours: 'https://www.envirolabusa.com/about-organics-testing/',
  wintergreen:
    'https://www.kansashealthsystem.com/medical-services/poison-control/info-for-families/little-known-poisons',
} as const;
