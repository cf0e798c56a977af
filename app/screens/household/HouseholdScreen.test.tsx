import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderSignedInApp, selectTab } from '@/testing/renderApp';

async function openHousehold() {
  await selectTab('Profile');
  await pressButton(/Pets and children/);
}

describe('Pets and children', () => {
  it('lists the selection on Profile in display order', async () => {
    await renderSignedInApp();
    await openHousehold();

    await pressControl('checkbox', 'Young child');
    await pressControl('checkbox', 'Cat');
    await pressButton('Back');

    expect(screen.getByText('Cat, young child')).toBeOnTheScreen();
  });

  it('removes only the unchecked occupant', async () => {
    await renderSignedInApp({ settings: { occupants: ['cat', 'dog'] } });
    await openHousehold();

    await pressControl('checkbox', 'Cat');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Dog');
  });

  it('reverts a selection that could not be stored', async () => {
    const { services } = await renderSignedInApp();
    await openHousehold();
    jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));

    await pressControl('checkbox', 'Cat');

    expect(screen.getByRole('checkbox', { name: 'Cat' })).not.toBeChecked();
  });
});
