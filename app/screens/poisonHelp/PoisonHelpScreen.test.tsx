import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp, renderSignedInApp, selectTab } from '@/testing/renderApp';

async function openPoisonHelp() {
  await selectTab('Profile');
  await pressButton('Poison help');
}

describe('Poison help', () => {
  it('dials the line for the device’s region on a tap', async () => {
    const { services } = await renderSignedInApp();
    services.locale.getRegionCode = () => 'AU';
    await openPoisonHelp();

    await pressButton(/Poisons Information Centre/);

    expect(services.controls.systemCalls).toEqual(['Dial 13 11 26']);
  });

  it('refers to the local emergency number and a vet in an unlisted region', async () => {
    const { services } = await renderSignedInApp();
    services.locale.getRegionCode = () => 'FR';

    await openPoisonHelp();

    expect(screen.getByText('Call your local emergency number.')).toBeOnTheScreen();
    expect(screen.getByText('Call a vet straight away.')).toBeOnTheScreen();
  });

  it('keeps the selected region after a restart', async () => {
    const { services } = await renderSignedInApp();
    await openPoisonHelp();
    await pressButton(/Change country/);
    await pressControl('radio', 'New Zealand');

    screen.unmount();
    await renderApp(services);
    await openPoisonHelp();

    expect(screen.getByText('0800 764 766')).toBeOnTheScreen();
  });
});
