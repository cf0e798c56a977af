import { sumMinutes } from '@/domain/checklists/progress';
import { advisesUnsafeMixture } from '@/domain/safety/mixtures/findUnsafeMixtures';
import { normalizeLine } from '@/domain/text';
import type { TaskContent } from '@/types/checklist';
import type { TimeBudget } from '@/types/scan';
import { FULL_RESET_MINUTES } from './timeBudget';

const MAX_TASK_COUNT = 12;
const MAX_FULL_RESET_TASK_COUNT = 25;

type ModelTask = Omit<TaskContent, 'memberId'>;

/**
 * Drops tasks that have a blank title or advise an unsafe mixture, then trims from the end to the task limit
 * and the budget plus 10%.
 */
export function fitTasksToBudget(modelTasks: ModelTask[], timeBudgetMin: TimeBudget): TaskContent[] {
  const maxTaskCount = timeBudgetMin === FULL_RESET_MINUTES ? MAX_FULL_RESET_TASK_COUNT : MAX_TASK_COUNT;
  const maxMinutes = timeBudgetMin + timeBudgetMin / 10;
  const tasks = modelTasks
    .map((task) => ({
      ...task,
      title: normalizeLine(task.title),
      detail: task.detail.trim(),
      memberId: null,
    }))
    .filter((task) => task.title !== '' && !advisesUnsafeMixture(`${task.title}\n${task.detail}`))
    .slice(0, maxTaskCount);
  while (sumMinutes(tasks) > maxMinutes) tasks.pop();
  return tasks;
}
