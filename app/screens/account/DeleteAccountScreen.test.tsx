import { screen } from '@testing-library/react-native';
import { FAKE_RESET_CODE } from '@/dev/fakes/api/createFakeAccountApi';
import { createFailure } from '@/domain/result';
import { fillField, pressButton, renderApp, renderSignedInApp, selectTab } from '@/testing/renderApp';
import { renderAppWithRoutine } from '@/testing/renderAppWithRoutine';
import { credentials, markSessionsStale } from '@/testing/services';

async function submitDeletion(confirmation = 'DELETE') {
  await selectTab('Profile');
  await pressButton('Delete account');
  await fillField('Type DELETE to confirm', confirmation);
  await pressButton('Delete my account');
}

async function submitWithStaleSession(options) {
  const { services } = await renderSignedInApp(options);
  const deleteDatabase = jest.spyOn(services.databaseFiles, 'deleteDatabase');
  markSessionsStale(services);
  await submitDeletion();
  return { services, deleteDatabase };
}

describe('account deletion', () => {
  it('returns to sign-in', async () => {
    const { services } = await renderSignedInApp();

    await submitDeletion();

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(services.logError).not.toHaveBeenCalled();
  });

  it('cancels the reminders', async () => {
    const { services } = await renderAppWithRoutine({ reminderTime: '18:00' });
    expect(services.controls.scheduledReminders).not.toEqual([]);

    await submitDeletion();

    expect(services.controls.scheduledReminders).toEqual([]);
  });

  it('requires the word DELETE', async () => {
    const { services } = await renderSignedInApp();

    await submitDeletion('delet');

    expect(await screen.findByRole('alert')).toHaveTextContent('Type DELETE, in capitals.');
    expect(services.apiClient.accounts.size).toBe(1);
  });

  it('offers a retry after a restart when the last request failed', async () => {
    const { services } = await renderSignedInApp();
    jest
      .spyOn(services.apiClient, 'deleteAccount')
      .mockResolvedValueOnce(createFailure({ kind: 'connection' }));
    await submitDeletion();
    screen.unmount();
    await renderApp(services);
    await screen.findByText('Your account isn’t deleted yet');

    await pressButton('Try again');

    expect(services.apiClient.accounts.size).toBe(0);
  });
});

describe('deletion with a stale session', () => {
  it('continues after the password is entered', async () => {
    const { services } = await submitWithStaleSession();

    await fillField('Password', credentials.password);
    await pressButton('Sign in and continue');

    expect(services.apiClient.accounts.size).toBe(0);
  });

  it('continues after a forgotten password is reset', async () => {
    const { services } = await submitWithStaleSession();

    await pressButton('Forgot your password?');
    await fillField('Code', FAKE_RESET_CODE);
    await fillField('New password', 'a new password');
    await pressButton('Save and sign in');

    expect(services.apiClient.accounts.size).toBe(0);
  });

  it('erases nothing after a wrong password', async () => {
    const { deleteDatabase } = await submitWithStaleSession();

    await fillField('Password', 'wrong password');
    await pressButton('Sign in and continue');

    expect(await screen.findByText('That e-mail or password isn’t right.')).toBeOnTheScreen();
    expect(deleteDatabase).not.toHaveBeenCalled();
  });

  it('erases nothing when the prompt is closed', async () => {
    const { deleteDatabase } = await submitWithStaleSession();

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Delete my account' })).not.toBeBusy();
    expect(deleteDatabase).not.toHaveBeenCalled();
  });

  it('offers a platform account its own sign-in, and no password field', async () => {
    await submitWithStaleSession({ method: 'apple' });

    expect(await screen.findByRole('button', { name: 'Continue with Apple' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Password')).toBeNull();
  });

  it('refuses a different platform account, and erases nothing', async () => {
    const { services, deleteDatabase } = await submitWithStaleSession({ method: 'apple' });
    services.platformAuth.subject = 'another-user';

    await pressButton('Continue with Apple');

    expect(await screen.findByText('That’s a different account')).toBeOnTheScreen();
    expect(deleteDatabase).not.toHaveBeenCalled();
  });
});
