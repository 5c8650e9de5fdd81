import { toBase64 } from '@exodus/bytes/base64.js';
import { type ReactElement, useEffect, useRef, useState } from 'react';

import type { PageSource } from '@foxleaf/core/search/readers';
import type { Channel } from '@foxleaf/pages/protocol/channel';
import type { ExtractionHost, ExtractionPage } from '@foxleaf/pages/protocol/extraction';

import { HiddenPage } from './page/HiddenPage';
import { useIndexStore } from '../stores/indexStore';
import { services } from '../stores/services';

/** A hidden page that does search's slow reading. It exists only while a file waits. */
export function TextExtractor(): ReactElement | null {
  const hasWork = useIndexStore(({ waiting }) => waiting > 0);
  return hasWork ? <ExtractionWorker /> : null;
}

function ExtractionWorker(): ReactElement {
  const [page, setPage] = useState<Channel<ExtractionPage> | null>(null);
  const [life, setLife] = useState(0);
  const openPath = useRef('');

  useEffect(() => {
    if (!page) return;
    const { index } = services();
    let inUse = true;
    const source: PageSource = {
      open(item, reader) {
        openPath.current = item.storagePath;
        return page.ask('open', reader, item.sizeBytes);
      },
      nextPages: () => page.ask('nextPages'),
    };
    const extractAll = async (): Promise<void> => {
      let sound = true;
      while (inUse && sound && index.waitingCount() > 0) sound = await index.extractNext(source);
      // A page that stalled is replaced. So is a finished one, should a file arrive before it goes.
      if (inUse) setLife((current) => current + 1);
    };
    void extractAll();
    return () => void (inUse = false);
  }, [page]);

  const host: ExtractionHost = {
    readRange: async (range) =>
      toBase64(await services().library.storage.read(openPath.current, range)),
  };

  return (
    <HiddenPage
      key={life}
      title="Text extraction"
      host={host}
      onReady={setPage}
      onGone={() => setPage(null)}
    />
  );
}
