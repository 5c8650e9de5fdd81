import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Channel } from '@foxleaf/pages/protocol/channel';
import type { ExtractionHost, ExtractionPage } from '@foxleaf/pages/protocol/extraction';

import { PageHost } from './PageHost';
import { Inert } from '../Inert';

interface Props {
  readonly title: string;
  readonly host: ExtractionHost;
  onReady(page: Channel<ExtractionPage>): void;
  onGone?(): void;
}

/** An invisible WebView that runs the extraction page. */
export function HiddenPage(props: Props): ReactElement {
  return (
    <Inert when style={styles.hidden}>
      <PageHost<ExtractionHost, ExtractionPage> name="extraction" {...props} />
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
