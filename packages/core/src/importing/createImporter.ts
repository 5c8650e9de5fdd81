import { createSerial } from '../async/serial';
import type { Item } from '../items/item';
import type { Library } from '../library/library';
import { LIMITS } from '../limits';
import { reasonFor } from '../refusal';
import { createBatchBarrier } from './batchBarrier';
import { copyIn } from './copyIn';
import type { PickedFile } from '../storage/picked';

export type ImportOutcome =
  | { readonly state: 'done'; readonly item: Item }
  | { readonly state: 'failed'; readonly reason: string }
  | { readonly state: 'cancelled' };

export type ImportStatus =
  | { readonly state: 'waiting' }
  | { readonly state: 'copying'; readonly copiedBytes: number }
  | ImportOutcome;

export interface RunningImport {
  /** Never rejects. */
  readonly outcome: Promise<ImportOutcome>;
  /** Has no effect once the copy is being added to the library. */
  cancel(): void;
}

export type Importer = (file: PickedFile, onStatus?: (now: ImportStatus) => void) => RunningImport;

const CANCELLED = { state: 'cancelled' } as const;
const UNREADABLE = "Couldn't read this file. If it is in the cloud, download it first.";

export const isFinished = ({ state }: ImportStatus): boolean =>
  state !== 'waiting' && state !== 'copying';

/** Copies run one at a time, and so do questions. A file that awaits its answer holds up no other. */
export function createImporter(
  library: Library,
  confirmLarge: (fileName: string, size: number) => Promise<boolean>,
): Importer {
  const inCopyTurn = createSerial();
  const inQuestionTurn = createSerial();
  const runInBatch = createBatchBarrier(inCopyTurn);

  return (file, onStatus) => {
    const path = library.scratchPath();
    let phase: 'open' | 'cancelled' | 'adopting' = 'open';
    let signalCancel = (): void => undefined;
    const cancellation = new Promise<typeof CANCELLED>((resolve) => {
      signalCancel = () => resolve(CANCELLED);
    });

    const isLarge = (size: number | null): boolean => (size ?? 0) > LIMITS.unconfirmedImportBytes;
    const ask = (size: number): Promise<boolean> =>
      inQuestionTurn(async () => phase === 'open' && confirmLarge(file.name, size));
    const report = (copiedBytes: number): void => {
      if (phase === 'open') onStatus?.({ state: 'copying', copiedBytes });
    };

    async function copy(): Promise<number> {
      let copying = Promise.resolve(0);
      // No copy can be stopped. A cancelled one gives up its turn, and its result is thrown away.
      await inCopyTurn(async () => {
        if (phase !== 'open') return;
        report(0);
        copying = copyIn(library.storage, file, path, report);
        await Promise.race([copying, cancellation]);
      });
      return copying;
    }

    async function bringIn(): Promise<ImportOutcome> {
      if (isLarge(file.size) && !(await ask(file.size ?? 0))) return CANCELLED;
      const size = await copy();
      report(size);
      // When the picker did not know the size, this is the first chance to ask.
      if (isLarge(size) && !isLarge(file.size) && !(await ask(size))) return CANCELLED;
      return runInBatch(adoptCopy);
    }

    async function adoptCopy(): Promise<ImportOutcome> {
      if (phase !== 'open') return CANCELLED;
      phase = 'adopting';
      const item = await library.adopt({ path, fileName: file.name, mimeType: file.mimeType });
      return { state: 'done', item };
    }

    async function run(): Promise<ImportOutcome> {
      const outcome = await bringIn().catch(
        (error: unknown) => ({ state: 'failed', reason: reasonFor(error, UNREADABLE) }) as const,
      );
      if (outcome.state !== 'done') {
        await Promise.allSettled([library.storage.delete(path), file.discard()]);
      }
      return outcome;
    }

    return {
      outcome: Promise.race([run(), cancellation]).then((outcome) => {
        onStatus?.(outcome);
        return outcome;
      }),
      cancel() {
        if (phase !== 'open') return;
        phase = 'cancelled';
        signalCancel();
      },
    };
  };
}
