import type { RoutineContent } from '@/types/routine';
import { renderApp } from './renderApp';
import { insertRoutine } from './routines';
import { createTestAccount, type AccountOptions } from './services';

/** Launches the app for a signed-in account that has one routine. */
export async function renderAppWithRoutine(fields?: Partial<RoutineContent>, options?: AccountOptions) {
  const account = await createTestAccount(options);
  const routineId = await insertRoutine(account.database, fields);
  await renderApp(account.services);
  return { ...account, routineId };
}
