import { act, screen } from '@testing-library/react-native';
import { insertChecklist } from '@/testing/checklists';
import { advanceTime, fillField, pressButton, renderApp } from '@/testing/renderApp';
import { insertRoutine } from '@/testing/routines';
import { createTestAccount } from '@/testing/services';

it('keeps a sheet’s input while a reminder opens another checklist over it', async () => {
  const { services, database } = await createTestAccount();
  const routineId = await insertRoutine(database);
  await insertChecklist(database, { title: 'Hallway' });
  await renderApp(services);
  await pressButton(/Hallway/);
  await pressButton('Add a task');
  await fillField('Task', 'Mop');

  act(() => services.notifier.tapNotification(routineId));
  await advanceTime();
  await pressButton('Back');

  expect(await screen.findByLabelText('Task')).toHaveDisplayValue('Mop');
});
