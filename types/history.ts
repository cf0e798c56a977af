import type { Timestamp } from './calendar';
import type { ChecklistWithTasks } from './checklist';
import type { ProductCheck } from './safety';
import type { ScanWithRoom } from './scan';

export type HistoryFilter = 'all' | 'rooms' | 'products';

/** The sort key of History. `id` orders records that were created in the same millisecond. */
export interface HistoryKey {
  createdAt: Timestamp;
  id: string;
}

export interface ScanHistoryEntry extends ScanWithRoom {
  kind: 'scan';
  /** Null while the scan is unfinished, and after its checklist was deleted. */
  checklist: ChecklistWithTasks | null;
}

export interface ProductHistoryEntry extends ProductCheck {
  kind: 'product';
}

export type HistoryEntry = ScanHistoryEntry | ProductHistoryEntry;
