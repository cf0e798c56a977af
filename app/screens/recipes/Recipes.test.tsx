import { fireEvent, screen } from '@testing-library/react-native';
import { listRecipes, saveRecipe } from '@/storage/recipes';
import { buildRecipe } from '@/testing/recipes';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  renderSignedInApp,
  selectTab,
} from '@/testing/renderApp';
import { suspendMethod } from '@/testing/suspendMethod';

const AVOID_LABEL = 'Ingredients to avoid (optional)';
const SURFACE_LABEL = 'Surface (optional)';

async function renderRecipesTab(options?) {
  const account = await renderSignedInApp(options);
  await selectTab('Recipes');
  return { ...account, generateRecipe: jest.spyOn(account.services.apiClient, 'generateRecipe') };
}

async function renderSavedRecipe() {
  const account = await renderRecipesTab();
  await saveRecipe(account.database, buildRecipe({ title: 'Soap spray' }));
  await selectTab('Saved');
  await pressButton(/Soap spray/);
  return account;
}

describe('the recipe form', () => {
  it('sends the category, the surface and text that is not yet a chip', async () => {
    const { generateRecipe } = await renderRecipesTab();
    await pressControl('radio', 'Floors');
    await fillField(SURFACE_LABEL, ' Oak ');
    await fillField(AVOID_LABEL, 'Vinegar, lemons');

    await pressButton('Generate');

    expect(generateRecipe.mock.calls[0][0]).toEqual({
      category: 'floors',
      surface: 'Oak',
      avoid: ['vinegar', 'lemons'],
    });
  });

  it('turns typed text into a chip', async () => {
    await renderRecipesTab();
    await fillField(AVOID_LABEL, 'no bleach');

    await pressButton('Add ingredient');

    expect(screen.getByRole('button', { name: 'Remove bleach' })).toBeOnTheScreen();
    expect(screen.getByLabelText(AVOID_LABEL)).toHaveDisplayValue('');
  });

  it('sends the household’s ingredients, except a removed one', async () => {
    const { generateRecipe } = await renderRecipesTab({ settings: { occupants: ['cat', 'fish'] } });

    await pressButton('Remove bleach');
    await pressButton('Generate');

    expect(generateRecipe.mock.calls[0][0].avoid).toEqual(['essential oils']);
  });

  it.each([
    [SURFACE_LABEL, 'x'.repeat(61), /60 characters or fewer/],
    [AVOID_LABEL, 'x'.repeat(41), /40 characters or fewer/],
    [AVOID_LABEL, [...Array(21).keys()].join(), /up to 20 ingredients/],
  ])('sends nothing when "%s" is "%s"', async (label, text, expectedError) => {
    const { generateRecipe } = await renderRecipesTab();
    await fillField(label, text);

    await pressButton('Generate');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(generateRecipe).not.toHaveBeenCalled();
  });

  it('sends one request for a double tap', async () => {
    const { generateRecipe } = await renderRecipesTab();

    const button = screen.getByRole('button', { name: 'Generate' });
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(generateRecipe).toHaveBeenCalledTimes(1);
  });

  it('keeps the input after a visit to Saved', async () => {
    await renderRecipesTab();
    await fillField(SURFACE_LABEL, 'Mirror');

    await selectTab('Saved');
    await pressButton('Make a recipe');

    expect(screen.getByLabelText(SURFACE_LABEL)).toHaveDisplayValue('Mirror');
  });

  it('links to a recipe that arrives after the user has left', async () => {
    const { services } = await renderRecipesTab();
    const request = suspendMethod(services.apiClient, 'generateRecipe');
    await pressButton('Generate');
    await selectTab('Today');

    request.resume();
    await pressButton('Open');

    expect(screen.getByRole('heading', { name: 'Streak-free mirror spray' })).toBeOnTheScreen();
  });
});

describe('the last generated recipe', () => {
  const ROW_NAME = /^Streak-free mirror spray/;

  beforeEach(async () => {
    await renderRecipesTab();
    await pressButton('Generate');
  });

  it('reopens unsaved from the form', async () => {
    await pressButton('Back');

    await pressButton(ROW_NAME);

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  it('leaves the form when it is deleted', async () => {
    await pressButton('Delete');

    expect(screen.getByRole('button', { name: 'Generate' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: ROW_NAME })).not.toBeOnTheScreen();
  });

  it('returns to the form when its deletion is undone', async () => {
    await pressButton('Delete');

    await pressButton('Undo');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: ROW_NAME })).toBeOnTheScreen();
  });
});

describe('a recipe', () => {
  it('is shared as text', async () => {
    const { services } = await renderSavedRecipe();

    await pressButton('Share recipe');

    expect(services.controls.sharedTexts).toEqual([expect.stringContaining('Soap spray')]);
  });

  it('returns to Saved when its deletion is undone', async () => {
    await renderSavedRecipe();
    await pressButton('Delete');
    await screen.findByText('No saved recipes yet');

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: /Soap spray/ })).toBeOnTheScreen();
  });

  it('reopens unsaved when it was deleted before saving', async () => {
    const { database } = await renderRecipesTab();
    await pressButton('Generate');
    await pressButton('Delete');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
    expect(await listRecipes(database, 0)).toEqual([]);
  });

  it('stays open after a failed save', async () => {
    const { services } = await renderRecipesTab();
    await pressButton('Generate');
    await advanceTime();
    services.controls.database = 'failing';

    await pressButton('Save');

    expect(screen.getByText(/That didn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });
});

it('loads Saved again after a failed query', async () => {
  const { services } = await renderRecipesTab();
  services.controls.database = 'failing';
  await selectTab('Saved');
  services.controls.database = 'working';

  await pressButton('Try again');

  expect(screen.getByText('No saved recipes yet')).toBeOnTheScreen();
});
