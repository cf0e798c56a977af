import { getRoomChoices } from './roomChoices';

describe('getRoomChoices', () => {
  it('does not suggest a room that is saved in another case', () => {
    expect(getRoomChoices(['kitchen'], '')).toEqual(['kitchen', 'Bathroom', 'Bedroom', 'Living room']);
  });

  it('suggests nothing once four rooms are saved', () => {
    expect(getRoomChoices(['A', 'B', 'C', 'D'], 'a')).toEqual(['A', 'B', 'C', 'D']);
  });

  it('includes a selected room that is not saved yet', () => {
    expect(getRoomChoices([], 'Attic')).toContain('Attic');
  });
});
