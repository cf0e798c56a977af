import { screen } from '@testing-library/react-native';
import { findOrCreateMember } from '@/storage/members';
import { buildTask, insertChecklist } from '@/testing/checklists';
import { advanceTime, pressButton, renderApp } from '@/testing/renderApp';
import { createTestAccount } from '@/testing/services';

/** Starts a checklist of two tasks of two minutes each. */
async function startFocusMode() {
  const { services, database } = await createTestAccount();
  await insertChecklist(database, { taskCount: 2 });
  await renderApp(services);
  await pressButton('Start Task 1');
  await screen.findByText('2:00');
  return services;
}

describe('focus mode', () => {
  it('counts the time spent in the background', async () => {
    await startFocusMode();

    jest.setSystemTime(Date.now() + 90_000);
    await advanceTime(250);

    expect(screen.getByText('0:30')).toBeOnTheScreen();
  });

  it('counts up calmly after the estimate', async () => {
    await startFocusMode();

    jest.setSystemTime(Date.now() + 150_000);
    await advanceTime(250);

    expect(screen.getByLabelText('+0:30, No rush')).toBeOnTheScreen();
  });

  it('holds the countdown while paused', async () => {
    await startFocusMode();

    await pressButton('Pause');
    await advanceTime(5000);

    expect(screen.getByLabelText('2:00, Paused')).toBeOnTheScreen();
  });

  it('completes one task for a double tap on Done', async () => {
    await startFocusMode();

    await pressButton('Done');
    await pressButton('Done');

    expect(screen.getByRole('heading', { name: 'Task 2' })).toBeOnTheScreen();
  });

  it('moves on to someone else’s task when the user’s only one is postponed', async () => {
    const { services, database } = await createTestAccount();
    const memberId = await findOrCreateMember(database, 'Sam');
    await insertChecklist(database, {
      tasks: [buildTask({ title: 'Dust', memberId }), buildTask({ title: 'Mop' })],
    });
    await renderApp(services);
    await pressButton('Start Mop');

    await pressButton('Later');

    expect(screen.getByRole('heading', { name: 'Dust' })).toBeOnTheScreen();
  });

  it('keeps the screen awake until the user leaves', async () => {
    const { wakeLock } = await startFocusMode();
    const releaseWakeLock = wakeLock.acquireWakeLock.mock.results[0].value;
    expect(releaseWakeLock).not.toHaveBeenCalled();

    await pressButton('Leave focus mode');

    expect(releaseWakeLock).toHaveBeenCalled();
  });

  it('returns to the task when saving it fails', async () => {
    const { controls } = await startFocusMode();
    controls.database = 'failing';

    await pressButton('Done');

    expect(await screen.findByRole('heading', { name: 'Task 1' })).toBeOnTheScreen();
  });
});
