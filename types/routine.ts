import type { IsoDate, TimeOfDay, Timestamp, Weekday } from './calendar';
import type { TaskContent } from './checklist';

export interface RepeatRule {
  /** Empty for a routine that does not repeat. */
  repeatDays: Weekday[];
  /** 1 repeats every week, 2 every second week, and so on. */
  intervalWeeks: number;
  /** The first day of the first seven-day period in which the routine repeats. */
  startDate: IsoDate;
}

export interface RoutineContent extends RepeatRule {
  name: string;
  reminderTime: TimeOfDay | null;
  tasks: TaskContent[];
}

export interface Routine extends RoutineContent {
  id: string;
  createdAt: Timestamp;
}

/** Removes the repeat of a routine from one date. */
export interface RoutineSkip {
  routineId: string;
  date: IsoDate;
}
