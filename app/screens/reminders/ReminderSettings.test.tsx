import { screen } from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  renderSignedInApp,
  returnToForeground,
  selectTab,
} from '@/testing/renderApp';
import { renderAppWithRoutine } from '@/testing/renderAppWithRoutine';
import { createTestServices } from '@/testing/services';

function createServicesBeforePrompt() {
  const services = createTestServices();
  services.notifier.getPermissionStatus = async () => 'requestable';
  return services;
}

describe('the reminders-off banner on Routines', () => {
  it('disappears when the user returns from Settings with permission', async () => {
    const { services } = await renderSignedInApp();
    services.controls.notifications = 'denied';
    await selectTab('Plan');
    await selectTab('Routines');
    await pressButton('Open Settings');

    services.controls.notifications = 'allowed';
    await returnToForeground();

    expect(screen.queryByText('Reminders are off')).not.toBeOnTheScreen();
  });

  it('is absent before the prompt while no routine has a reminder', async () => {
    await renderAppWithRoutine({ reminderTime: null }, { services: createServicesBeforePrompt() });

    await selectTab('Plan');
    await selectTab('Routines');

    expect(screen.queryByText('Reminders are off')).not.toBeOnTheScreen();
  });

  it('disappears when its prompt grants permission', async () => {
    await renderAppWithRoutine({ reminderTime: '18:00' }, { services: createServicesBeforePrompt() });
    await selectTab('Plan');
    await selectTab('Routines');

    await pressButton('Turn on reminders');

    expect(screen.queryByText('Reminders are off')).not.toBeOnTheScreen();
  });

  it('switches reminders back on', async () => {
    const { services } = await renderAppWithRoutine(
      { reminderTime: '18:00' },
      { settings: { remindersOn: false } },
    );
    await selectTab('Plan');
    await selectTab('Routines');

    await pressButton('Turn on reminders');

    expect(services.controls.scheduledReminders[0]).toBe('2027-01-11 18:00 Bathroom');
  });
});

describe('the day start hour', () => {
  it('changes the date on Today', async () => {
    jest.setSystemTime(new Date('2027-01-12T01:30'));
    await renderSignedInApp();
    await selectTab('Profile');
    await pressButton(/^Reminders/);

    await pressControl('radio', '00:00');
    await pressButton('Back');
    await selectTab('Today');

    expect(screen.getByText('Tuesday 12 January')).toBeOnTheScreen();
  });
});
