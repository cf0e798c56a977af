import { screen } from '@testing-library/react-native';
import { FAKE_RESET_CODE } from '@/dev/fakes/api/createFakeAccountApi';
import { createFailure } from '@/domain/result';
import { fillField, pressButton, renderApp } from '@/testing/renderApp';
import { createTestServices, credentials } from '@/testing/services';

async function requestCode(services = createTestServices()) {
  await services.apiClient.signUp(credentials);
  await renderApp(services);
  await fillField('E-mail', credentials.email);
  await pressButton('Forgot your password?');
  await pressButton('Send me a code');
}

async function submitCode(code) {
  await fillField('Code', code);
  await fillField('New password', 'a new password');
  await pressButton('Save and sign in');
}

describe('password reset', () => {
  it('signs in with a code that was pasted with spaces', async () => {
    await requestCode();

    await submitCode(` ${FAKE_RESET_CODE} `);

    expect(await screen.findByText('Not sure where to start?')).toBeOnTheScreen();
  });

  it('asks for six digits beside the field', async () => {
    await requestCode();

    await submitCode('12345');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter the 6 digits from the e-mail.');
  });

  it('shows the server’s message for a wrong code', async () => {
    await requestCode();

    await submitCode('000000');

    expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
  });

  it('does not ask for a code when the server cannot send one', async () => {
    const services = createTestServices();
    services.apiClient.requestPasswordReset = async () =>
      createFailure({ kind: 'rejected', code: 'feature_disabled', message: 'Reset is unavailable.' });

    await requestCode(services);

    expect(await screen.findByText('Reset is unavailable.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Code')).toBeNull();
  });
});
