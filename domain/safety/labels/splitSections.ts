import { createPhraseMatcher, type PhraseMatch } from './createPhraseMatcher';
import type { Token, TokenizedText } from './tokenizeLabel';

/** What a section's first words announce. An 'unmarked' section may or may not list ingredients. */
export type SectionKind = 'fullList' | 'containsList' | 'partialList' | 'prose' | 'unmarked';

interface Section {
  kind: SectionKind;
  /** Excludes a list's heading. */
  tokens: Token[];
}

/** The code that precedes a CLP hazard or precautionary statement. */
const STATEMENT_CODE = /^(?:h|p|euh)\d{3}$/;

const matchMarkers = createPhraseMatcher<SectionKind>(() => [
  {
    value: 'fullList',
    phrases: 'ingredients|ingredient|ingredient list|composition|inhaltsstoffe|ingredientes',
  },
  { value: 'containsList', phrases: 'contains|made with|made from' },
  {
    value: 'partialList',
    phrases: [
      'active ingredient|active ingredients|inactive ingredients|inert ingredients|other ingredients',
      'key ingredients|main ingredients|ingredients include|hazardous components|chemical name',
      'active constituent|active constituents',
    ].join('|'),
  },
  {
    value: 'prose',
    phrases: [
      'danger|warning|warnings|caution|signal word|hazard|hazards|precautionary|precautions|first aid|causes',
      'harmful|may|keep|do not|never|avoid|if|in case|call|wear|wash|rinse|remove|continue|immediately',
      'directions|instructions|how to|read|to use|use|for|apply|spray|wipe|shake|store|storage|dispose|recycle',
      'made in|manufactured|distributed|net|epa|questions|please|ufi|visit|www|kills|safe for|safe on|the|this|our|we|you|it',
      'no|not|free of|free from|does not|contains no|contains gas',
    ].join('|'),
  },
]);

function startsStatement(text: string, token: Token): boolean {
  return (
    token.boundary === 'sentence' || (token.boundary === 'line' && /[A-Z]/.test(text.charAt(token.start)))
  );
}

function isMarkerInEffect(text: string, marker: PhraseMatch<SectionKind>, firstToken: Token): boolean {
  switch (marker.value) {
    case 'prose':
      return startsStatement(text, firstToken);
    case 'fullList':
      return firstToken.boundary !== 'none' || text.charAt(marker.end) === ':';
    case 'containsList':
      // In parentheses it describes one item: "vinegar (made from corn)".
      return text.charAt(marker.start - 1) !== '(';
    default:
      return true;
  }
}

/** Splits the text at sentence ends, at list headings and where prose starts. */
export function splitSections({ text, tokens }: TokenizedText): Section[] {
  const markersByStart = new Map(matchMarkers(tokens).map((marker) => [marker.start, marker]));
  const sections: Section[] = [];
  let headingEnd = 0;
  for (const token of tokens) {
    const marker = markersByStart.get(token.start);
    const section = sections.at(-1);
    if (marker && isMarkerInEffect(text, marker, token)) {
      sections.push({ kind: marker.value, tokens: [] });
      if (marker.value !== 'prose') headingEnd = marker.end;
    } else if (token.boundary !== 'none' && STATEMENT_CODE.test(token.key)) {
      sections.push({ kind: 'prose', tokens: [] });
    } else if (section?.tokens.length !== 0) {
      const isSectionEnd =
        section?.kind === 'prose' ? startsStatement(text, token) : token.boundary === 'sentence';
      if (isSectionEnd) sections.push({ kind: 'unmarked', tokens: [] });
    }
    if (token.start >= headingEnd) sections.at(-1)?.tokens.push(token);
  }
  return sections;
}
