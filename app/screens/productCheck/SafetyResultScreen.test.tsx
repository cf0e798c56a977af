import { screen } from '@testing-library/react-native';
import * as productConflicts from '@/domain/safety/findProductConflicts';
import { insertProductCheck } from '@/testing/history';
import { fillField, pressButton, renderSignedInApp, selectTab } from '@/testing/renderApp';

function buildConflict(productName) {
  return { product: { id: productName, productName, labelText: '' }, harm: 'Together they give off fumes.' };
}

async function openSavedResult(database, fields) {
  await insertProductCheck(database, { ...fields, productName: 'Thick bleach' });
  await selectTab('Scan');
  await pressButton('History');
  await pressButton(/Thick bleach/);
}

async function openUnsavedResult() {
  await selectTab('Scan');
  await selectTab('Product');
  await fillField('Label text', 'Water, Sodium hypochlorite');
  await pressButton('Check this product');
}

describe('the Safety result', () => {
  it('shows each rating under its own subject', async () => {
    const { database } = await renderSignedInApp();

    await openSavedResult(database, { petRating: 'avoid', childRating: 'caution' });

    expect(screen.getByLabelText('Pets: Avoid')).toBeOnTheScreen();
    expect(screen.getByLabelText('Children: Caution')).toBeOnTheScreen();
  });

  it.each([
    [
      'Causes burns',
      { findings: [{ title: 'Causes burns', reason: 'The label says so.', rating: 'avoid' }] },
    ],
    ['Zorbex · Quillium', { unknownIngredients: ['Zorbex', 'Quillium'] }],
    ['Sore paws', { lookFor: ['Sore paws'] }],
    ['Wear gloves.', { tips: ['Wear gloves.'] }],
  ])('shows "%s" from the report', async (expectedText, fields) => {
    const { database } = await renderSignedInApp();

    await openSavedResult(database, fields);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('puts an Avoid finding above Caution flags', async () => {
    const { database } = await renderSignedInApp();

    await openSavedResult(database, {
      flagged: [{ ingredient: 'Perfume', reason: 'Undisclosed.', rating: 'caution' }],
      findings: [{ title: 'Causes burns', reason: 'The label says so.', rating: 'avoid' }],
    });

    expect(screen.getAllByText(/Perfume|Causes burns/)[0]).toHaveTextContent('Causes burns');
  });

  it('has notes for the household’s occupants only', async () => {
    const { database } = await renderSignedInApp({ settings: { occupants: ['bird'] } });

    await openSavedResult(database);

    expect(screen.getByText(/^For your/)).toHaveTextContent('For your bird');
  });

  it('names a saved product that it must never be mixed with', async () => {
    const { database } = await renderSignedInApp();
    await insertProductCheck(database, {
      productName: 'Glass spray',
      labelText: 'Water, Ammonium hydroxide',
    });

    await openSavedResult(database, { labelText: 'Water, Sodium hypochlorite' });

    expect(await screen.findByRole('heading', { name: 'Never mix with' })).toBeOnTheScreen();
    expect(screen.getByText('Glass spray')).toBeOnTheScreen();
  });

  it('expands a long list of conflicting products', async () => {
    const { database } = await renderSignedInApp();
    for (const productName of ['Spray 1', 'Spray 2', 'Spray 3', 'Spray 4']) {
      await insertProductCheck(database, { productName, labelText: 'Water, Ammonium hydroxide' });
    }
    await openSavedResult(database, { labelText: 'Water, Sodium hypochlorite' });

    await pressButton('Show more');

    expect(screen.getAllByText(/^Spray/)).toHaveLength(4);
  });

  it('shows a conflict while it is still comparing older products', async () => {
    await renderSignedInApp();
    jest.spyOn(productConflicts, 'findProductConflicts').mockImplementation(async function* () {
      yield buildConflict('Descaler');
      await new Promise(() => {});
    });

    await openUnsavedResult();

    expect(await screen.findByText('Descaler')).toBeOnTheScreen();
    expect(screen.getByText('Comparing with your saved products…')).toBeOnTheScreen();
  });

  it('stops comparing one conflict past the three visible rows', async () => {
    await renderSignedInApp();
    const findConflict = jest.fn(buildConflict);
    jest.spyOn(productConflicts, 'findProductConflicts').mockImplementation(async function* () {
      for (let index = 0; index < 20; index += 1) yield findConflict(`Spray ${index}`);
    });

    await openUnsavedResult();
    await screen.findByRole('button', { name: 'Show more' });

    expect(findConflict).toHaveBeenCalledTimes(4);
  });

  it('says when the saved products could not be compared', async () => {
    const { services } = await renderSignedInApp();
    services.controls.database = 'failing';

    await openUnsavedResult();

    expect(await screen.findByText('We couldn’t compare your saved products')).toBeOnTheScreen();
  });

  it('shows the label text on request', async () => {
    const { database } = await renderSignedInApp();
    await openSavedResult(database, { labelText: 'Aqua, Sodium hypochlorite' });

    await pressButton(/Label text/);

    expect(screen.getByText('Aqua, Sodium hypochlorite')).toBeOnTheScreen();
  });

  it('reports a failed save', async () => {
    const { services } = await renderSignedInApp();
    await openUnsavedResult();
    services.controls.database = 'failing';

    await pressButton('Save to history');

    expect(await screen.findByText(/That didn’t save/)).toBeOnTheScreen();
  });

  it('returns to History after deletion', async () => {
    const { database } = await renderSignedInApp();
    await openSavedResult(database);

    await pressButton('Delete from history');

    expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
  });
});
