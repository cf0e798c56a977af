/** The first hyphen of "bleach- and ammonia-free". */
const suspendedHyphenPattern = /-(?=,? (?:and|or) [a-z]+-free)/g;

const abbreviationPattern = /\b(e\.g|i\.e|mr|dr|incl)\./gi;

/** Crude, but applied alike to the text and to the phrases that it is compared with. */
function removePluralEnding(word: string): string {
  if (word.length <= 3 || !word.endsWith('s') || word.endsWith('ss')) return word;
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
    .replace(/[\u0300-\u036f]|[\u00ad\u200b'’]/g, '')
    .replace(suspendedHyphenPattern, ' free')
    .replace(/[:–—]| - /g, ',')
    .replace(/[&+/]/g, ' and ')
    .match(/[a-z0-9\u00df-\u1fff\u3040-\ud7ff]+|[(),]/g);
  return (tokens ?? []).map(removePluralEnding);
}

export function splitSentences(text: string): string[] {
  return text.replace(abbreviationPattern, (match) => match.replace(/\./g, '')).split(/\.(?!\d)|[!?;\n]/);
}
