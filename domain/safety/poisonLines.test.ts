import { getPoisonRegion, POISON_REGIONS } from './poisonLines';

describe('getPoisonRegion', () => {
  it.each([
    ['US', '911', '1-800-222-1222'],
    ['CA', '911', '1-844-764-7669'],
    ['GB', '999', '111'],
    ['IE', '112', '01 809 2166'],
    ['AU', '000', '13 11 26'],
    ['NZ', '111', '0800 764 766'],
  ])('gives %s the emergency number %s and the poison line %s', (code, emergencyNumber, poisonNumber) => {
    const region = getPoisonRegion(code);

    expect(region.emergencyLine.phoneNumber).toBe(emergencyNumber);
    expect(region.human.lines[0].phoneNumber).toBe(poisonNumber);
  });

  it.each(['FR', null])('gives region %s no number', (code) => {
    expect(getPoisonRegion(code)).toMatchObject({
      emergencyLine: null,
      human: { lines: [] },
      animal: { lines: [] },
    });
  });
});

it.each(POISON_REGIONS)('$name has a line or advice for both people and animals', ({ human, animal }) => {
  expect([human, animal].filter(({ lines, advice }) => lines.length === 0 && !advice)).toEqual([]);
});
