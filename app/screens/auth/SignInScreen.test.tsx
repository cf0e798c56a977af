import { screen } from '@testing-library/react-native';
import { createFailure } from '@/domain/result';
import { fillField, pressButton, renderApp, renderSignedInApp, selectTab } from '@/testing/renderApp';
import { createTestServices, credentials } from '@/testing/services';

async function submitCredentials(mode, { email, password }) {
  await selectTab(mode);
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton(mode);
}

describe('sign-in', () => {
  it('accepts an e-mail address with a trailing space', async () => {
    await renderApp(createTestServices());

    await submitCredentials('Create account', { ...credentials, email: 'User@example.com ' });

    expect(await screen.findByText('Not sure where to start?')).toBeOnTheScreen();
  });

  it('shows the password rule beside the field', async () => {
    await renderApp(createTestServices());

    await submitCredentials('Create account', { ...credentials, password: 'short' });

    expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 8 characters.');
  });

  it('shows the server’s message for wrong credentials', async () => {
    await renderApp(createTestServices());

    await submitCredentials('Sign in', credentials);

    expect(await screen.findByText('That e-mail or password isn’t right.')).toBeOnTheScreen();
  });

  it('says that it needs a connection when the server is unreachable', async () => {
    const services = createTestServices();
    services.apiClient.logIn = async () => createFailure({ kind: 'connection' });
    await renderApp(services);

    await submitCredentials('Sign in', credentials);

    expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  });
});

describe('platform sign-in', () => {
  it('leads to Today', async () => {
    await renderApp(createTestServices());

    await pressButton('Continue with Apple');

    expect(await screen.findByText('Not sure where to start?')).toBeOnTheScreen();
  });

  it('is hidden when it is unavailable', async () => {
    const services = createTestServices();
    services.platformAuth.isAvailable = async () => false;

    await renderApp(services);

    expect(screen.queryByText(/^(or|Continue with Apple)$/)).toBeNull();
  });

  it('reports a failure of the platform’s sheet', async () => {
    const services = createTestServices();
    services.platformAuth.requestCredential = async () => createFailure({ kind: 'platformSignIn' });
    await renderApp(services);

    await pressButton('Continue with Apple');

    expect(await screen.findByText('That sign-in didn’t finish')).toBeOnTheScreen();
  });

  it('does not report a cancellation', async () => {
    const services = createTestServices();
    services.platformAuth.requestCredential = async () => createFailure({ kind: 'cancelled' });
    await renderApp(services);

    await pressButton('Continue with Apple');

    expect(screen.queryByText('Not sent')).toBeNull();
  });
});

describe('sign-out', () => {
  it('does not wait for the server', async () => {
    const { services } = await renderSignedInApp();
    services.apiClient.logOut = () => new Promise(() => undefined);
    await selectTab('Profile');

    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
