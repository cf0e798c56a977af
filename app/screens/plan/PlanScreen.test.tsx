import { screen } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  renderSignedInApp,
  returnToForeground,
  selectTab,
} from '@/testing/renderApp';
import { renderAppWithRoutine } from '@/testing/renderAppWithRoutine';
import { insertRoutine, insertRun, listOccurrences } from '@/testing/routines';
import { createTestAccount, createTestServices } from '@/testing/services';

async function openEntrySheet() {
  await selectTab('Plan');
  await pressButton('Add');
  await pressButton(/^Bathroom/);
}

describe('the week', () => {
  it.each([
    [1, '11 – 17 January'],
    [0, '17 – 23 January'],
  ])('on Sunday 17 January with firstWeekday %d is %s', async (firstWeekday, expected) => {
    jest.setSystemTime(new Date('2027-01-17T12:00'));
    const services = createTestServices();
    services.locale.getFirstWeekday = () => firstWeekday;
    await renderSignedInApp({ services });

    await selectTab('Plan');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('shows the minutes of each day', async () => {
    const { services, database } = await createTestAccount();
    await insertRoutine(database, { repeatDays: [1, 3] });
    await insertRoutine(database, { repeatDays: [3] });
    await renderApp(services);

    await selectTab('Plan');

    expect(screen.getAllByText(/^\d+ min$/).map((text) => text.props.children)).toEqual(['6 min', '12 min']);
  });

  it('follows the device’s 12-hour clock', async () => {
    const services = createTestServices();
    services.locale.is24HourClock = () => false;
    await renderAppWithRoutine({ reminderTime: '18:30' }, { services });

    await selectTab('Plan');

    expect(screen.getByText(/6:30 pm/)).toBeOnTheScreen();
  });

  it('returns to today from another week', async () => {
    await renderSignedInApp();
    await selectTab('Plan');
    await pressButton('Previous week');

    await pressButton('Go to today');

    expect(screen.getByRole('radio', { name: 'Monday 11 January, today' })).toBeChecked();
  });

  it('selects the new day when the app returns the next morning', async () => {
    await renderSignedInApp();
    await selectTab('Plan');
    jest.setSystemTime(new Date('2027-01-12T08:00'));

    await returnToForeground();

    expect(screen.getByRole('radio', { name: 'Tuesday 12 January, today' })).toBeChecked();
  });

  it('marks a finished routine as done', async () => {
    const { services, database } = await createTestAccount();
    await insertRun(database, await insertRoutine(database));
    await renderApp(services);

    await selectTab('Plan');

    expect(screen.getByRole('button', { name: /^Bathroom/ })).toHaveTextContent(/Done$/);
  });

  it('loads again after a failure', async () => {
    const { services } = await renderAppWithRoutine();
    services.controls.database = 'failing';
    await selectTab('Plan');
    services.controls.database = 'working';

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Start Bathroom' })).toBeOnTheScreen();
  });
});

describe('adding an entry', () => {
  it('stores the selected date and the normalized note', async () => {
    const { database } = await renderAppWithRoutine({ repeatDays: [] });
    await openEntrySheet();

    await pressControl('radio', 'Friday 15 January');
    await fillField('Note (optional)', ' Before  lunch ');
    await pressButton('Add to plan');

    expect(await listOccurrences(database, '2027-01-15')).toMatchObject([{ note: 'Before lunch' }]);
  });

  it('rejects a note of more than 120 characters', async () => {
    await renderAppWithRoutine();
    await openEntrySheet();

    await fillField('Note (optional)', 'a'.repeat(121));
    await pressButton('Add to plan');

    expect(screen.getByText('Use 120 characters or fewer.')).toBeOnTheScreen();
  });

  it('disables past dates', async () => {
    jest.setSystemTime(new Date('2027-01-13T12:00'));
    await renderAppWithRoutine();

    await openEntrySheet();

    expect(screen.getByRole('radio', { name: 'Tuesday 12 January' })).toBeDisabled();
  });
});
