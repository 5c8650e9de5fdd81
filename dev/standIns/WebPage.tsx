import { type ReactElement, useEffect, useImperativeHandle, useMemo, useRef } from 'react';

import type { WebPageProps } from '@foxleaf/mobile/src/device/parts';

// It goes before the page's CSP, which governs only what follows.
const BRIDGE =
  '<script>window.ReactNativeWebView={postMessage:(frame)=>parent.postMessage(frame,"*")}</script>';

export function WebPage({ ref, html, title, onFrame }: WebPageProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const source = useMemo(() => html.replace('<head>', `<head>${BRIDGE}`), [html]);

  useImperativeHandle(ref, () => ({
    post: (text) => frame.current?.contentWindow?.postMessage(text, '*'),
    focus: () => frame.current?.contentWindow?.focus(),
    blur: () => frame.current?.blur(),
  }));

  useEffect(() => {
    const hear = (event: MessageEvent<string>): void => {
      if (event.source === frame.current?.contentWindow) onFrame(event.data);
    };
    window.addEventListener('message', hear);
    return () => window.removeEventListener('message', hear);
  }, [onFrame]);

  return <iframe ref={frame} title={title} sandbox="allow-scripts" srcDoc={source} style={FILL} />;
}

const FILL = { flex: 1, width: '100%', minHeight: 0, border: 0 };
