import { toPartialCheck } from './partialCheck';

const safeAssessment = {
  petRating: 'safe',
  childRating: 'safe',
  flagged: [],
  findings: [],
  unknownIngredients: [],
};

describe('toPartialCheck', () => {
  it('omits a safe rating and keeps a stricter one', () => {
    const partialCheck = toPartialCheck({ ...safeAssessment, petRating: 'avoid', childRating: 'safe' });

    expect(partialCheck).toMatchObject({ petRating: 'avoid', childRating: null });
  });

  it('omits a flag that is rated safe', () => {
    const flagged = [{ ingredient: 'Glycerin', reason: 'Mild.', rating: 'safe' }];

    expect(toPartialCheck({ ...safeAssessment, flagged }).warnings).toEqual([]);
  });

  it('sorts flags and findings together, worst first', () => {
    const { warnings } = toPartialCheck({
      ...safeAssessment,
      flagged: [{ ingredient: 'Perfume', reason: 'Undisclosed.', rating: 'caution' }],
      findings: [{ title: 'Causes burns', reason: 'Corrosive.', rating: 'avoid' }],
    });

    expect(warnings.map((warning) => warning.title)).toEqual(['Causes burns', 'Perfume']);
  });
});
