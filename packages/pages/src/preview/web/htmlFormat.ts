import type { Format } from '../format';
import { cutIntoPassages } from '../passages/cut';
import { noticeDocument } from '../passages/fixedDocument';
import { passageDocument } from '../passages/passageDocument';
import { makeReadable } from '../passages/readable';
import { parseXhtml } from '../passages/xhtml';

/** A site's menus, controls and icons, which do nothing here and would bury the text. */
const FURNITURE = `
  nav, [role=navigation], [role=search], [role=menu], [role=dialog], [role=tooltip],
  button:not(h1 *, h2 *, h3 *, h4 *, th *), svg[aria-hidden=true], a svg, svg[class*=icon]`;

export const htmlFormat: Format = (source) => {
  const html = source.toString();
  const page = parseXhtml(html);
  for (const element of page.querySelectorAll(FURNITURE)) element.remove();
  const passages = cutIntoPassages(makeReadable(page));
  if (passages.length > 0) return passageDocument(passages, html);
  return noticeDocument('This page shows nothing without its scripts, and Foxleaf runs none.');
};
