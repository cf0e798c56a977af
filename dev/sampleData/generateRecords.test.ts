import { parseBackup } from '@/domain/backup/parseBackup';
import { serializeBackup } from '@/domain/backup/serializeBackup';
import { defaultSettings } from '@/domain/settings';
import { DATA_SIZES } from './dataSizes';
import { generateRecords } from './generateRecords';

const now = new Date('2027-01-11T12:00Z');

describe('generateRecords', () => {
  it('gives the same records for the same seed', () => {
    expect(generateRecords(DATA_SIZES.month, now, 7)).toEqual(generateRecords(DATA_SIZES.month, now, 7));
  });

  it('gives records that satisfy the backup format', () => {
    const json = serializeBackup(generateRecords(DATA_SIZES.year, now), defaultSettings, now);

    expect(parseBackup(new TextEncoder().encode(json)).failure).toBeUndefined();
  });
});
