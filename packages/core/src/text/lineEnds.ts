import { countOccurrences } from './occurrences';
import type { StoredText } from '../library/library';

/** A file with mixed line ends takes its commonest, so that a save changes the fewest lines. */
export function toStoredText(raw: string): StoredText {
  if (!raw.includes('\r')) return { text: raw, lineEnd: '\n' };
  const text = raw.replace(/\r\n?/g, '\n');
  const pairs = raw.length - text.length;
  const returns = countOccurrences(raw, '\r') - pairs;
  const feeds = countOccurrences(raw, '\n') - pairs;
  if (pairs >= feeds && pairs >= returns) return { text, lineEnd: '\r\n' };
  return { text, lineEnd: returns > feeds ? '\r' : '\n' };
}

export function toFileText({ text, lineEnd }: StoredText): string {
  return lineEnd === '\n' ? text : text.replace(/\n/g, lineEnd);
}
