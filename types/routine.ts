import type { IsoDate, TimeOfDay, Timestamp, Weekday } from './calendar';
import type { TaskContent } from './checklist';

export interface RepeatRule {
  /** Empty for a routine that does not repeat. */
  repeatDays: Weekday[];
  /** 1 repeats every week, 2 every second week, and so on. */
  intervalWeeks: number;
  /** The routine does not repeat before this date, and `intervalWeeks` counts from its week. */
  startDate: IsoDate;
}

export interface RoutineContent extends RepeatRule {
  name: string;
  reminderTime: TimeOfDay | null;
  tasks: TaskContent[];
}

/** The initial values of a routine that is not saved yet. */
export type RoutineDraft = Pick<RoutineContent, 'name' | 'tasks'> &
  Partial<Omit<RoutineContent, 'startDate'>>;

export interface Routine extends RoutineContent {
  id: string;
  createdAt: Timestamp;
}

/** Removes a routine's repeat, and its unfinished run, from one date of the plan. */
export interface RoutineSkip {
  routineId: string;
  date: IsoDate;
}
