import { databaseFiles } from './databaseFiles';

const mockFileNames = new Set();

jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync(fileName) {
    mockFileNames.add(fileName);
    return { closeAsync: async () => undefined };
  },
  async deleteDatabaseAsync(fileName) {
    if (!mockFileNames.delete(fileName)) throw new Error(`Database ${fileName} not found`);
  },
}));

beforeEach(() => mockFileNames.clear());

describe('deleteDatabase', () => {
  it('deletes the database and side files of one user', async () => {
    for (const fileName of ['a.db', 'a.db-journal', 'a.db-wal', 'a.db-shm', 'b.db'])
      mockFileNames.add(fileName);

    await databaseFiles.deleteDatabase('a');

    expect([...mockFileNames]).toEqual(['b.db']);
  });

  it('succeeds when the database is already gone', async () => {
    await databaseFiles.deleteDatabase('a');

    expect(mockFileNames.size).toBe(0);
  });
});
