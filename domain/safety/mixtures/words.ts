/** The first hyphen of "bleach- and ammonia-free". */
const SUSPENDED_HYPHEN_PATTERN = /-(?=,? (?:and|or) [a-z]+-free)/g;

const ABBREVIATION_PATTERN = /\b(e\.g|i\.e|mr|dr|incl)\./gi;

/** Accents, soft hyphens, zero-width spaces and apostrophes. */
const IGNORED_CHARACTERS = /[\u0300-\u036f]|[\u00ad\u200b'’]/g;

/** A run of digits and letters of any script, a parenthesis or a comma. */
const TOKEN = /[a-z0-9\u00df-\u1fff\u3040-\ud7ff]+|[(),]/g;

/** A capitalized word after another word. Excludes words in capitals, such as "NEVER" and "CDC". */
const PROPER_NOUN = /(?<=[a-z,] )[A-Z][a-z\u00df-\u00ff][A-Za-z\u00df-\u00ff]*/g;

/** Excludes "gas" and "its". */
const MIN_PLURAL_LENGTH = 4;

/** Crude, but applied alike to the text and to the phrases that it is compared with. */
function removePluralEnding(word: string): string {
  if (word.length < MIN_PLURAL_LENGTH || !word.endsWith('s') || word.endsWith('ss')) return word;
  return word.slice(0, /(ch|sh|x)es$/.test(word) ? -2 : -1);
}

/**
 * Returns lowercase singular words without accents, and the tokens "(", ")" and ",".
 * A colon or dash becomes ",".
 */
export function splitWords(text: string): string[] {
  const tokens = text
    .replace(/[™®]/g, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(SUSPENDED_HYPHEN_PATTERN, ' free')
    .replace(/[:–—]| - /g, ',')
    .replace(/[&+/]/g, ' and ')
    .match(TOKEN);
  return (tokens ?? []).map(removePluralEnding);
}

/** Returns the proper nouns of `sentence`, normalized by `splitWords`. */
export function listProperNouns(sentence: string): string[] {
  return (sentence.match(PROPER_NOUN) ?? []).flatMap(splitWords);
}

export function splitSentences(text: string): string[] {
  return text.replace(ABBREVIATION_PATTERN, (match) => match.replace(/\./g, '')).split(/\.(?!\d)|[!?;\n]/);
}
