import { findMatches } from '@foxleaf/core/text/fold';

import { create } from '../render/piece';
import { DROPPED_WHOLE } from '../render/sanitise';

/** What the reader does not see as text. It is named both as formats write it and as it ends up. */
const UNREAD = [
  ...DROPPED_WHOLE,
  ...['[data-math]', '.language-mermaid', '.diagram', '.code-strip', '.picture'],
].join();
const SEPARATES_WORDS = /^(BR|P|DIV|LI|T[DH]|D[DT]|H\d|PRE|SUMMARY|FIGCAPTION)$/;

interface ReadText {
  text: string;
  readonly runs: { node: Text; from: number }[];
}

export function readText(parent: Node, read: ReadText = { text: '', runs: [] }): ReadText {
  for (let node = parent.firstChild; node; node = node.nextSibling) {
    if (node instanceof Text) {
      read.runs.push({ node, from: read.text.length });
      read.text += node.data;
    } else if (node instanceof Element && !node.matches(UNREAD)) {
      if (SEPARATES_WORDS.test(node.nodeName)) read.text += '\n';
      readText(node, read);
    }
  }
  return read;
}

export function unmark(block: HTMLElement): void {
  const marks = block.querySelectorAll('mark.found');
  for (const mark of marks) mark.replaceWith(...mark.childNodes);
  if (marks.length > 0) block.normalize();
}

/** Each mark carries the number of its match, since one match can run through several elements. */
export function mark(block: HTMLElement, query: string): void {
  const { text, runs } = readText(block);
  const matches = [...findMatches(text, query)];
  // Going backwards leaves the offsets of all earlier text as they were.
  for (let match; (match = matches.pop());) {
    for (let run; (run = runs.at(-1)); runs.pop()) {
      const start = Math.max(0, match.from - run.from);
      const end = Math.min(run.node.length, match.to - run.from);
      if (start < end && !isBetweenBlocks(run.node)) {
        run.node.splitText(end);
        const hit = run.node.splitText(start);
        const wrapper = create('mark', 'found');
        wrapper.dataset.match = String(matches.length);
        hit.replaceWith(wrapper);
        wrapper.append(hit);
      }
      if (run.from <= match.from) break;
    }
  }
}

const isBetweenBlocks = ({ data }: Text): boolean => /^\s*\n\s*$/.test(data);
