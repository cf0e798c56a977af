import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '@/testing/renderApp';
import { insertScannedRoom } from '@/testing/rooms';
import { createTestAccount } from '@/testing/services';
import { suspendMethod } from '@/testing/suspendMethod';

async function openSummary() {
  const { services, database } = await createTestAccount();
  await insertScannedRoom(database, { roomName: 'Kitchen' });
  await renderApp(services);
  await pressButton(/^Kitchen/);
  await pressButton('Summary of Kitchen');
  return services;
}

async function takeAfterPhoto() {
  await pressButton(/after photo/);
  await pressButton('Take a photo');
}

describe('the after photo', () => {
  it('is deleted when another replaces it', async () => {
    const { photoStore } = await openSummary();
    await takeAfterPhoto();

    await takeAfterPhoto();

    expect(photoStore.files.size).toBe(1);
  });

  it('is saved after Android destroys the activity behind the camera', async () => {
    const services = await openSummary();
    suspendMethod(services.photoPicker, 'pickPhoto');
    services.photoPicker.recoverPhoto = async () => 'file:///cache/recovered.jpg';
    await takeAfterPhoto();

    screen.unmount();
    await renderApp(services);

    expect(await screen.findByText('After')).toBeOnTheScreen();
  });
});
