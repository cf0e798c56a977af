import { screen } from '@testing-library/react-native';
import { insertChecklist } from '@/testing/checklists';
import { pressButton, renderApp, renderSignedInApp, selectTab } from '@/testing/renderApp';
import { createTestAccount } from '@/testing/services';

describe('App', () => {
  it('keeps the data through a failure to open the database', async () => {
    const { services, database } = await createTestAccount();
    await insertChecklist(database, { doneCount: 1 });
    services.controls.database = 'failing';
    await renderApp(services);
    await screen.findByText('We couldn’t open your data');

    services.controls.database = 'working';
    await pressButton('Try again');

    expect(await screen.findByLabelText('5 points')).toBeOnTheScreen();
  });

  it('recovers from a rendering error', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const { services } = await renderSignedInApp();
    services.photoPicker.isCameraDenied = () => {
      throw new Error('Simulated failure');
    };
    await selectTab('Scan');
    await screen.findByText('Something went wrong');
    consoleError.mockRestore();

    await pressButton('Try again');

    expect(await screen.findByText('Not sure where to start?')).toBeOnTheScreen();
  });
});
