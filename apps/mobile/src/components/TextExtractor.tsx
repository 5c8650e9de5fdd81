import { toBase64 } from '@exodus/bytes/base64.js';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { PageSource } from '@foxleaf/core/search/readers';
import type { Channel } from '@foxleaf/pages/protocol/channel';
import type { ExtractionHost, ExtractionPage } from '@foxleaf/pages/protocol/extraction';

import { Inert } from './Inert';
import { PageHost } from './page/PageHost';
import { useIndexStore } from '../stores/indexStore';
import { services } from '../stores/services';

/** A hidden page that does search's slow reading. It exists only while a file waits. */
export function TextExtractor(): ReactElement | null {
  const hasWork = useIndexStore(({ waiting }) => waiting > 0);
  return hasWork ? <HiddenPage /> : null;
}

function HiddenPage(): ReactElement {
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
      encodingOf(item, size) {
        openPath.current = item.storagePath;
        return page.ask('encodingOf', size);
      },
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
    <Inert when style={styles.hidden}>
      <PageHost<ExtractionHost, ExtractionPage>
        key={life}
        name="extraction"
        title="Text extraction"
        host={host}
        onReady={setPage}
        onGone={() => setPage(null)}
      />
    </Inert>
  );
}

const styles = StyleSheet.create({
  // It keeps a size and stays on screen, because a system may suspend a WebView that does not.
  hidden: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: 1,
    height: 1,
    opacity: 0,
    overflow: 'hidden',
  },
});
