import { normalizeLine } from '@/domain/text';

const SEPARATOR_PATTERN = /[,;/&\n]|\s(?:and|or|nor)\s/i;

/** Words around an ingredient's name, as in "no bleach, please" or "allergic to lemons". */
const FILLER_WORDS = new Set(
  `no not non without avoid don't dont do use want any anything all nothing with containing please i i'm im am
  have a an the allergic allergy allergies sensitive to free based product products`.split(/\s+/),
);

function extractName(entry: string): string {
  const words = normalizeLine(entry.replace(/-(free|based)\b|[.!](?!\d)/gi, ' ')).split(' ');
  const isName = words.map((word) => !FILLER_WORDS.has(word.replace('’', "'")));
  return words.slice(isName.indexOf(true), isName.lastIndexOf(true) + 1).join(' ');
}

/** Returns the distinct lowercase ingredient names in what a user typed: "No bleach, Lemons" has two. */
export function parseAvoidList(entries: string[]): string[] {
  const names = entries.flatMap((entry) => entry.toLowerCase().split(SEPARATOR_PATTERN)).map(extractName);
  return [...new Set(names.filter(Boolean))];
}
