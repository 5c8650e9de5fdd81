import { isReminderDue, keepHistory } from '@foxleaf/core/backup/history';

import { addNote, launch, relaunch, save } from '../../support/library';

const DAY = 24 * 60 * 60 * 1000;

jest.useFakeTimers();

let library;
let keeper;
let history;
let id;

const pass = (days) => jest.advanceTimersByTimeAsync(days * DAY);
const isDue = () => isReminderDue(history, Date.now());
const edit = () => save(library, id, `${Date.now()}`).then(() => pass(0));

async function start(opening) {
  library = await opening;
  keeper = keepHistory(library, (latest) => (history = latest));
  await pass(0);
}

beforeEach(async () => {
  jest.setSystemTime(new Date(2027, 0, 2, 12));
  await start(launch());
  ({ id } = await addNote(library, 'Diary', 'Monday'));
});

test('the reminder comes two weeks after the first change, however many follow', async () => {
  await keeper.noteBackup(Date.now());
  await pass(30);
  for (let day = 0; day < 14; day++) {
    expect(isDue()).toBe(false);
    await edit();
    await start(relaunch(library));
    await pass(1);
  }
  expect(isDue()).toBe(true);
  await keeper.noteBackup(Date.now());
  await start(relaunch(library));
  expect(history).toEqual({ lastBackupAt: Date.now(), changedAt: null });
});

test('once dismissed, it returns only for later changes', async () => {
  await pass(14);
  expect(isDue()).toBe(true);
  await keeper.dismissReminder();
  await pass(60);
  await start(relaunch(library));
  expect(isDue()).toBe(false);
  await edit();
  await pass(14);
  expect(isDue()).toBe(true);
});

test('a save during a backup still waits for the next one', async () => {
  const startedAt = Date.now();
  await pass(0.001);
  await edit();
  await keeper.noteBackup(startedAt);
  expect(history).toEqual({ lastBackupAt: startedAt, changedAt: Date.now() });
});

test('with its file damaged, the library counts as never backed up', async () => {
  await pass(14);
  await library.storage.writeFile('backup.json', '{"last');
  await start(relaunch(library));
  expect([history.lastBackupAt, isDue()]).toEqual([null, true]);
});
