import { act, screen } from '@testing-library/react-native';
import { fillField, pressButton, renderApp } from '@/testing/renderApp';
import { insertRoutine } from '@/testing/routines';
import { createTestAccount } from '@/testing/services';

it('keeps a sheet’s input while a reminder opens another screen over it', async () => {
  const { services, database } = await createTestAccount();
  const routineId = await insertRoutine(database);
  await renderApp(services);
  await pressButton('New checklist');
  await fillField('Checklist name', 'Porch');

  act(() => services.notifier.tapNotification(routineId));
  await pressButton('Back');

  expect(await screen.findByLabelText('Checklist name')).toHaveDisplayValue('Porch');
});
