import type { Book } from './book';
import type { BlockDocument } from '../format';
import { noticeDocument } from '../passages/fixedDocument';
import { passageDocument } from '../passages/passageDocument';

export function bookDocument({ passages, contents, picture }: Book): BlockDocument {
  if (passages.length === 0) return noticeDocument('This file has no text or pictures to show.');
  const content = passageDocument(passages);
  // A link to a place that its chapter lacks still leads to that chapter.
  const anchor = (id: string): number | null =>
    content.anchor(id) ?? content.anchor(id.replace(/\/.*/, '/'));
  const listed = contents.flatMap(({ level, title, anchor: id }) => {
    const position = anchor(id);
    return position === null ? [] : { level, title, position };
  });
  const headings = content.outline();
  // Converters write a table of contents whose only line is "Start".
  const outline = listed.length > 1 || headings.length === 0 ? listed : headings;
  return { ...content, anchor, picture, outline: () => outline };
}
