import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  fillField,
  pressButton,
  renderApp,
  renderSignedInApp,
  selectTab,
} from '@/testing/renderApp';
import { suspendMethod } from '@/testing/suspendMethod';

const BLEACH_LABEL = 'Ingredients: Water, Sodium hypochlorite 5%';
const MILD_LABEL = 'Ingredients: Water, Glycerin, Sodium chloride';

async function openProductForm(options) {
  const account = await renderSignedInApp(options);
  await selectTab('Scan');
  await selectTab('Product');
  return account;
}

async function submitLabel(labelText) {
  await fillField('Label text', labelText);
  await pressButton('Check this product');
}

describe('a label photo', () => {
  it('appends its text to the field', async () => {
    const { services } = await openProductForm();
    jest
      .spyOn(services.textRecognizer, 'recognizeText')
      .mockResolvedValueOnce('Ingredients: Water,')
      .mockResolvedValueOnce('Sodium hypochlorite');

    await pressButton('Take a photo');
    await pressButton('Add a photo');

    expect(screen.getByLabelText('Label text')).toHaveProp(
      'value',
      'Ingredients: Water,\nSodium hypochlorite',
    );
  });

  it('asks for a clearer one when it has no text', async () => {
    const { services } = await openProductForm();
    services.controls.label = 'unreadable';

    await pressButton('Take a photo');

    expect(screen.getByRole('alert')).toHaveTextContent(/Try a clearer photo/);
  });

  it('is read after Android destroys the activity behind the camera', async () => {
    const { services } = await openProductForm();
    suspendMethod(services.photoPicker, 'pickPhoto');
    services.photoPicker.recoverPhoto = async () => 'file:///cache/recovered.jpg';
    services.textRecognizer.recognizeText = async () => BLEACH_LABEL;
    await pressButton('Take a photo');

    screen.unmount();
    await renderApp(services);

    expect(await screen.findByDisplayValue(BLEACH_LABEL)).toBeOnTheScreen();
  });
});

describe('the product form', () => {
  it.each([
    [0, /Take a clearer photo, or type the ingredients/],
    [14, /Take a clearer photo, or type the ingredients/],
    [8001, /Use 8,000 characters or fewer/],
  ])('refuses a label of %i characters', async (length, expectedMessage) => {
    await openProductForm();

    await submitLabel('a'.repeat(length));

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('sends one request for a double tap', async () => {
    const { services } = await openProductForm();
    const checkProduct = jest.spyOn(services.apiClient, 'checkProduct');
    await fillField('Label text', BLEACH_LABEL);

    const button = screen.getByRole('button', { name: 'Check this product' });
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(checkProduct).toHaveBeenCalledTimes(1);
  });

  it('links to the result in a toast after the user leaves', async () => {
    const { services } = await openProductForm();
    const request = suspendMethod(services.apiClient, 'checkProduct');
    await submitLabel(BLEACH_LABEL);
    await selectTab('Today');

    request.resume();
    await pressButton('Open');

    expect(screen.getByRole('heading', { name: 'Safety result' })).toBeOnTheScreen();
  });

  it('reopens a result that was left unsaved', async () => {
    await openProductForm();
    await submitLabel(BLEACH_LABEL);
    await pressButton('Back');

    await pressButton(/Pets: Avoid/);

    expect(screen.getByRole('button', { name: 'Save to history' })).toBeOnTheScreen();
  });

  it('hides the previous result when the label is edited', async () => {
    await openProductForm();
    await submitLabel(MILD_LABEL);
    await pressButton('Back');
    await screen.findByText('Pets: Safe');

    await fillField('Label text', BLEACH_LABEL);

    expect(screen.queryByText('Pets: Safe')).not.toBeOnTheScreen();
  });

  it.each([
    ['Add more of this label', `${MILD_LABEL}\n${BLEACH_LABEL}`],
    ['Check another product', BLEACH_LABEL],
  ])('after "%s" and a photo, holds %j', async (buttonName, expectedText) => {
    const { services } = await openProductForm();
    services.textRecognizer.recognizeText = async () => BLEACH_LABEL;
    await submitLabel(MILD_LABEL);
    await pressButton('Back');

    await pressButton(buttonName);
    await pressButton('Take a photo');

    expect(screen.getByLabelText('Label text')).toHaveProp('value', expectedText);
  });

  it('restores a cleared label on Undo', async () => {
    await openProductForm();
    await fillField('Label text', BLEACH_LABEL);
    await pressButton('Clear');

    await pressButton('Undo');

    expect(screen.getByLabelText('Label text')).toHaveDisplayValue(BLEACH_LABEL);
  });
});

describe('a partial check', () => {
  it('does not rate a mild label Safe', async () => {
    const { services } = await openProductForm();
    services.controls.aiScenario = 'serverError';

    await submitLabel(MILD_LABEL);

    expect(screen.getByText('Not rated yet')).toBeOnTheScreen();
    expect(screen.queryByText(/\bsafe\b/i)).not.toBeOnTheScreen();
  });

  it('shows the phone’s warnings when consent is declined', async () => {
    await openProductForm({ settings: { hasAiConsent: false } });
    await submitLabel(BLEACH_LABEL);

    await pressButton('Not now');

    expect(screen.getByText('Pets: Avoid')).toBeOnTheScreen();
  });

  it('leads to the full result on Try again', async () => {
    const { services } = await openProductForm();
    services.controls.aiScenario = 'badShape';
    await submitLabel(BLEACH_LABEL);
    services.controls.aiScenario = 'valid';

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Safety result' })).toBeOnTheScreen();
  });
});
