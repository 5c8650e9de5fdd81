import type { ChangeSet } from '@codemirror/state';

import type { Channel } from '../protocol/channel';
import type { DocumentHost } from '../protocol/document';

const POSITION_INTERVAL_MS = 500;

/** What the app must hear to save a document: each edit at once, and the position now and then. */
export class Outbox {
  revision = 0;
  private timer: number | undefined;

  constructor(
    private readonly app: Channel<DocumentHost>,
    private sentPosition: number,
    private readonly position: () => number,
  ) {}

  edited(changes: ChangeSet): void {
    const spans: [number, number, string][] = [];
    changes.iterChanges((from, to, _newFrom, _newTo, inserted) => {
      spans.push([from, to, inserted.toString()]);
    });
    const revision = ++this.revision;
    this.app.tell('edited', { revision, spans, resultingLength: changes.newLength });
  }

  moved(): void {
    this.timer ??= window.setTimeout(() => this.flush(), POSITION_INTERVAL_MS);
  }

  flush(): void {
    if (this.timer === undefined) return;
    this.cancel();
    const position = this.position();
    if (position !== this.sentPosition) this.app.tell('moved', (this.sentPosition = position));
  }

  cancel(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }
}
