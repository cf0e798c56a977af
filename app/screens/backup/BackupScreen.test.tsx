import { screen } from '@testing-library/react-native';
import { getTotalPoints } from '@/storage/points';
import { buildBackup } from '@/testing/backup';
import { pressButton, renderSignedInApp, selectTab } from '@/testing/renderApp';

const json = JSON.stringify(buildBackup());

/** Without `text`, the picker is cancelled. */
async function chooseFile(text) {
  const account = await renderSignedInApp();
  if (text) account.services.backupFiles.setPickedFile(text);
  await selectTab('Profile');
  await pressButton('Back up and restore');
  await pressButton('Restore');
  return account;
}

describe('restore', () => {
  it('shows what the file holds', async () => {
    await chooseFile(json);

    expect(await screen.findByText('Made on Monday 11 January 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 checklists')).toBeOnTheScreen();
  });

  it('changes nothing when the user cancels', async () => {
    const { database } = await chooseFile(json);

    await pressButton('Cancel');

    expect(await getTotalPoints(database)).toBe(0);
  });

  it('refreshes a screen that was already open', async () => {
    await chooseFile(json);

    await pressButton('Replace and restore');
    await pressButton('Back');
    await selectTab('Today');

    expect(await screen.findByLabelText('40 points')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /Sweep the floor/ })).toBeOnTheScreen();
  });

  it('rebuilds the reminders', async () => {
    const { services } = await chooseFile(json);

    await pressButton('Replace and restore');

    expect(services.controls.scheduledReminders[0]).toBe('2027-01-17 10:00 Sunday reset');
  });

  it('names the cause for a truncated file', async () => {
    await chooseFile(json.slice(0, 500));

    expect(await screen.findByText('That backup is cut off or damaged')).toBeOnTheScreen();
  });

  it('shows no error when the picker is cancelled', async () => {
    await chooseFile();

    expect(screen.queryByText('We can’t restore this file')).toBeNull();
  });
});
