import type { Task } from '@/types/checklist';
import type { Member } from '@/types/member';
import { getOpenTasks, sumMinutes } from './progress';

export interface Assignment {
  member: Member;
  tasks: Task[];
}

/** Groups the open tasks by assignee, and omits members with none. */
export function getAssignments(tasks: Task[], members: Member[]): Assignment[] {
  const openTasks = getOpenTasks(tasks);
  return members
    .map((member) => ({ member, tasks: openTasks.filter((task) => task.memberId === member.id) }))
    .filter((assignment) => assignment.tasks.length > 0);
}

function formatTask({ title, detail, estMinutes }: Task): string {
  const line = `• ${title} (${estMinutes} min)`;
  return detail ? `${line}\n   ${detail}` : line;
}

export function formatAssignmentMessage(checklistTitle: string, assignments: Assignment[]): string {
  const sections = assignments.map(({ member, tasks }) =>
    [`${member.name}, about ${sumMinutes(tasks)} min:`, ...tasks.map(formatTask)].join('\n'),
  );
  return [`Hi! Could you lend a hand with “${checklistTitle}”?`, ...sections, 'Thank you!'].join('\n\n');
}
