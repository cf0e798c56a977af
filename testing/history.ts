import type { Database } from '@/storage/database';
import { saveProductCheck } from '@/storage/productChecks';
import { createId } from '@/storage/rows';
import { createPendingScan } from '@/storage/scans';
import type { ProductCheck } from '@/types/safety';
import { now } from './time';

/** Saves a check of bleach, rated Avoid. */
export async function insertProductCheck(database: Database, fields: Partial<ProductCheck> = {}) {
  const check: ProductCheck = {
    id: createId(),
    productName: 'Thick bleach',
    labelText: 'Ingredients: Water, Sodium hypochlorite',
    petRating: 'avoid',
    childRating: 'avoid',
    flagged: [{ ingredient: 'Sodium hypochlorite', reason: 'Burns the mouth.', rating: 'avoid' }],
    findings: [],
    unknownIngredients: [],
    lookFor: ['Drooling'],
    tips: ['Rinse the surface.'],
    createdAt: now.timestamp,
    ...fields,
  };
  await saveProductCheck(database, check);
  return check;
}

/** Returns the scan's id. */
export function insertPendingScan(database: Database, { roomName = 'Kitchen', time = now } = {}) {
  return createPendingScan(database, { roomName, timeBudgetMin: 10, photoUri: 'photo.jpg' }, time);
}
