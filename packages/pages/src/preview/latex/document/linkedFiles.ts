import type { FormatHost } from '../../format';
import { withoutReserved } from '../engine/marks';

interface LinkedFiles {
  /** Null when the library has no such file. Undefined at first, which starts loading it. */
  read(reference: string): string | null | undefined;
  /** The loads under way. */
  readonly loading: ReadonlySet<Promise<void>>;
}

export function createLinkedFiles(
  host: FormatHost,
  onLoad: (reference: string) => void,
): LinkedFiles {
  const texts = new Map<string, string | null | undefined>();
  const loading = new Set<Promise<void>>();

  function load(reference: string): void {
    texts.set(reference, undefined);
    const task = host
      .linkedText(reference)
      .catch(() => null)
      .then((text) => {
        texts.set(reference, text && withoutReserved(text).replace(/\r\n?/g, '\n'));
        loading.delete(task);
        onLoad(reference);
      });
    loading.add(task);
  }

  return {
    loading,
    read(reference) {
      if (!texts.has(reference)) load(reference);
      return texts.get(reference);
    },
  };
}
