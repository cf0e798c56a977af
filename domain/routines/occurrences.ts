import { sumMinutes } from '@/domain/checklists/progress';
import type { IsoDate } from '@/types/calendar';
import type { ChecklistWithTasks, TaskContent } from '@/types/checklist';
import type { Occurrence, PlanRecords } from '@/types/plan';
import { findPause } from './findPause';
import { isRepeatDate } from './repeatRule';

/** Sorts after every reminder time. */
const END_OF_DAY = '24:00';

export function isOccurrenceDone({ checklist }: Occurrence): boolean {
  return checklist !== null && checklist.completedAt !== null;
}

/** False for a routine that is on the plan only because it was started on that date. */
export function isOccurrencePlanned({ hasEntry, isRepeat }: Occurrence): boolean {
  return hasEntry || isRepeat;
}

/** A started routine has the title and tasks of its run, which later edits to the routine do not change. */
export function getOccurrenceContent(occurrence: Occurrence): { title: string; tasks: TaskContent[] } {
  if (occurrence.kind === 'checklist') return occurrence.checklist;
  return occurrence.checklist ?? { title: occurrence.routine.name, tasks: occurrence.routine.tasks };
}

export function sumOccurrenceMinutes(occurrences: Occurrence[]): number {
  return sumMinutes(occurrences.flatMap((occurrence) => getOccurrenceContent(occurrence).tasks));
}

export function findRunChecklist(
  { runs, checklists }: PlanRecords,
  routineId: string,
  date: IsoDate,
): ChecklistWithTasks | null {
  const checklistId = runs.find((run) => run.routineId === routineId && run.date === date)?.checklistId;
  return checklists.find((checklist) => checklist.id === checklistId) ?? null;
}

function getRoutineOccurrences(records: PlanRecords, date: IsoDate): Occurrence[] {
  const isPaused = findPause(records.pauses, date) !== undefined;
  return records.routines.flatMap((routine) => {
    const entry = records.entries.find(
      ({ refId, date: entryDate }) => refId === routine.id && entryDate === date,
    );
    const isSkipped = records.skips.some((skip) => skip.routineId === routine.id && skip.date === date);
    const occurrence: Occurrence = {
      kind: 'routine',
      refId: routine.id,
      date,
      note: entry?.note ?? '',
      hasEntry: entry !== undefined && !entry.isNoteOnly,
      isRepeat: !isPaused && !isSkipped && isRepeatDate(routine, date),
      routine,
      checklist: findRunChecklist(records, routine.id, date),
    };
    const hasVisibleRun = isOccurrenceDone(occurrence) || (occurrence.checklist !== null && !isSkipped);
    return isOccurrencePlanned(occurrence) || hasVisibleRun ? [occurrence] : [];
  });
}

function getChecklistOccurrences({ entries, checklists }: PlanRecords, date: IsoDate): Occurrence[] {
  return checklists.flatMap((checklist): Occurrence[] => {
    const entry = entries.find(({ refId, date: entryDate }) => refId === checklist.id && entryDate === date);
    return entry
      ? [{ ...entry, kind: 'checklist', hasEntry: true, isRepeat: false, routine: null, checklist }]
      : [];
  });
}

function getSortKey({ routine }: Occurrence): string {
  return routine?.reminderTime ?? END_OF_DAY;
}

/**
 * Returns what is on the plan for `date`, by reminder time. Plan, Today and reminders all use it. A routine
 * occurs at most once: when it repeats on that date, has an entry for it, or has a run on it.
 */
export function getOccurrences(records: PlanRecords, date: IsoDate): Occurrence[] {
  return [...getRoutineOccurrences(records, date), ...getChecklistOccurrences(records, date)].sort(
    (first, second) => getSortKey(first).localeCompare(getSortKey(second)),
  );
}
