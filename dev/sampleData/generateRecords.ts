import type { BackupRecords } from '@/domain/backup/recordsSchema';
import { addDaysToDate } from '@/domain/calendar/isoDate';
import { getLogicalTime } from '@/domain/calendar/logicalDate';
import { WEEKDAYS } from '@/domain/calendar/week';
import { readyMadeRoutines } from '@/domain/routines/readyMadeRoutines';
import { defaultSettings } from '@/domain/settings';
import { addChecklist, SAMPLE_ROOMS } from './addChecklist';
import { addProductChecks, addRecipes } from './addSafetyRecords';
import type { DataSize } from './dataSizes';
import type { Generator } from './generator';
import { createRandom, getCyclicItem } from './random';

const DAY_MS = 24 * 60 * 60 * 1000;
/** Older checklists sometimes move to the day before, which leaves days with no task. */
const UNBROKEN_STREAK_CHECKLIST_COUNT = 7;
const PAUSE_INTERVAL_DAYS = 180;

/** Adds the ready-made routines first, and then routines that repeat every one to four weeks. */
function addRoutines({ records, random, getTime }: Generator, routineCount: number): void {
  const drafts = Object.values(readyMadeRoutines);
  const { date: startDate, timestamp: createdAt } = getTime(1);
  for (let index = 0; index < routineCount; index += 1) {
    const { tasks, ...draft } = getCyclicItem(drafts, index);
    const id = random.createId();
    const variation = index >= drafts.length && {
      name: `Deep clean ${index}`,
      repeatDays: [getCyclicItem(WEEKDAYS, index)],
      intervalWeeks: 1 + random.getInteger(4),
    };
    records.routines.push({ ...draft, ...variation, id, startDate, createdAt });
    records.routineTasks.push(
      ...tasks.map((task, position) => ({ ...task, id: random.createId(), routineId: id, position })),
    );
  }
}

function addPauses({ records, random, getTime }: Generator, dayCount: number): void {
  for (let age = PAUSE_INTERVAL_DAYS; age < dayCount; age += PAUSE_INTERVAL_DAYS) {
    const startDate = getTime(age / dayCount).date;
    records.pauses.push({ id: random.createId(), startDate, endDate: addDaysToDate(startDate, 6) });
  }
}

/** Generates the records of someone who has cleaned on most days of a period that ends at `now`. */
export function generateRecords(size: DataSize, now: Date, seed = 1): BackupRecords {
  const random = createRandom(seed);
  const getTime: Generator['getTime'] = (relativeAge) =>
    getLogicalTime(
      new Date(now.getTime() - relativeAge * size.dayCount * DAY_MS),
      defaultSettings.dayStartHour,
    );
  const records: BackupRecords = {
    members: [{ id: random.createId(), name: 'Sam' }],
    rooms: SAMPLE_ROOMS.map(({ name }) => ({ id: random.createId(), name, createdAt: getTime(1).timestamp })),
    roomScans: [],
    checklists: [],
    tasks: [],
    pointsEvents: [],
    routines: [],
    routineTasks: [],
    routineRuns: [],
    routineSkips: [],
    planEntries: [],
    pauses: [],
    productChecks: [],
    recipes: [],
  };

  const generator = { records, random, getTime };
  addRoutines(generator, size.routineCount);
  addPauses(generator, size.dayCount);
  addProductChecks(generator, size.productCheckCount);
  addRecipes(generator, size.recipeCount);
  for (let index = size.checklistCount - 1; index >= 0; index -= 1) {
    const dayOffset = index > UNBROKEN_STREAK_CHECKLIST_COUNT && random.getInteger(4) === 0 ? 1 : 0;
    addChecklist(generator, index, getTime(index / size.checklistCount + dayOffset / size.dayCount));
  }
  return records;
}
