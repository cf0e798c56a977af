import { eq } from 'drizzle-orm';
import { isSameName, normalizeLine } from '@/domain/text';
import type { Member } from '@/types/member';
import type { Database } from './database';
import { createId } from './rows';
import { members } from './schema';

export function listMembers(database: Database): Promise<Member[]> {
  return database.select().from(members).orderBy(members.name);
}

/** Returns the id of the member called `name`, and creates the member when there is none. */
export async function findOrCreateMember(database: Database, name: string): Promise<string> {
  const existing = (await listMembers(database)).find((member) => isSameName(member.name, name));
  if (existing) return existing.id;
  const id = createId();
  await database.insert(members).values({ id, name: normalizeLine(name) });
  return id;
}

/** Foreign keys clear the member's assignments, in checklists and routines. */
export async function deleteMember(database: Database, memberId: string): Promise<void> {
  await database.delete(members).where(eq(members.id, memberId));
}
