import { fireEvent, screen } from '@testing-library/react-native';
import { getRoutine, listRoutines } from '@/storage/routines';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  renderSignedInApp,
  selectTab,
} from '@/testing/renderApp';
import { renderAppWithRoutine } from '@/testing/renderAppWithRoutine';
import type { RoutineContent } from '@/types/routine';

async function openEditor(fields?: Partial<RoutineContent>) {
  const { services, database, routineId } = await renderAppWithRoutine(fields);
  await selectTab('Plan');
  await selectTab('Routines');
  await pressButton(/^Bathroom/);

  async function saveRoutine() {
    await pressButton('Save routine');
    return getRoutine(database, routineId);
  }

  return { services, saveRoutine };
}

function getTitles({ tasks }: RoutineContent) {
  return tasks.map((task) => task.title);
}

describe('a new routine', () => {
  it('needs a name and a task', async () => {
    await renderSignedInApp();
    await pressButton(/^Start a routine/);
    await pressButton('New routine');

    await pressButton('Save routine');

    expect(screen.getByText('Give the routine a name.')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one task.')).toBeOnTheScreen();
  });

  it('takes the schedule of a ready-made routine', async () => {
    const { database } = await renderSignedInApp();
    await pressButton(/^Start a routine/);
    await pressButton(/^Fridge refresh/);

    await pressButton('Save routine');

    expect(await listRoutines(database)).toMatchObject([
      { repeatDays: [4], intervalWeeks: 2, startDate: '2027-01-14', reminderTime: '19:00' },
    ]);
  });
});

describe('the repeat rule', () => {
  it('starts on the selected date', async () => {
    const { saveRoutine } = await openEditor({ repeatDays: [1] });

    await pressControl('radio', '3 weeks');
    await pressControl('radio', '25 Jan');

    expect(await saveRoutine()).toMatchObject({ intervalWeeks: 3, startDate: '2027-01-25' });
  });

  it('keeps its weeks when its only weekday is replaced', async () => {
    const { saveRoutine } = await openEditor({ repeatDays: [1], intervalWeeks: 4, startDate: '2027-01-04' });

    await pressControl('checkbox', 'Monday');
    await pressControl('checkbox', 'Friday');

    expect(await saveRoutine()).toMatchObject({ repeatDays: [5], startDate: '2027-02-05' });
  });

  it('keeps its start date when only the name changes', async () => {
    const { saveRoutine } = await openEditor({ intervalWeeks: 2, startDate: '2027-01-04' });

    await fillField('Name', ' Shower ');

    expect(await saveRoutine()).toMatchObject({ name: 'Shower', startDate: '2027-01-04' });
  });
});

describe('tasks', () => {
  it('move with a screen-reader action', async () => {
    const { saveRoutine } = await openEditor();

    fireEvent(await screen.findByLabelText('Reorder Task 1'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });
    await advanceTime();

    expect(getTitles(await saveRoutine())).toEqual(['Task 2', 'Task 1', 'Task 3']);
  });

  it('keep their index when edited', async () => {
    const { saveRoutine } = await openEditor();

    await pressButton('Edit Task 2');
    await fillField('Task', 'Mop');
    await pressButton('Save task');

    expect(getTitles(await saveRoutine())).toEqual(['Task 1', 'Mop', 'Task 3']);
  });

  it('can be deleted', async () => {
    const { saveRoutine } = await openEditor();

    await pressButton('Edit Task 2');
    await pressButton('Delete task');

    expect(getTitles(await saveRoutine())).toEqual(['Task 1', 'Task 3']);
  });

  it('return to their index when a deletion is undone', async () => {
    const { saveRoutine } = await openEditor();
    await pressButton('Edit Task 2');
    await pressButton('Delete task');

    await pressButton('Undo');

    expect(getTitles(await saveRoutine())).toEqual(['Task 1', 'Task 2', 'Task 3']);
  });
});

describe('notification permission', () => {
  it.each([
    ['is requested', '18:00', 1],
    ['is not requested', null, 0],
  ])('%s when reminderTime %s is saved', async (_description, reminderTime, expectedCallCount) => {
    const { services, saveRoutine } = await openEditor({ reminderTime });
    const requestPermission = jest.spyOn(services.notifier, 'requestPermission');

    await saveRoutine();

    expect(requestPermission).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe('unsaved changes', () => {
  it('stay when the user keeps editing', async () => {
    await openEditor();
    await fillField('Name', 'Shower');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Shower');
  });

  it('are dropped when the user discards them', async () => {
    await openEditor();
    await fillField('Name', 'Shower');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByRole('button', { name: 'Start Bathroom' })).toBeOnTheScreen();
  });

  it('need no confirmation once saved', async () => {
    const { saveRoutine } = await openEditor();
    await fillField('Name', 'Shower');

    await saveRoutine();

    expect(screen.getByRole('button', { name: 'Start Shower' })).toBeOnTheScreen();
  });

  it('stay when saving fails', async () => {
    const { services } = await openEditor();
    await fillField('Name', 'Shower');
    services.controls.database = 'failing';

    await pressButton('Save routine');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Shower');
  });
});
