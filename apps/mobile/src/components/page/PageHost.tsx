import { type ReactElement, useEffect, useLayoutEffect, useRef, useState } from 'react';

import { loadBuilt } from '@foxleaf/pages/built';
import {
  type Channel,
  type ChannelEnd,
  createChannel,
  type Methods,
  READY,
} from '@foxleaf/pages/protocol/channel';

import type { WebPageHandle } from '../../device/parts';
import { services } from '../../stores/services';

export interface PageChannel<Page extends Methods<Page>> extends Channel<Page> {
  readonly focus: WebPageHandle['focus'];
  readonly blur: WebPageHandle['blur'];
}

interface Props<Host, Page extends Methods<Page>> {
  /** A file in the pages' `entries/`. */
  readonly name: string;
  readonly title: string;
  /** What the page may ask of the app. Read each time a page becomes ready. */
  readonly host: Host;
  onReady(channel: PageChannel<Page>): void;
  /** The system killed the page. A new one is on its way, and calls `onReady` again. */
  onGone?(): void;
}

/** Runs a built page in the device's WebView, and connects to it. */
export function PageHost<Host extends Methods<Host>, Page extends Methods<Page>>({
  name,
  title,
  host,
  onReady,
  onGone,
}: Props<Host, Page>): ReactElement | null {
  const { WebPage } = services().device;
  const [html, setHtml] = useState<string>();
  const [life, setLife] = useState(0);
  const view = useRef<WebPageHandle>(null);
  const channel = useRef<ChannelEnd<Page>>(null);

  useEffect(() => void loadBuilt(name).then(setHtml), [name]);
  useLayoutEffect(() => () => channel.current?.close(), []);

  const receive = (frame: string): void => {
    if (frame !== READY) return channel.current?.receive(frame);
    channel.current?.close();
    channel.current = createChannel<Host, Page>((outgoing) => view.current?.post(outgoing), {
      ...host,
      loadPart: loadBuilt,
    });
    const { tell, ask } = channel.current;
    onReady({
      tell,
      ask,
      focus: (options) => view.current?.focus(options),
      blur: () => view.current?.blur(),
    });
  };

  const replace = (): void => {
    channel.current?.close();
    setLife((current) => current + 1);
    onGone?.();
  };

  if (!html) return null;
  return (
    <WebPage key={life} ref={view} html={html} title={title} onFrame={receive} onGone={replace} />
  );
}
