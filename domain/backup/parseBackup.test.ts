import { describeFailure } from '@/domain/describeFailure';
import { buildBackup } from '@/testing/backup';
import { parseBackup } from './parseBackup';

const json = JSON.stringify(buildBackup());

function parseText(text) {
  return parseBackup(Buffer.from(text));
}

function parseWithFirstRow(tableName, fields) {
  const backup = buildBackup();
  Object.assign(backup.records[tableName][0], fields);
  return parseText(JSON.stringify(backup));
}

function reverseKeys(_key, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe('parseBackup', () => {
  it.each([
    ['no changes', json],
    ['a byte order mark', `\uFEFF${json}`],
    ['tabs and CRLF', JSON.stringify(buildBackup(), null, '\t').replaceAll('\n', '\r\n')],
    ['another key order', JSON.stringify(buildBackup(), reverseKeys)],
  ])('reads a version 1 file with %s', (_description, text) => {
    expect(parseText(text).value).toEqual(buildBackup());
  });

  it.each([
    ['an empty file', '', 'backupTruncated'],
    ['half a file', json.slice(0, json.length / 2), 'backupTruncated'],
    ['a cut inside a character', Buffer.from(json).subarray(0, json.indexOf('ë') + 1), 'backupTruncated'],
    ['plain text', 'Milk, eggs', 'backupForeign'],
    ['a JPEG', [0xff, 0xd8, 0xff, 0xe0], 'backupForeign'],
    ['a backup in Latin-1', Buffer.from(json, 'latin1'), 'backupForeign'],
    ['the JSON of another app', '{"version":7,"tasks":[]}', 'backupForeign'],
    ['JSON null', 'null', 'backupForeign'],
    ['a newer version', '{"format":"roomglint-backup","version":2}', 'backupTooNew'],
  ])('rejects %s', (_description, content, expectedKind) => {
    expect(parseText(content).failure).toEqual({ kind: expectedKind });
  });

  it.each([
    ['tasks', 'estMinutes', 0],
    ['tasks', 'estMinutes', '3'],
    ['tasks', 'title', undefined],
    ['tasks', 'position', -1],
    ['tasks', 'doneAt', null],
    ['checklists', 'createdAt', 9e15],
    ['checklists', 'source', 'imported'],
    ['pointsEvents', 'logicalDate', '2027-02-30'],
    ['pointsEvents', 'logicalDate', '11/01/2027'],
    ['routines', 'reminderTime', '24:00'],
    ['routines', 'reminderTime', '10:00:00'],
    ['routines', 'intervalWeeks', 0],
    ['routines', 'repeatDays', [1, 1]],
    ['planEntries', 'routineId', null],
    ['pauses', 'endDate', '9999-12-31'],
    ['roomScans', 'photoUri', '../other-user/before.jpg'],
    ['roomScans', 'photoUri', '..'],
    ['roomScans', 'afterPhotoUri', 'a%2Fb.jpg'],
  ])('rejects %s.%s = %j', (tableName, column, value) => {
    expect(parseWithFirstRow(tableName, { [column]: value }).failure).toEqual({
      kind: 'backupInvalid',
      problem: 'invalidValue',
      path: `records.${tableName}[0].${column}`,
    });
  });

  it('rejects a setting that is out of range', () => {
    const backup = buildBackup();
    backup.settings.dayStartHour = 24;

    expect(parseText(JSON.stringify(backup)).failure.path).toBe('settings.dayStartHour');
  });

  it.each([
    ['tasks', { id: 'task-floor' }],
    ['pointsEvents', { refId: 'task-bins' }],
  ])('names the duplicate in %s with %o', (tableName, fields) => {
    const { failure } = parseWithFirstRow(tableName, fields);

    expect(describeFailure(failure).message).toBe(`A record appears twice, at records.${tableName}[1].`);
  });

  it('names a reference to a missing record', () => {
    const { failure } = parseWithFirstRow('tasks', { memberId: 'member-unknown' });

    expect(failure).toMatchObject({ problem: 'missingReference', path: 'records.tasks[0].memberId' });
  });
});
