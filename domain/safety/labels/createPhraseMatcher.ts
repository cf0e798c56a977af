import { foldSpelling, type TextRange, type Token } from './tokenizeLabel';

const MAX_PHRASE_TOKEN_COUNT = 7;
/** Wildcard phrases are bucketed by this many final characters. */
const ENDING_LENGTH = 3;

export interface PhraseRow<Value> {
  /** Lowercase phrases separated by `|`. A leading `*` matches any start of the first word. */
  phrases: string;
  value: Value;
  /** Restricts the token keys that a `*` phrase may start with. */
  wildcardPattern?: RegExp;
}

export interface PhraseMatch<Value> extends TextRange {
  value: Value;
  tokens: Token[];
}

interface PhraseIndex<Value> {
  rowsByKey: Map<string, PhraseRow<Value>>;
  wildcardsByEnding: Map<string, { suffix: string; row: PhraseRow<Value> }[]>;
}

export function getPhraseKeys(phrases: string): string[] {
  return foldSpelling(phrases).replace(/ /g, '').split('|');
}

function buildIndex<Value>(rows: PhraseRow<Value>[]): PhraseIndex<Value> {
  const index: PhraseIndex<Value> = { rowsByKey: new Map(), wildcardsByEnding: new Map() };
  for (const row of rows) {
    for (const key of getPhraseKeys(row.phrases)) {
      if (key.startsWith('*')) {
        const ending = key.slice(-ENDING_LENGTH);
        const wildcards = [...(index.wildcardsByEnding.get(ending) ?? []), { suffix: key.slice(1), row }];
        index.wildcardsByEnding.set(ending, wildcards);
      } else {
        index.rowsByKey.set(key, row);
      }
    }
  }
  for (const wildcards of index.wildcardsByEnding.values()) {
    wildcards.sort((first, second) => second.suffix.length - first.suffix.length);
  }
  return index;
}

function findRow<Value>(
  index: PhraseIndex<Value>,
  key: string,
  firstKey: string,
): PhraseRow<Value> | undefined {
  return (
    index.rowsByKey.get(key) ??
    index.wildcardsByEnding
      .get(key.slice(-ENDING_LENGTH))
      ?.find(
        ({ suffix, row }) =>
          key.length - suffix.length < firstKey.length &&
          key.endsWith(suffix) &&
          (row.wildcardPattern?.test(firstKey) ?? true),
      )?.row
  );
}

/** Returns the longest phrase that starts at the first of `tokens`. */
function findLongestMatch<Value>(index: PhraseIndex<Value>, tokens: Token[]): PhraseMatch<Value> | null {
  const firstToken = tokens[0];
  if (!firstToken) return null;

  let match: PhraseMatch<Value> | null = null;
  let key = '';
  tokens.forEach((token, tokenIndex) => {
    const isSeparated = tokenIndex > 0 && (token.boundary === 'item' || token.boundary === 'sentence');
    key += isSeparated ? `,${token.key}` : token.key;
    const row = findRow(index, key, firstToken.key);
    if (row) {
      match = {
        value: row.value,
        start: firstToken.start,
        end: token.end,
        tokens: tokens.slice(0, tokenIndex + 1),
      };
    }
  });
  return match;
}

/**
 * Returns a function that finds the leftmost longest phrases in linear time. Spaces, hyphens and line breaks
 * are ignored; a separator matches only a comma in the phrase. `getRows` runs on the first call.
 */
export function createPhraseMatcher<Value>(
  getRows: () => PhraseRow<Value>[],
): (tokens: Token[]) => PhraseMatch<Value>[] {
  let index: PhraseIndex<Value> | undefined;
  return (tokens) => {
    index ??= buildIndex(getRows());
    const matches: PhraseMatch<Value>[] = [];
    let tokenIndex = 0;
    while (tokenIndex < tokens.length) {
      const match = findLongestMatch(index, tokens.slice(tokenIndex, tokenIndex + MAX_PHRASE_TOKEN_COUNT));
      if (match) matches.push(match);
      tokenIndex += match?.tokens.length ?? 1;
    }
    return matches;
  };
}
