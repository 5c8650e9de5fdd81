import { act, waitFor } from '@testing-library/react-native';
import { useEffect, useImperativeHandle, useRef } from 'react';

import { createChannel, READY } from '@foxleaf/pages/protocol/channel';

const living = new Set();

/** The page's side of the bridge. It holds a document's text, and records every other call. */
class PageDouble {
  /** `[name, ...arguments]` of each call from the app. */
  calls = [];
  /** What `open` or `openBook` was last given. */
  document = null;
  text = '';
  revision = 0;

  constructor({ onFrame, onGone }, answers) {
    this.onGone = onGone;
    this.answers = {
      open: (document) => void Object.assign(this, { document, text: document.text, revision: 0 }),
      openBook: (book) => {
        this.document = book;
        return 'opened';
      },
      snapshot: () => ({ text: this.text, revision: this.revision }),
      settle: () => ({ revision: this.revision }),
      detectEncoding: () => 'utf-8',
      ...answers,
    };
    const answer =
      (_, name) =>
      (...args) => {
        this.calls.push([name, ...args]);
        return this.answers[name]?.(...args);
      };
    this.channel = createChannel(onFrame, new Proxy({}, { get: answer }));
  }

  tell(name, ...args) {
    return act(async () => this.channel.tell(name, ...args));
  }

  /** Adds to the end of the document. */
  type(added) {
    const spans = [[this.text.length, this.text.length, added]];
    this.text += added;
    const change = { revision: ++this.revision, spans, resultingLength: this.text.length };
    return this.tell('edited', change);
  }

  /** As the system does when memory is short. */
  kill() {
    return act(async () => this.onGone());
  }
}

/** A `WebPage` part. `answers` adds to or replaces what each of its pages can do. */
export const webPageDouble = (answers = {}) =>
  function WebPage({ ref, ...props }) {
    const latest = useRef(props);
    const page = useRef(null);
    useEffect(() => void (latest.current = props));
    useImperativeHandle(ref, () => ({
      post: (frame) => void Promise.resolve(frame).then(page.current.channel.receive),
      focus() {},
      blur() {},
    }));
    useEffect(() => {
      const onFrame = (frame) => latest.current.onFrame(frame);
      const made = new PageDouble({ onFrame, onGone: () => latest.current.onGone() }, answers);
      living.add((page.current = made));
      onFrame(READY);
      return () => {
        living.delete(made);
        made.channel.close();
      };
    }, []);
    return null;
  };

/** Waits for the newest mounted page that has been given a document. */
export const findDocumentPage = (matches = () => true) =>
  waitFor(() => {
    const page = [...living].findLast(({ document }) => document && matches(document));
    if (!page) throw new Error('No page shows such a document.');
    return page;
  });
