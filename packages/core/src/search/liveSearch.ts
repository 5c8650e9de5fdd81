import type { Results, SearchIndex, SearchOptions } from './searchIndex';

export interface Question extends Required<Pick<SearchOptions, 'filter'>> {
  readonly query: string;
}

export type Answer = Question & Results;

interface LiveSearch {
  /** Ends the search before it, whose answers are then never heard. Null only ends it. */
  ask(question: Question | null): void;
}

/** Answers the latest question, and again whenever the library changes. */
export function createLiveSearch(
  index: Pick<SearchIndex, 'search' | 'subscribe'>,
  hear: (answer: Answer) => void,
): LiveSearch {
  let current: AbortController | undefined;

  function follow(question: Question, signal: AbortSignal): void {
    const report = (results: Results): void => {
      if (!signal.aborted) hear({ ...question, ...results });
    };
    let running = false;
    let outdated = false;

    // Only the first run shows partial results: later ones would make a full list shrink and grow.
    async function run(onProgress?: typeof report): Promise<void> {
      outdated = running;
      if (running || signal.aborted) return;
      running = true;
      report(await index.search(question.query, { filter: question.filter, signal, onProgress }));
      running = false;
      if (outdated) await run();
    }

    const unsubscribe = index.subscribe((change) => void (change === 'results' && run()));
    signal.addEventListener('abort', unsubscribe);
    void run(report);
  }

  return {
    ask(question) {
      current?.abort();
      current = new AbortController();
      if (question) follow(question, current.signal);
    },
  };
}
