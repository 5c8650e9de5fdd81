/** Longer than the gap between a fling's scroll events, and between most keys. */
const REST_MS = 250;

export interface Rest {
  /** The reader did something, so the wait starts again. */
  disturb(): void;
  /** There is more to do, and no new reason to wait. */
  resume(): void;
  /** Resolves at once if the steps are done, and otherwise when they next are. */
  reached(): Promise<void>;
  cancel(): void;
}

/** Runs `step` until it returns false, once nothing has happened and nothing holds the scroller. */
export function whenAtRest(
  scroller: HTMLElement,
  isShown: () => boolean,
  step: () => boolean,
): Rest {
  let timer: number | undefined;
  let held = false;
  let waiting: (() => void)[] | null = [];

  const cancel = (): void => clearTimeout(timer);
  const wait = (milliseconds: number): void => {
    cancel();
    waiting ??= [];
    timer = window.setTimeout(() => {
      if (held || !isShown()) return;
      if (step()) return wait(0);
      waiting?.forEach((wake) => wake());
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
  scroller.addEventListener('mousedown', () =>
    holdUntil(window, 'mouseup', 'dragend', 'contextmenu', 'blur'),
  );
  return {
    disturb: () => wait(REST_MS),
    resume: () => void (waiting ?? wait(0)),
    reached: () => new Promise((wake) => (waiting ? waiting.push(wake) : wake())),
    cancel,
  };
}
