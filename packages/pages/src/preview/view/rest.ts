/** Longer than the gap between a fling's scroll events, and between most keys. */
const REST_MS = 250;

export interface Rest {
  /** Something happened, so the wait starts again. */
  disturb(): void;
  /** Resolves at once if the steps are done, and otherwise when they next are. */
  reached(): Promise<void>;
  cancel(): void;
}

/** Runs `step` until it returns false, once nothing has happened and nothing holds the scroller. */
export function whenAtRest(scroller: HTMLElement, step: () => boolean): Rest {
  let timer: number | undefined;
  let held = false;
  let waiting: (() => void)[] | null = [];

  const cancel = (): void => clearTimeout(timer);
  const wait = (milliseconds: number): void => {
    cancel();
    waiting ??= [];
    timer = window.setTimeout(() => {
      if (held) return;
      if (step()) return wait(0);
      waiting?.forEach((resume) => resume());
      waiting = null;
    }, milliseconds);
  };
  const holdUntil = (target: EventTarget | null, ...endings: string[]): void => {
    const hold = new AbortController();
    const release = (): void => {
      hold.abort();
      held = false;
      wait(REST_MS);
    };
    held = true;
    for (const ending of endings) target?.addEventListener(ending, release, hold);
  };

  // A touch ends on the element where it began, even if that has left the DOM since.
  scroller.addEventListener(
    'touchstart',
    ({ target }) => holdUntil(target, 'touchend', 'touchcancel'),
    { passive: true },
  );
  scroller.addEventListener('mousedown', () => holdUntil(window, 'mouseup', 'dragend', 'blur'));
  return {
    disturb: () => wait(REST_MS),
    reached: () => new Promise((resume) => (waiting ? waiting.push(resume) : resume())),
    cancel,
  };
}
