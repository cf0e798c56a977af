import { fitTasksToBudget } from './fitTasksToBudget';

function buildTasks(minutes: number[]) {
  return minutes.map((estMinutes, index) => ({ title: `Task ${index + 1}`, detail: '', estMinutes }));
}

describe('fitTasksToBudget', () => {
  it.each([
    [10, 11],
    [20, 22],
    [30, 33],
    [60, 66],
    [120, 132],
  ])('limits a %i-minute budget to %i minutes', (budget, maxMinutes) => {
    expect(fitTasksToBudget(buildTasks([maxMinutes - 1, 1, 1]), budget)).toHaveLength(2);
  });

  it('trims from the end, even when a later task would fit', () => {
    expect(fitTasksToBudget(buildTasks([8, 5, 1]), 10)).toMatchObject([{ title: 'Task 1' }]);
  });

  it.each([
    [60, 12],
    [120, 25],
  ])('limits a %i-minute budget to %i tasks', (budget, expectedCount) => {
    expect(fitTasksToBudget(buildTasks(Array(30).fill(1)), budget)).toHaveLength(expectedCount);
  });

  it('drops a task that advises an unsafe mixture before it counts toward the budget', () => {
    const unsafeTask = { title: 'Scrub the grout with bleach', detail: 'Add some vinegar.', estMinutes: 10 };

    expect(fitTasksToBudget([unsafeTask, ...buildTasks([10])], 10)).toMatchObject([{ title: 'Task 1' }]);
  });

  it.each([
    ['Wipe the sink with diluted bleach', 'Never mix it with vinegar.'],
    ['Move the bleach spray and the descaler bottle', 'A high shelf keeps them out of reach.'],
  ])('keeps the task "%s. %s"', (title, detail) => {
    expect(fitTasksToBudget([{ title, detail, estMinutes: 2 }], 10)).toHaveLength(1);
  });

  it('drops a blank title before it counts toward the budget', () => {
    const tasks = [{ title: ' ', detail: '', estMinutes: 10 }, ...buildTasks([10])];

    expect(fitTasksToBudget(tasks, 10)).toMatchObject([{ title: 'Task 1' }]);
  });
});
