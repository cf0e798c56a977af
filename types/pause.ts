import type { IsoDate } from './calendar';

/** Both dates are paused. */
export interface Pause {
  startDate: IsoDate;
  endDate: IsoDate;
}
