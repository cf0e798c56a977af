import { getBonusKinds, POINTS_BY_KIND, type PointsKind } from '@/domain/points/points';
import { bathroomTasks, bedroomTasks, kitchenTasks, livingRoomTasks } from '@/server/dev/fakeModel/roomTasks';
import type { LogicalTime } from '@/types/calendar';
import type { Checklist } from '@/types/checklist';
import type { Generator } from './generator';
import { getCyclicItem } from './random';

const TASK_COUNT = 8;
const ABANDONED_CHECKLIST_INTERVAL = 25;
const SOURCE_SEQUENCE = ['scan', 'routine', 'scan', 'manual', 'routine'] as const;

export const SAMPLE_ROOMS = [
  { name: 'Kitchen', tasks: kitchenTasks },
  { name: 'Bathroom', tasks: bathroomTasks },
  { name: 'Bedroom', tasks: bedroomTasks },
  { name: 'Living room', tasks: livingRoomTasks },
];

/** Adds the record that the checklist came from, and returns the checklist fields that depend on it. */
function addSource(
  { records, random }: Generator,
  { index, checklistId }: { index: number; checklistId: string },
  { date, timestamp }: LogicalTime,
): Pick<Checklist, 'source' | 'title' | 'scanId' | 'roomId'> {
  const id = random.createId();
  const source = getCyclicItem(SOURCE_SEQUENCE, index);
  const room = getCyclicItem(records.rooms, index);
  switch (source) {
    case 'scan':
      records.roomScans.push({
        id,
        roomId: room.id,
        timeBudgetMin: 60,
        photoUri: `${id}.jpg`,
        afterPhotoUri: null,
        status: 'done',
        errorText: null,
        needsNewPhoto: false,
        createdAt: timestamp,
      });
      return { source, title: room.name, scanId: id, roomId: room.id };
    case 'routine': {
      const routine = getCyclicItem(records.routines, index);
      records.routineRuns.push({ id, routineId: routine.id, date, checklistId });
      return { source, title: routine.name, scanId: null, roomId: null };
    }
    case 'manual':
      records.planEntries.push({ id, date, routineId: null, checklistId, note: '', isNoteOnly: false });
      return { source, title: `${room.name} tidy`, scanId: null, roomId: null };
  }
}

/** Adds a checklist with its tasks and points. Index 0 is the newest, which is in progress. */
export function addChecklist(generator: Generator, index: number, time: LogicalTime): void {
  const { records, random } = generator;
  const checklistId = random.createId();
  const isCompleted = index % ABANDONED_CHECKLIST_INTERVAL !== 0;
  // Not random, so that Today shows the same task rows at every data size.
  const doneCount = isCompleted ? TASK_COUNT : 2 + (index % 3);
  const sourceFields = addSource(generator, { index, checklistId }, time);

  function addPoints(kind: PointsKind, refId: string, minutes: number): void {
    const roomId = kind === 'task' ? sourceFields.roomId : null;
    const event = { kind, refId, roomId, minutes, logicalDate: time.date, createdAt: time.timestamp };
    records.pointsEvents.push({ ...event, id: random.createId(), points: POINTS_BY_KIND[kind] });
  }

  records.checklists.push({
    ...sourceFields,
    id: checklistId,
    createdAt: time.timestamp,
    completedAt: isCompleted ? time.timestamp : null,
    lastActiveDate: time.date,
  });
  const cannedTasks = getCyclicItem(SAMPLE_ROOMS, index).tasks.slice(0, TASK_COUNT);
  for (const [position, [estMinutes, title, detail]] of cannedTasks.entries()) {
    const id = random.createId();
    const done = position < doneCount;
    const doneAt = done ? time.timestamp : null;
    const memberId = random.getInteger(4) === 0 ? getCyclicItem(records.members, 0).id : null;
    records.tasks.push({ id, checklistId, position, title, detail, estMinutes, memberId, done, doneAt });
    if (done) addPoints('task', id, estMinutes);
  }
  if (isCompleted) for (const kind of getBonusKinds(sourceFields.source)) addPoints(kind, checklistId, 0);
}
