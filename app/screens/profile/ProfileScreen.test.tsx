import { screen } from '@testing-library/react-native';
import { insertChecklist } from '@/testing/checklists';
import { pressButton, renderApp, selectTab } from '@/testing/renderApp';
import { createTestAccount } from '@/testing/services';
import { parseLogicalTime } from '@/testing/time';

/** Opens Profile on 11 January, after three 2-minute tasks were done at `dateTime`. */
async function openProfileWithTasksDoneAt(dateTime) {
  const { services, database } = await createTestAccount();
  await insertChecklist(database, { taskCount: 3, doneCount: 3, time: parseLogicalTime(dateTime) });
  await renderApp(services);
  await selectTab('Profile');
}

describe('Profile', () => {
  it('counts tasks, but not bonuses, as tasks done', async () => {
    await openProfileWithTasksDoneAt('2027-01-11T09:00');

    expect(await screen.findByLabelText('3 tasks done')).toBeOnTheScreen();
  });

  it('charts the minutes of each day this week', async () => {
    await openProfileWithTasksDoneAt('2027-01-11T09:00');

    expect(await screen.findByLabelText('Monday: 6 minutes')).toBeOnTheScreen();
  });

  it('shows the active days of an earlier month', async () => {
    await openProfileWithTasksDoneAt('2026-12-24T09:00');

    await pressButton('Previous month');

    expect(await screen.findByLabelText('Active days: 24th')).toBeOnTheScreen();
  });
});
