import type { ReactElement } from 'react';

import { HiddenPage } from './page/HiddenPage';
import { encodingPageHost, useEncodingStore } from '../stores/encodingStore';

/** Has its own WebView, so that opening a text file never waits for a PDF's extraction. */
export function EncodingDetector(): ReactElement | null {
  const request = useEncodingStore(({ pageRequest }) => pageRequest);
  if (!request) return null;
  return (
    <HiddenPage
      key={request.key}
      title="Encoding detection"
      host={encodingPageHost}
      onReady={request.onReady}
    />
  );
}
