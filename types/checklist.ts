import type { IsoDate, Timestamp } from './calendar';

export interface TaskContent {
  title: string;
  detail: string;
  estMinutes: number;
  memberId: string | null;
}

export interface Task extends TaskContent {
  id: string;
  checklistId: string;
  /** Zero-based and contiguous within the checklist. */
  position: number;
  done: boolean;
  doneAt: Timestamp | null;
}

export interface Checklist {
  id: string;
  source: 'scan' | 'routine' | 'manual';
  scanId: string | null;
  roomId: string | null;
  title: string;
  createdAt: Timestamp;
  completedAt: Timestamp | null;
  /** The logical date of the latest change to the checklist or its tasks. */
  lastActiveDate: IsoDate;
}

export interface ChecklistWithTasks extends Checklist {
  tasks: Task[];
  /** The file name of the scan's photo. */
  photoUri: string | null;
}
