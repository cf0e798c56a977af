import { buildTask } from '@/testing/checklists';
import { formatAssignmentMessage, getAssignments } from './delegation';

const sam = { id: 'sam', name: 'Sam' };
const alex = { id: 'alex', name: 'Alex' };

describe('getAssignments', () => {
  it('includes open assigned tasks only', () => {
    const openTask = { ...buildTask({ memberId: 'sam' }), done: false };
    const tasks = [
      openTask,
      { ...buildTask({ memberId: 'alex' }), done: true },
      { ...buildTask(), done: false },
    ];

    expect(getAssignments(tasks, [alex, sam])).toEqual([{ member: sam, tasks: [openTask] }]);
  });
});

describe('formatAssignmentMessage', () => {
  it('lists tasks and minutes under each name', () => {
    const message = formatAssignmentMessage('Kitchen', [
      {
        member: sam,
        tasks: [buildTask({ title: 'Sweep', estMinutes: 5 }), buildTask({ title: 'Mop', estMinutes: 3 })],
      },
      { member: alex, tasks: [buildTask({ title: 'Dust', detail: 'Top shelf too.', estMinutes: 2 })] },
    ]);

    expect(message.split('\n\n')).toEqual([
      'Hi! Could you lend a hand with “Kitchen”?',
      'Sam, about 8 min:\n• Sweep (5 min)\n• Mop (3 min)',
      'Alex, about 2 min:\n• Dust (2 min)\n   Top shelf too.',
      'Thank you!',
    ]);
  });
});
