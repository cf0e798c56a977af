import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  fillField,
  pressButton,
  renderApp,
  renderSignedInApp,
  selectTab,
} from '@/testing/renderApp';
import { credentials } from '@/testing/services';
import { suspendMethod } from '@/testing/suspendMethod';

const LABEL_TEXT = 'Ingredients: Water,';
const PRODUCT_NAME = 'Oven cleaner';

async function openProductForm() {
  await selectTab('Scan');
  await selectTab('Product');
}

async function fillFormAndOpenCamera() {
  await openProductForm();
  await fillField('Label text', LABEL_TEXT);
  await fillField('Product name (optional)', PRODUCT_NAME);
  await pressButton('Take a photo');
}

/** Unmounts the app while the product form's camera is open. */
async function interruptLabelCapture() {
  const { services } = await renderSignedInApp();
  suspendMethod(services.photoPicker, 'pickPhoto');
  await fillFormAndOpenCamera();
  screen.unmount();
  return services;
}

async function switchToNewAccount() {
  await selectTab('Profile');
  await pressButton('Sign out');
  await selectTab('Create account');
  await fillField('E-mail', 'second@example.com');
  await fillField('Password', credentials.password);
  await pressButton('Create account');
}

function getStoredText({ keyValueStore }) {
  return [...keyValueStore.items.values()].join();
}

describe('the product form after Android destroys the activity behind the camera', () => {
  it('restores both fields when no photo is recovered', async () => {
    const services = await interruptLabelCapture();

    await renderApp(services);

    expect(screen.getByLabelText('Label text')).toHaveDisplayValue(LABEL_TEXT);
    expect(screen.getByLabelText('Product name (optional)')).toHaveDisplayValue(PRODUCT_NAME);
  });

  it('appends the recovered photo’s text to the restored text', async () => {
    const services = await interruptLabelCapture();
    services.photoPicker.recoverPhoto = async () => 'file:///cache/recovered.jpg';
    services.textRecognizer.recognizeText = async () => 'Sodium hypochlorite';

    await renderApp(services);

    expect(screen.getByLabelText('Label text')).toHaveProp('value', `${LABEL_TEXT}\nSodium hypochlorite`);
  });

  it('clears the restored text', async () => {
    await renderApp(await interruptLabelCapture());

    await pressButton('Clear');

    expect(screen.getByLabelText('Label text')).toHaveDisplayValue('');
  });

  it('keeps a later edit through a change of segment and tab', async () => {
    await renderApp(await interruptLabelCapture());
    await fillField('Label text', 'Edited text');

    await selectTab('Room');
    await selectTab('Profile');
    await openProductForm();

    expect(screen.getByLabelText('Label text')).toHaveDisplayValue('Edited text');
  });

  it('opens empty for a stored request without a draft', async () => {
    await renderSignedInApp({ settings: { activePhotoRequest: { purpose: 'label' } } });

    expect(screen.getByLabelText('Label text')).toHaveDisplayValue('');
  });

  it('is empty for the next account', async () => {
    await renderApp(await interruptLabelCapture());

    await switchToNewAccount();
    await openProductForm();

    expect(screen.getByLabelText('Label text')).toHaveDisplayValue('');
  });

  it('is empty for an account that signs in before the recovery ends', async () => {
    const services = await interruptLabelCapture();
    const recovery = suspendMethod(services.photoPicker, 'recoverPhoto');
    await renderApp(services);
    await switchToNewAccount();

    recovery.resume();
    await advanceTime();
    await openProductForm();

    expect(screen.getByLabelText('Label text')).toHaveDisplayValue('');
  });
});

describe('the stored product form text', () => {
  it('is erased when the camera returns', async () => {
    const { services } = await renderSignedInApp();

    await fillFormAndOpenCamera();

    expect(getStoredText(services)).not.toContain(PRODUCT_NAME);
  });

  it('is erased when it has been restored', async () => {
    const services = await interruptLabelCapture();
    expect(getStoredText(services)).toContain(PRODUCT_NAME);

    await renderApp(services);

    expect(getStoredText(services)).not.toContain(PRODUCT_NAME);
  });
});
