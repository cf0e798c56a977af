/** A plain reference model of one checklist and its points, which shares no code with the app. */
export class ChecklistModel {
  tasks: { title: string; done: boolean }[];
  isCompleted = false;
  private readonly bonusPoints: number;
  /** Deleted tasks, latest last. One that was done keeps its points. */
  private readonly deletions: { task: { title: string; done: boolean }; index: number }[] = [];

  constructor(titles: string[], bonusPoints: number) {
    this.tasks = titles.map((title) => ({ title, done: false }));
    this.bonusPoints = bonusPoints;
  }

  getPoints() {
    const allTasks = [...this.tasks, ...this.deletions.map((deletion) => deletion.task)];
    return allTasks.filter((task) => task.done).length * 5 + (this.isCompleted ? this.bonusPoints : 0);
  }

  setTaskDone(index: number, isDone: boolean) {
    this.tasks[index].done = isDone;
    this.updateCompletion();
  }

  addTask(title: string) {
    this.tasks.push({ title, done: false });
    this.updateCompletion();
  }

  moveTask(fromIndex: number, toIndex: number) {
    const [task] = this.tasks.splice(fromIndex, 1);
    this.tasks.splice(toIndex, 0, task);
  }

  deleteTask(index: number) {
    const [task] = this.tasks.splice(index, 1);
    this.deletions.push({ task, index });
    this.updateCompletion();
  }

  /** Returns the title of the restored task, if any task was deleted. */
  undoDeletion() {
    const deletion = this.deletions.pop();
    if (!deletion) return undefined;
    this.tasks.splice(deletion.index, 0, deletion.task);
    this.updateCompletion();
    return deletion.task.title;
  }

  private updateCompletion() {
    if (this.tasks.length > 0) this.isCompleted = this.tasks.every((task) => task.done);
  }
}
