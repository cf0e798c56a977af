import { fireEvent, screen } from '@testing-library/react-native';
import { insertChecklist } from '@/testing/checklists';
import { advanceTime, fillField, pressButton, pressControl, renderApp } from '@/testing/renderApp';
import { createTestAccount } from '@/testing/services';

async function openChecklist() {
  const { services, database } = await createTestAccount();
  await insertChecklist(database, { title: 'Hallway', taskCount: 3 });
  await renderApp(services);
  await pressButton(/Hallway/);
  await screen.findByRole('button', { name: 'Add a task' });
  return services;
}

function getTaskTitles() {
  return screen.getAllByRole('checkbox').map((checkbox) => checkbox.props.accessibilityLabel);
}

describe('tasks', () => {
  it('adds a task at the end, with its title trimmed', async () => {
    await openChecklist();

    await pressButton('Add a task');
    await fillField('Task', '  Mop ');
    await pressButton('Add task');

    expect(getTaskTitles()).toEqual(['Task 1', 'Task 2', 'Task 3', 'Mop']);
  });

  it('edits the detail and minutes', async () => {
    await openChecklist();

    await pressButton('Edit Task 1');
    await fillField('Detail (optional)', 'Behind the door');
    await pressControl('radio', '15 minutes');
    await pressButton('Save task');

    expect(await screen.findByText('15 min · Behind the door')).toBeOnTheScreen();
  });

  it('restores a deleted task with Undo', async () => {
    await openChecklist();
    await pressButton('Edit Task 2');
    await pressButton('Delete task');

    await pressButton('Undo');

    expect(getTaskTitles()).toEqual(['Task 1', 'Task 2', 'Task 3']);
  });

  it.each([
    ['moveUp', ['Task 2', 'Task 1', 'Task 3']],
    ['moveDown', ['Task 1', 'Task 3', 'Task 2']],
  ])('reorders with the screen-reader action %s', async (actionName, expected) => {
    await openChecklist();

    fireEvent(screen.getByLabelText('Reorder Task 2'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    await advanceTime();

    expect(getTaskTitles()).toEqual(expected);
  });
});

describe('the task sheet', () => {
  it('names the limit of a long title', async () => {
    await openChecklist();

    await pressButton('Add a task');
    await fillField('Task', 'x'.repeat(81));
    await pressButton('Add task');

    expect(screen.getByRole('alert')).toHaveTextContent('Use 80 characters or fewer.');
  });

  it('asks before discarding typed text', async () => {
    await openChecklist();
    await pressButton('Add a task');
    await fillField('Task', 'Mop');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Task')).toHaveDisplayValue('Mop');
  });

  it('keeps typed text when saving fails', async () => {
    const { controls } = await openChecklist();
    await pressButton('Add a task');
    await fillField('Task', 'Mop');
    controls.database = 'failing';

    await pressButton('Add task');

    expect(screen.getByLabelText('Task')).toHaveDisplayValue('Mop');
  });
});

describe('Save as routine', () => {
  it('opens the routine editor with the name and tasks', async () => {
    await openChecklist();

    await pressButton('Save as routine');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hallway');
    expect(screen.getAllByRole('button', { name: /^Edit Task/ })).toHaveLength(3);
  });
});

describe('the checklist menu', () => {
  it('renames the checklist', async () => {
    await openChecklist();

    await pressButton('More options');
    await pressButton('Rename');
    await fillField('Checklist name', 'Porch');
    await pressButton('Save name');

    expect(await screen.findByRole('heading', { name: 'Porch' })).toBeOnTheScreen();
  });

  it('deletes the checklist after confirmation', async () => {
    await openChecklist();

    await pressButton('More options');
    await pressButton('Delete checklist');
    await pressButton('Delete checklist');

    expect(await screen.findByText('Not sure where to start?')).toBeOnTheScreen();
  });
});
