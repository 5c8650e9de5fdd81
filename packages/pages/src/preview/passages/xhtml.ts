import { VOID_TAG } from './cut';
import { escapeHtml } from '../markup';
import { parseInert } from '../render/inert';

const CDATA = /<!\[CDATA\[([^]*?)(?:\]\]>|$)/g;
/** Not Word's `o:p`, which is no paragraph. */
const TAG_PREFIX = /(<\/?)(?!o:)[a-z][\w-]*:(?=[a-z])/gi;
const SELF_CLOSED = /<([a-z][\w-]*)(\s[^<>]*)?(?<=["'\s]|<[\w-]+)\/>/gi;

/**
 * Reads XHTML, or a book's other XML, with the HTML parser. An XML parser would give up at the
 * first `&nbsp;` or bare ampersand, which real files are full of. Tag names lose their prefix.
 */
export function parseXhtml(markup: string): HTMLElement {
  return parseInert(
    markup
      .replace(CDATA, (_, text: string) => escapeHtml(text))
      .replace(TAG_PREFIX, '$1')
      .replace(SELF_CLOSED, (tag, name: string, attributes: string = '') =>
        VOID_TAG.test(name) ? tag : `<${name}${attributes}></${name}>`,
      ),
  );
}
