import { desc, eq, max, ne } from 'drizzle-orm';
import type { ProductCheck, ProductLabel, SavedProduct } from '@/types/safety';
import type { Database } from './database';
import { productChecks } from './schema';

/** Does nothing when a check with the same id is already saved. */
export async function saveProductCheck(database: Database, check: ProductCheck): Promise<void> {
  await database.insert(productChecks).values(check).onConflictDoNothing();
}

export async function deleteProductCheck(database: Database, checkId: string): Promise<void> {
  await database.delete(productChecks).where(eq(productChecks.id, checkId));
}

export async function isProductCheckSaved(database: Database, checkId: string): Promise<boolean> {
  const rows = await database
    .select({ id: productChecks.id })
    .from(productChecks)
    .where(eq(productChecks.id, checkId));
  return rows.length > 0;
}

/** Returns each saved product once, most recently checked first, except those with the text of `label`. */
export function listOtherProducts(database: Database, label: ProductLabel): Promise<SavedProduct[]> {
  const { id, productName, labelText } = productChecks;
  return database
    .select({ id, productName, labelText })
    .from(productChecks)
    .where(ne(labelText, label.labelText))
    .groupBy(productName, labelText)
    .orderBy(desc(max(productChecks.createdAt)));
}
