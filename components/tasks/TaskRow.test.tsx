import { insertChecklist } from '@/testing/checklists';
import { advanceTime, pressButton, pressControl, renderApp } from '@/testing/renderApp';
import { createTestAccount } from '@/testing/services';
import { TaskCheckbox } from './TaskCheckbox';

// Each render of a row renders its checkbox once.
jest.mock('./TaskCheckbox', () => ({ TaskCheckbox: jest.fn(() => null) }));

it('renders no other row, on the checklist or on Today, when a task is checked', async () => {
  const { services, database } = await createTestAccount();
  await insertChecklist(database, { title: 'Hallway', taskCount: 3 });
  await renderApp(services);
  await pressButton(/Hallway/);
  await advanceTime();
  TaskCheckbox.mockClear();

  await pressControl('checkbox', 'Task 2');
  await advanceTime();

  const renderedStates = TaskCheckbox.mock.calls.map(([props]) => props.isChecked);
  expect(new Set(renderedStates)).toEqual(new Set([true]));
});
