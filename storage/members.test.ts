import { buildTask, insertChecklist } from '@/testing/checklists';
import { createTestDatabase } from '@/testing/database';
import { getChecklist } from './checklistQueries';
import { deleteMember, findOrCreateMember } from './members';

describe('members', () => {
  it('matches a name without regard to case or outer spaces', async () => {
    const database = await createTestDatabase();
    const memberId = await findOrCreateMember(database, 'Sam');

    expect(await findOrCreateMember(database, ' sam ')).toBe(memberId);
  });

  it('clears a deleted member’s assignments in checklists', async () => {
    const database = await createTestDatabase();
    const memberId = await findOrCreateMember(database, 'Sam');
    const { id } = await insertChecklist(database, { tasks: [buildTask({ memberId })] });

    await deleteMember(database, memberId);

    expect((await getChecklist(database, id)).tasks).toMatchObject([{ memberId: null }]);
  });
});
