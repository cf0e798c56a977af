/** A calendar date as yyyy-MM-dd. These compare correctly as strings. */
export type IsoDate = string;

/** A wall-clock time as HH:mm. */
export type TimeOfDay = string;

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** An instant, with the logical date that it counts toward. */
export interface LogicalTime {
  timestamp: Timestamp;
  date: IsoDate;
}
