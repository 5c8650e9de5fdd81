import { AppState } from 'react-native';

import type { Draft, TextChange } from '@foxleaf/core/saving/draft';
import type { Channel } from '@foxleaf/pages/protocol/channel';
import type { DocumentPage } from '@foxleaf/pages/protocol/document';

import { services } from '../../stores/services';

/** Keeps an item's draft equal to the text in one page, for as long as that page shows it. */
export class DraftLink {
  readonly text: string;
  private revision = 0;
  private resyncing: Promise<void> | undefined;

  constructor(
    private readonly itemId: string,
    private readonly draft: Draft,
    private readonly page: Channel<DocumentPage>,
  ) {
    this.text = draft.restart();
  }

  take(change: TextChange): void {
    if (this.draft.apply(change)) this.reach(change.revision);
    else this.resync();
  }

  /** Resolves once the draft holds all that was typed, or the page is gone. */
  async settle(): Promise<void> {
    const latest = await this.page.ask('settle').catch(() => undefined);
    if (latest && latest.revision > this.revision) this.resync();
    await this.resyncing;
  }

  private resync(): void {
    this.resyncing ??= this.page.ask('snapshot').then(
      ({ text, revision }) => {
        this.resyncing = undefined;
        this.draft.resync(text, revision);
        this.reach(revision);
      },
      // The page died. The draft keeps the last good text, and the next page starts from it.
      () => undefined,
    );
  }

  private reach(revision: number): void {
    this.revision = revision;
    // Android runs no timers in the background, so an edit that arrives there cannot wait for one.
    if (AppState.currentState === 'background') void services().drafts.save(this.itemId);
  }
}
