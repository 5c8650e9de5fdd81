import dayjs from 'dayjs';
import { z } from 'zod';

import type { Unsubscribe } from '../async/emitter';
import { createSerial } from '../async/serial';
import type { Library } from '../library/library';
import { writeAtomically } from '../storage/writing';
import { decodeText } from '../text/decode';

const PATH = 'backup.json';
const REMIND_AFTER_DAYS = 14;

const historySchema = z.object({
  lastBackupAt: z.number().nullable(),
  /** The first change that no backup holds and no dismissed reminder was about. */
  changedAt: z.number().nullable(),
});

export type History = Readonly<z.infer<typeof historySchema>>;

export const NO_HISTORY: History = { lastBackupAt: null, changedAt: null };

/** None of these calls throws: a history that could not be written is tried again at the next. */
export interface HistoryKeeper {
  noteBackup(createdAt: number): Promise<void>;
  dismissReminder(): Promise<void>;
  readonly stop: Unsubscribe;
}

export function isReminderDue({ changedAt }: History, today: number): boolean {
  return (
    changedAt !== null && !dayjs(changedAt).add(REMIND_AFTER_DAYS, 'day').isAfter(today, 'day')
  );
}

/** With no readable history, the library counts as never backed up. */
async function readHistory(library: Library): Promise<History> {
  try {
    const json = decodeText(await library.storage.read(PATH), 'utf-8');
    return historySchema.parse(JSON.parse(json));
  } catch {
    const oldest = library.items().reduce((time, item) => Math.min(time, item.createdAt), Infinity);
    return { lastBackupAt: null, changedAt: Number.isFinite(oldest) ? oldest : null };
  }
}

/** Keeps when this device last made a backup, and since when it has needed one. */
export function keepHistory(library: Library, onChange: (history: History) => void): HistoryKeeper {
  const inTurn = createSerial();
  let history = NO_HISTORY;
  let stored = '';

  void inTurn(async () => {
    history = await readHistory(library);
    stored = JSON.stringify(history);
    onChange(history);
  });

  const update = (change: () => Partial<History>): Promise<void> =>
    inTurn(async () => {
      history = { ...history, ...change() };
      const json = JSON.stringify(history);
      if (json === stored) return;
      stored = '';
      onChange(history);
      await writeAtomically(library.storage, PATH, json, library.scratchPath());
      stored = json;
    }).catch(() => undefined);

  let latestChange = -Infinity;
  const stop = library.subscribe(({ type }) => {
    if (type === 'replaced') void update(() => ({ changedAt: null }));
    if (type !== 'added' && type !== 'saved') return;
    const now = (latestChange = Date.now());
    void update(() => ({ changedAt: history.changedAt ?? now }));
  });

  return {
    noteBackup: (createdAt) =>
      update(() => ({
        lastBackupAt: createdAt,
        changedAt: latestChange > createdAt ? latestChange : null,
      })),
    dismissReminder: () => update(() => ({ changedAt: null })),
    stop,
  };
}
