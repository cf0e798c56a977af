import type { BackupRecords } from '@/domain/backup/recordsSchema';
import type { LogicalTime } from '@/types/calendar';
import type { Random } from './random';

/** The state that the functions which add sample records share. */
export interface Generator {
  records: BackupRecords;
  random: Random;
  /** `relativeAge` is 0 for now and 1 for the start of the period. */
  getTime(relativeAge: number): LogicalTime;
}
