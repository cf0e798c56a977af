import { screen } from '@testing-library/react-native';
import { insertChecklist } from '@/testing/checklists';
import { advanceTime, fillField, pressButton, renderApp, selectTab } from '@/testing/renderApp';
import { insertRoutine } from '@/testing/routines';
import { createTestAccount, credentials } from '@/testing/services';

async function switchAccount(mode, email) {
  await selectTab('Profile');
  await pressButton('Sign out');
  await selectTab(mode);
  await fillField('E-mail', email);
  await fillField('Password', credentials.password);
  await pressButton(mode);
  await advanceTime();
}

/** Gives the first account 5 points and a reminder, and then creates a second account on the same phone. */
async function signUpAfterFirstAccount() {
  const { services, database } = await createTestAccount();
  await insertChecklist(database, { doneCount: 1 });
  await insertRoutine(database, { name: 'Bathroom', reminderTime: '18:00' });
  await renderApp(services);
  await switchAccount('Create account', 'second@example.com');
  return services;
}

describe('two accounts on one phone', () => {
  it('gives the second none of the first one’s records or reminders', async () => {
    const { controls } = await signUpAfterFirstAccount();

    expect(await screen.findByLabelText('0 points')).toBeOnTheScreen();
    expect(screen.queryAllByText(/Hallway|Bathroom/)).toEqual([]);
    expect(controls.scheduledReminders).toEqual([]);
  });

  it('gives the first its records and reminders when it returns', async () => {
    const { controls } = await signUpAfterFirstAccount();

    await switchAccount('Sign in', credentials.email);

    expect(await screen.findByLabelText('5 points')).toBeOnTheScreen();
    expect(controls.scheduledReminders[0]).toBe('2027-01-11 18:00 Bathroom');
  });
});
