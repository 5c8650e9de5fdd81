import type { Format } from '../format';
import { cutIntoPassages } from '../passages/cut';
import { noticeDocument } from '../passages/fixedDocument';
import { passageDocument } from '../passages/passageDocument';
import { makeReadable, replaceWithDiv } from '../passages/readable';
import { parseXhtml } from '../passages/xhtml';

/** A site's menus, controls and icons, which do nothing here and would bury the text. */
const SITE_CONTROLS = `
  nav, [role=navigation], [role=search], [role=menu], [role=dialog], [role=tooltip],
  button:not(h1 *, h2 *, h3 *, h4 *, th *), svg[aria-hidden=true], a svg, svg[class*=icon],
  a.headerlink, header li:has(> a[hreflang])`;

/** Emails and older sites position their content with tables, which would not fit a phone. */
function isLayoutTable(table: HTMLTableElement, cells: readonly Element[]): boolean {
  if (table.getAttribute('role') === 'presentation') return true;
  if (cells.some(({ localName }) => localName === 'th')) return false;
  return cells.length === 1 || table.querySelector('table, h1, h2') !== null;
}

function flattenLayoutTables(page: Element): void {
  for (const table of page.querySelectorAll('table')) {
    const rows = [...table.rows];
    const cells = rows.flatMap((row) => [...row.cells]);
    if (!isLayoutTable(table, cells)) continue;
    for (const element of [table, ...table.children, ...rows, ...cells]) {
      element.removeAttribute('align');
      replaceWithDiv(element);
    }
  }
}

export const htmlFormat: Format = (source) => {
  const html = source.toString();
  const page = parseXhtml(html);
  for (const element of page.querySelectorAll(SITE_CONTROLS)) element.remove();
  flattenLayoutTables(page);
  const passages = cutIntoPassages(makeReadable(page));
  if (passages.length > 0) return passageDocument(passages, html);
  return noticeDocument('This page shows nothing without its scripts, and Foxleaf runs none.');
};
