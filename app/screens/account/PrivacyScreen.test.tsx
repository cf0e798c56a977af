import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getSettingsKey } from '@/store/settings';
import { pressButton, renderSignedInApp, selectTab } from '@/testing/renderApp';

async function openPrivacy() {
  const account = await renderSignedInApp({ settings: { hasAiConsent: true } });
  await selectTab('Profile');
  await pressButton('Privacy');
  return account;
}

describe('Privacy', () => {
  it('withdraws AI consent', async () => {
    const { services, session } = await openPrivacy();

    await pressButton('Withdraw consent');

    const settings = JSON.parse(await services.keyValueStore.getItem(getSettingsKey(session.user.id)));
    expect(settings.hasAiConsent).toBe(false);
    expect(screen.getByText('We’ll ask you before anything is sent.')).toBeOnTheScreen();
  });

  it('mentions the iCloud backup on iOS only', async () => {
    await openPrivacy();

    expect(screen.queryAllByText('Your iCloud backup')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  });
});
