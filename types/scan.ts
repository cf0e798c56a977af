import type { IsoDate, Timestamp } from './calendar';

export type TimeBudget = 10 | 20 | 30 | 60 | 120;

export interface Room {
  id: string;
  name: string;
  createdAt: Timestamp;
}

export interface RoomSummary extends Room {
  /** The file name of the latest photo. */
  photoUri: string | null;
  /** The latest logical date on which a task of the room was done. */
  lastCleanedDate: IsoDate | null;
}

export interface RoomScan {
  id: string;
  roomId: string;
  timeBudgetMin: TimeBudget;
  /** A file name in the account's photo directory, whose absolute path changes when iOS updates the app. */
  photoUri: string;
  /** The file name of the photo taken after cleaning, which is never uploaded. */
  afterPhotoUri: string | null;
  status: 'pending' | 'done' | 'failed';
  errorText: string | null;
  /** True when the scan failed and sending the same photo again cannot succeed. */
  needsNewPhoto: boolean;
  createdAt: Timestamp;
}

export interface ScanWithRoom extends RoomScan {
  roomName: string;
}
