import { screen } from '@testing-library/react-native';
import { parseBackup } from '@/domain/backup/parseBackup';
import { replaceAllRecords } from '@/storage/backup';
import { buildBackup } from '@/testing/backup';
import { pressButton, renderApp, selectTab } from '@/testing/renderApp';
import { createTestAccount } from '@/testing/services';

/** Returns a JSON replacer that sets every date and timestamp. */
function createTimeReplacer(date, timestamp) {
  return (key, value) => {
    if (/date$/i.test(key)) return date;
    return key.endsWith('At') && value !== null ? timestamp : value;
  };
}

it.each([
  ['the earliest dates', createTimeReplacer('1969-01-01', 0)],
  ['the latest dates', createTimeReplacer('2199-12-31', Date.UTC(2199, 11, 31))],
  ['no tasks', (key, value) => (/tasks$/i.test(key) ? [] : value)],
  ['large positions and intervals', (key, value) => (/position|intervalWeeks/.test(key) ? 52 : value)],
])('renders the main screens from a valid backup with %s', async (_description, replaceValue) => {
  const { value: backup } = parseBackup(Buffer.from(JSON.stringify(buildBackup(), replaceValue)));
  const { services, database } = await createTestAccount({ settings: backup.settings });
  await replaceAllRecords(database, backup.records);
  await renderApp(services);

  for (const name of ['Scan', 'Plan', 'Routines', 'Recipes', 'Saved', 'Profile']) await selectTab(name);
  await pressButton('History');

  expect(await screen.findByText('Thick bleach')).toBeOnTheScreen();
  expect(services.logError).not.toHaveBeenCalled();
});
