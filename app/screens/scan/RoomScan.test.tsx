import { fireEvent, screen } from '@testing-library/react-native';
import { roomScans } from '@/storage/schema';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  renderSignedInApp,
  returnToForeground,
  selectTab,
} from '@/testing/renderApp';
import { suspendMethod } from '@/testing/suspendMethod';

async function fillScanForm() {
  await selectTab('Scan');
  await pressControl('radio', 'Bathroom');
  await pressControl('radio', '20 min');
  await pressButton('Take a photo');
}

async function restartApp(services) {
  screen.unmount();
  await renderApp(services);
}

describe('the scan form', () => {
  it('names what is missing', async () => {
    await renderSignedInApp();
    await selectTab('Scan');

    await pressButton('Make my checklist');

    expect(screen.getByText('Choose a room.')).toBeOnTheScreen();
    expect(screen.getByText('Add a photo of the room first.')).toBeOnTheScreen();
  });

  it('saves one scan for a double tap', async () => {
    const { database } = await renderSignedInApp();
    await fillScanForm();

    const button = screen.getByRole('button', { name: 'Make my checklist' });
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(await database.select().from(roomScans)).toHaveLength(1);
  });

  it('sends nothing when consent is declined', async () => {
    const { services } = await renderSignedInApp({ settings: { hasAiConsent: false } });
    const scanRoom = jest.spyOn(services.apiClient, 'scanRoom');
    await fillScanForm();

    await pressButton('Make my checklist');
    await pressButton('Not now');

    expect(scanRoom).not.toHaveBeenCalled();
  });

  it('deletes the picker’s file, which may hold GPS metadata', async () => {
    const { services } = await renderSignedInApp();
    const deleteTemporaryPhoto = jest.spyOn(services.photoStore, 'deleteTemporaryPhoto');

    await fillScanForm();

    expect(deleteTemporaryPhoto).toHaveBeenCalledWith('file:///cache/picked.heic');
  });

  it('offers the camera again after it is allowed in Settings', async () => {
    const { services } = await renderSignedInApp();
    services.controls.camera = 'denied';
    await selectTab('Scan');
    await pressButton('Open Settings');

    services.controls.camera = 'allowed';
    await returnToForeground();

    expect(screen.getByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
  });

  it('is restored after Android destroys the activity behind the camera', async () => {
    const { services } = await renderSignedInApp();
    suspendMethod(services.photoPicker, 'pickPhoto');
    services.photoPicker.recoverPhoto = async () => 'file:///cache/recovered.jpg';
    await fillScanForm();

    await restartApp(services);

    expect(await screen.findByRole('radio', { name: 'Bathroom' })).toBeChecked();
    expect(screen.getByRole('radio', { name: '20 min' })).toBeChecked();
    expect(screen.getByLabelText('Your room photo')).toBeOnTheScreen();
  });
});

describe('a scan in flight', () => {
  it('links to its checklist in a toast after the user leaves', async () => {
    const { services } = await renderSignedInApp();
    const request = suspendMethod(services.apiClient, 'scanRoom');
    await fillScanForm();
    await pressButton('Make my checklist');
    await pressButton('Carry on while it works');

    request.resume();
    await pressButton('Open');

    expect(await screen.findByRole('checkbox', { name: 'Hang up the towels' })).toBeOnTheScreen();
  });

  it('is pending with Retry after the app is killed', async () => {
    const { services } = await renderSignedInApp();
    suspendMethod(services.apiClient, 'scanRoom');
    await fillScanForm();
    await pressButton('Make my checklist');

    await restartApp(services);
    await selectTab('Scan');

    expect(await screen.findByRole('button', { name: 'Retry: Bathroom' })).toBeOnTheScreen();
  });
});

describe('a photo with no room', () => {
  it('leads back to the form, with the room still selected', async () => {
    const { services } = await renderSignedInApp();
    services.controls.aiScenario = 'noRoom';
    await fillScanForm();
    await pressButton('Make my checklist');

    await pressButton('New photo');

    expect(await screen.findByRole('radio', { name: 'Bathroom' })).toBeChecked();
  });
});
