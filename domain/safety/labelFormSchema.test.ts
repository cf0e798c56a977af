import { labelFormSchema } from './labelFormSchema';

describe('labelFormSchema', () => {
  it.each([
    [14, false],
    [15, true],
    [8000, true],
    [8001, false],
  ])('validates a label of %i characters as %s', (length, isValid) => {
    expect(labelFormSchema.isValidSync({ labelText: 'a'.repeat(length) })).toBe(isValid);
  });

  it('does not count outer white space', () => {
    expect(labelFormSchema.isValidSync({ labelText: 'Water'.padEnd(20) })).toBe(false);
  });
});
