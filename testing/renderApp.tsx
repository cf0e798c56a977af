import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/app/App';
import { createTestAccount, type AccountOptions, type TestServices } from './services';
import { setSystemTime } from './time';

const appStateListeners = new Set<(state: string) => void>();

beforeEach(() => {
  setSystemTime('2027-01-11T12:00Z');
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Launches the real app, and waits until it has replaced the splash screen. */
export async function renderApp(services: TestServices) {
  services.splashScreen.hide.mockClear();
  render(
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await waitFor(() => expect(services.splashScreen.hide).toHaveBeenCalled());
  await advanceTime();
}

export async function renderSignedInApp(options?: AccountOptions) {
  const account = await createTestAccount(options);
  await renderApp(account.services);
  return account;
}

/** Runs the timers and promises that are due. The default covers a query and its render. */
export async function advanceTime(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Selects a bottom tab or a segment. */
export function selectTab(name: string) {
  return pressControl('tab', name);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

export async function returnToForeground() {
  act(() => appStateListeners.forEach((listener) => listener('active')));
  await advanceTime();
}
