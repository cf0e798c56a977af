import { v4 as createUuid } from 'uuid';

export function createId(): string {
  return createUuid();
}

/** Returns the first row of a query that must match one. `description` names it in the error. */
export function requireRow<Row>(rows: Row[], description: string): Row {
  const [row] = rows;
  if (row === undefined) throw new Error(`No row found for ${description}`);
  return row;
}
