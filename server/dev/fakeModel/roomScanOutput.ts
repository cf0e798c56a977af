import { bathroomTasks, bedroomTasks, kitchenTasks, livingRoomTasks, type CannedTask } from './roomTasks.ts';
import type { AiScenario } from './scenarios.ts';

// The app's in-memory API client imports the output builders too, so they import no server package.

interface RoomScanOutput {
  isRoomVisible: boolean;
  tasks: { title: string; detail: string; estMinutes: number }[];
}

function getCannedTasks(roomName: string): CannedTask[] {
  if (/kitchen|dining|utility/i.test(roomName)) return kitchenTasks;
  if (/bath|toilet|shower|suite/i.test(roomName)) return bathroomTasks;
  if (/bed|nursery|guest/i.test(roomName)) return bedroomTasks;
  return livingRoomTasks;
}

/** Returns the canned tasks for the kind of room, as many as fit in `timeBudgetMin`. */
export function buildRoomScanOutput(
  { timeBudgetMin, roomName = '' }: { timeBudgetMin: number; roomName?: string },
  scenario: AiScenario,
): RoomScanOutput {
  if (scenario === 'noRoom') return { isRoomVisible: false, tasks: [] };
  const tasks: RoomScanOutput['tasks'] = [];
  let remainingMinutes = timeBudgetMin;
  for (const [estMinutes, title, detail] of getCannedTasks(roomName)) {
    if (estMinutes > remainingMinutes) break;
    tasks.push({ title, detail, estMinutes });
    remainingMinutes -= estMinutes;
  }
  return { isRoomVisible: true, tasks };
}
