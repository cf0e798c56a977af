import { CUE_DEFINITIONS } from './cues';
import { parseTerms, SUBSTANCES } from './terms';

it('takes the longest known phrase', () => {
  expect(parseTerms('Lemon oil or lemons').map((term) => term.text)).toEqual(['lemon oil', 'or', 'lemon']);
});

it('gives each substance name one meaning', () => {
  const shadowedNames = SUBSTANCES.flatMap((substance) =>
    substance.names.split(',').filter((name) => parseTerms(name)[0].substance !== substance),
  );

  expect(shadowedNames).toEqual([]);
});

it('gives each cue phrase one meaning', () => {
  const shadowedPhrases = CUE_DEFINITIONS.flatMap(({ cue, phrases }) =>
    phrases.split(',').filter((phrase) => parseTerms(phrase)[0].cue !== cue),
  );

  expect(shadowedPhrases).toEqual([]);
});
