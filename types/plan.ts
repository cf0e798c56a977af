import type { IsoDate, Timestamp } from './calendar';
import type { ChecklistWithTasks } from './checklist';
import type { Pause } from './pause';
import type { Routine, RoutineSkip } from './routine';

/** Includes both dates. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

/** A routine or checklist on a date. `kind`, `refId` and `date` identify it. */
export interface PlanEntry {
  kind: 'routine' | 'checklist';
  refId: string;
  date: IsoDate;
  note: string;
}

export interface StoredPlanEntry extends PlanEntry {
  /** True when the entry only holds the note of a repeat or run, and does not put the routine on `date`. */
  isNoteOnly: boolean;
}

/** The records from which the occurrences in `range` derive. */
export interface PlanRecords {
  range: DateRange;
  routines: Routine[];
  entries: StoredPlanEntry[];
  skips: RoutineSkip[];
  runs: { routineId: string; date: IsoDate; checklistId: string }[];
  pauses: Pause[];
  /** The checklists that `entries` and `runs` refer to. */
  checklists: ChecklistWithTasks[];
}

interface OccurrenceBase extends PlanEntry {
  /** True when the user added or moved it to this date. */
  hasEntry: boolean;
  /** True when a routine's repeat rule puts it on this date. */
  isRepeat: boolean;
}

interface RoutineOccurrence extends OccurrenceBase {
  kind: 'routine';
  routine: Routine;
  /** The checklist of this date's run; null until the routine is started. */
  checklist: ChecklistWithTasks | null;
}

interface ChecklistOccurrence extends OccurrenceBase {
  kind: 'checklist';
  routine: null;
  checklist: ChecklistWithTasks;
}

/** One item of the plan, whether it is stored as an entry or follows from a repeat rule. */
export type Occurrence = RoutineOccurrence | ChecklistOccurrence;

/** A local notification. */
export interface Reminder {
  /** The same for the same `timestamp` and `routineId`. */
  id: string;
  timestamp: Timestamp;
  /** The calendar date of `timestamp`, which is also the date of its occurrences. */
  date: IsoDate;
  title: string;
  body: string;
  /** The routine that a tap opens; null when the reminder is not about exactly one. */
  routineId: string | null;
}
