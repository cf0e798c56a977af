import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { pressButton, renderSignedInApp } from '@/testing/renderApp';

it('closes on Android’s back button', async () => {
  await renderSignedInApp();
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressButton('New checklist');
  const [, handleBackPress] = addEventListener.mock.lastCall;

  act(() => void handleBackPress());

  expect(screen.queryByLabelText('Checklist name')).not.toBeOnTheScreen();
});
