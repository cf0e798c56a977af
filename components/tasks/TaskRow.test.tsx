import { AssigneeAvatar } from '@/components/members/AssigneeAvatar';
import { findOrCreateMember } from '@/storage/members';
import { buildTask, insertChecklist } from '@/testing/checklists';
import { advanceTime, pressButton, pressControl, renderApp } from '@/testing/renderApp';
import { createTestAccount } from '@/testing/services';

// Each render of a row renders its avatar, whose memberId identifies the row.
jest.mock('@/components/members/AssigneeAvatar', () => ({ AssigneeAvatar: jest.fn(() => null) }));

it('renders no other row, on the checklist or on Today, when a task is checked', async () => {
  const { services, database } = await createTestAccount();
  const memberId = await findOrCreateMember(database, 'Sam');
  const tasks = [buildTask(), buildTask({ title: 'Mop', memberId }), buildTask()];
  await insertChecklist(database, { title: 'Hallway', tasks });
  await renderApp(services);
  await pressButton(/Hallway/);
  await advanceTime();
  AssigneeAvatar.mockClear();

  await pressControl('checkbox', 'Mop');
  await advanceTime();

  const renderedMemberIds = AssigneeAvatar.mock.calls.map(([props]) => props.memberId);
  expect(new Set(renderedMemberIds)).toEqual(new Set([memberId]));
});
